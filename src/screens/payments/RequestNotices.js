import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { Notice } from '../../components/Notice';
import { formatMoney } from '../../domain/format';

const POLICY_CHANGE_MESSAGES = {
  contractor:
    'By default, the business now covers the card fee. Check the figures before you send.',
  client:
    'By default, the client now covers the card fee. Check the figures before you send.',
};

/**
 * What stands between the form and a sent request, other than the form's own fields.
 *
 * @param {{business: object, remainingAmount: number, isOwner: boolean, isFeeUndisclosed: boolean}} props
 */
export const RequestNotices = memo(function RequestNoticesView({
  business,
  remainingAmount,
  isOwner,
  isFeeUndisclosed,
}) {
  const navigation = useNavigation();
  const [initialPolicy] = useState(business.feePayer);
  const [initialRemainingAmount] = useState(remainingAmount);
  return (
    <>
      {!business.payoutReady && (
        <Notice
          tone="warning"
          icon="bank-outline"
          title="Payouts aren’t set up."
          message={
            isOwner
              ? 'Add the bank account that your money goes to, then send this request.'
              : 'Ask the owner to finish setting them up.'
          }
          action={
            isOwner && {
              label: 'Set up payouts',
              onPress: () => navigation.navigate('Payouts'),
            }
          }
        />
      )}
      {business.feePayer !== initialPolicy && (
        <Notice
          tone="warning"
          title="The fee policy just changed."
          message={POLICY_CHANGE_MESSAGES[business.feePayer]}
        />
      )}
      {remainingAmount !== initialRemainingAmount && (
        <Notice
          tone="warning"
          title={
            remainingAmount < initialRemainingAmount
              ? 'Another request was just sent.'
              : 'An earlier request no longer counts.'
          }
          message={`${formatMoney(remainingAmount)} is now left to request. Check the amount before you send.`}
        />
      )}
      {isFeeUndisclosed && !isOwner && (
        <Notice
          tone="warning"
          title="The proposal didn’t mention a card fee."
          message="Ask the owner to send this request, or allow bank debit only."
        />
      )}
    </>
  );
});

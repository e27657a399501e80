import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Sheet } from '../../components/Sheet';
import { formatCount, formatMoney } from '../../domain/format';
import { findSendRefusal } from '../../domain/sendChecks';
import { calculateTotals } from '../../domain/totals';
import { describeError } from '../../store/errors';
import { DeliverySheet } from './DeliverySheet';

const REMEDY_LABELS = {
  no_line_items: 'Add line items',
  client_contact_missing: 'Edit client',
  discount_exceeds_subtotal: 'Change the discount',
  valid_until_passed: 'Change the date',
};

/** @returns {'refusal' | 'flags' | 'delivery'} The sheet that pressing Send opens. */
export function getFirstSendSheet(proposal) {
  if (findSendRefusal(proposal)) {
    return 'refusal';
  }
  return proposal.lineItems.some(({ aiUnsure }) => aiUnsure)
    ? 'flags'
    : 'delivery';
}

/**
 * The steps between pressing Send and choosing a delivery channel.
 *
 * @param {object} props
 * @param {object} props.proposal From `selectProposal`.
 * @param {string | null} props.openSheet
 * @param {(sheet: string | null) => void} props.onOpenSheet
 * @param {(deliveryChannel: 'email' | 'sms') => void} props.onSend
 */
export function SendSheets({ proposal, openSheet, onOpenSheet, onSend }) {
  const { client, estimate, lineItems } = proposal;
  const navigation = useNavigation();
  const refusal = findSendRefusal(proposal);
  const flaggedCount = lineItems.filter(({ aiUnsure }) => aiUnsure).length;
  const close = () => onOpenSheet(null);

  function openRemedy() {
    close();
    if (refusal === 'client_contact_missing') {
      navigation.navigate('ClientForm', { clientId: client.id });
    } else {
      navigation.popTo('Editor', { estimateId: estimate.id });
    }
  }

  return (
    <>
      <ConfirmSheet
        isVisible={openSheet === 'refusal' && Boolean(refusal)}
        onClose={close}
        title="Not ready to send"
        message={refusal && describeError({ code: refusal })}
        confirmLabel={REMEDY_LABELS[refusal]}
        cancelLabel="Not now"
        onConfirm={openRemedy}
      />
      <Sheet
        isVisible={openSheet === 'flags'}
        onClose={close}
        title={`${formatCount(flaggedCount, 'item')} still flagged`}
        message="The assistant wasn’t sure of a price or a quantity. Your client won’t see the flags, only the figures."
        footer={
          <>
            <Button title="Review flagged items" onPress={openRemedy} />
            <Button
              title="Send anyway"
              variant="text"
              onPress={() => onOpenSheet('delivery')}
            />
          </>
        }
      />
      <DeliverySheet
        isVisible={openSheet === 'delivery'}
        onClose={close}
        title={`Send to ${client.name}`}
        message={`They get a link to view and accept this ${formatMoney(calculateTotals(lineItems, estimate).total)} proposal. We’ll remind you to follow up.`}
        client={client}
        onSend={onSend}
      />
    </>
  );
}

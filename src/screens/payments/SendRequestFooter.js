import { useState } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { findFeeBreakdown } from '../../domain/fees';
import { describeError } from '../../store/errors';
import { useOfflineReason } from '../../store/useOfflineReason';
import { usePaymentForm } from './PaymentFormProvider';
import { UndisclosedFeeSheet } from './UndisclosedFeeSheet';

const UNANSWERED_CODES = ['timeout', 'network_error'];

function describeSendError(error) {
  return UNANSWERED_CODES.includes(error.code)
    ? 'We didn’t hear back. Send it again: your client won’t get it twice.'
    : describeError(error);
}

function describeRecipient({ email, phone }) {
  return email ? `By e-mail to ${email}` : `Opens a text to ${phone}`;
}

function getDisabledReason({
  records,
  quote,
  isFeeUndisclosed,
  isOwner,
  serverPreview,
}) {
  if (!records.business.payoutReady) {
    return 'Payouts need to be set up first';
  }
  if (quote.amountError) {
    return 'Check the amount to request';
  }
  if (quote.methods.length === 0) {
    return 'Choose at least one way to pay';
  }
  if (isFeeUndisclosed && !isOwner) {
    return 'Ask the owner to send this request';
  }
  if (serverPreview.error) {
    return 'The fee isn’t confirmed yet';
  }
  return serverPreview.preview ? undefined : 'Confirming the fee…';
}

/** The Send button, with why it is disabled or why sending failed. */
export function SendRequestFooter() {
  const form = usePaymentForm();
  const { records, quote, isFeeUndisclosed, serverPreview, sending } = form;
  const reason = useOfflineReason() ?? getDisabledReason(form);
  const [isConfirming, setIsConfirming] = useState(false);
  const cardFee = findFeeBreakdown(quote.feeBreakdowns, 'credit_card');

  function send() {
    setIsConfirming(false);
    sending.run(quote.input, serverPreview.preview);
  }

  const confirmOrSend = isFeeUndisclosed ? () => setIsConfirming(true) : send;

  function coverFee() {
    setIsConfirming(false);
    form.changeValue('feePayer', 'contractor');
  }

  return (
    <>
      {serverPreview.error && (
        <Notice
          tone="danger"
          message={describeError(serverPreview.error)}
          action={{ label: 'Retry', onPress: serverPreview.refresh }}
        />
      )}
      {sending.error && !serverPreview.error && (
        <Notice tone="danger" message={describeSendError(sending.error)} />
      )}
      <Button
        title="Send request"
        icon="send"
        isLoading={sending.isPending}
        isDisabled={Boolean(reason)}
        // Without a new function, the disabled button skips the renders of typing.
        onPress={reason ? undefined : confirmOrSend}
      />
      <Text variant="caption" align="center" numberOfLines={2}>
        {reason ?? describeRecipient(records.client)}
      </Text>
      {cardFee && (
        <UndisclosedFeeSheet
          isVisible={isConfirming && Boolean(serverPreview.preview)}
          onClose={() => setIsConfirming(false)}
          clientName={records.client.name}
          feeAmount={cardFee.feeAmount}
          onConfirm={send}
          onCoverFee={coverFee}
        />
      )}
    </>
  );
}

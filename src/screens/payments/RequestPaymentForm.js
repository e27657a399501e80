import { useCallback, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { Screen } from '../../components/Screen';
import {
  areFeeBreakdownsEqual,
  findFeeBreakdown,
  isFeePassedOn,
} from '../../domain/fees';
import { getAmountLabel } from '../../domain/payments';
import { selectIsOwner } from '../../store/session';
import { useFormDraft } from '../../store/useFormDraft';
import { useOfflineReason } from '../../store/useOfflineReason';
import { AmountCard } from './AmountCard';
import { FeeExplanationSheet } from './FeeExplanationSheet';
import { MethodsCard } from './MethodsCard';
import { RequestNotices } from './RequestNotices';
import { RequestPayerChoice } from './RequestPayerChoice';
import { SendRequestFooter } from './SendRequestFooter';
import { UndisclosedFeeSheet } from './UndisclosedFeeSheet';
import { useLocalQuote } from './useLocalQuote';
import { useSendRequest } from './useSendRequest';
import { useServerPreview } from './useServerPreview';

/** Figures of the server's that differ replace the phone's, so what is shown is what is requested. */
function applyPreview(quote, preview) {
  return !preview ||
    areFeeBreakdownsEqual(preview.feeBreakdowns, quote.feeBreakdowns)
    ? quote
    : { ...quote, ...preview };
}

function getDisabledReason({ business, quote, needsOwner }) {
  if (!business.payoutReady) {
    return 'Payouts need to be set up first';
  }
  if (quote.amountError) {
    return 'Check the amount to request';
  }
  if (quote.methods.length === 0) {
    return 'Choose at least one way to pay';
  }
  return needsOwner ? 'Ask the owner to send this request' : undefined;
}

/**
 * @param {object} props
 * @param {string} props.requestId The id that the new request will have.
 * @param {{business: object, client: object, estimate: object}} props.records
 * @param {number} props.remainingAmount
 * @param {import('../../domain/paymentQuote').PaymentForm} props.defaultValues
 * @param {string} props.draftKey
 */
export function RequestPaymentForm({
  requestId,
  records,
  remainingAmount,
  defaultValues,
  draftKey,
}) {
  const { business, client, estimate } = records;
  const isOwner = useSelector(selectIsOwner);
  const offlineReason = useOfflineReason();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const explainFee = useCallback(() => setOpenSheet('explanation'), []);

  const form = useForm({ defaultValues });
  const values = useWatch({ control: form.control });
  const { clearDraft } = useFormDraft(draftKey, form);

  const localQuote = useLocalQuote(values, {
    estimate,
    business,
    remainingAmount,
    isOwner,
  });
  const serverPreview = useServerPreview(localQuote, {
    remainingAmount,
    isEnabled: business.payoutReady,
  });
  const quote = applyPreview(localQuote, serverPreview.preview);
  const cardFee = findFeeBreakdown(quote.feeBreakdowns, 'credit_card');
  const isFeeUndisclosed =
    isFeePassedOn(quote.feeBreakdowns) && !estimate.feeDisclosed;

  const sending = useSendRequest({
    requestId,
    records,
    feeBreakdowns: quote.feeBreakdowns,
    onSent: clearDraft,
    onPreviewChanged: serverPreview.refresh,
  });

  const { clearError } = sending;
  const { setValue } = form;
  const changeValue = useCallback(
    (name, value) => {
      clearError();
      setValue(name, value, { shouldDirty: true });
    },
    [clearError, setValue],
  );

  function send() {
    closeSheet();
    sending.run(quote.input, serverPreview.preview);
  }

  function coverFee() {
    closeSheet();
    changeValue('feePayer', 'contractor');
  }

  const footer = (
    <SendRequestFooter
      client={client}
      disabledReason={
        offlineReason ??
        getDisabledReason({
          business,
          quote,
          needsOwner: isFeeUndisclosed && !isOwner,
        })
      }
      serverPreview={serverPreview}
      sending={sending}
      onSend={isFeeUndisclosed ? () => setOpenSheet('undisclosedFee') : send}
    />
  );

  return (
    <Screen title="Request payment" footer={footer}>
      <RequestNotices
        business={business}
        remainingAmount={remainingAmount}
        isOwner={isOwner}
        isFeeUndisclosed={isFeeUndisclosed}
      />
      <AmountCard
        values={values}
        onChange={changeValue}
        quote={quote}
        estimate={estimate}
        remainingAmount={remainingAmount}
      />
      {values.isCardAllowed && (
        <RequestPayerChoice
          quote={quote}
          rates={business}
          isLocked={!isOwner}
          onChange={changeValue}
        />
      )}
      <MethodsCard
        quote={quote}
        amountLabel={getAmountLabel({
          amountKind: values.amountKind,
          isBalance: remainingAmount < estimate.total,
        })}
        onChange={changeValue}
        onExplainFee={explainFee}
      />
      {cardFee && (
        <>
          <FeeExplanationSheet
            isVisible={openSheet === 'explanation'}
            onClose={closeSheet}
            fee={cardFee}
            baseAmount={quote.baseAmount}
            rates={business}
          />
          <UndisclosedFeeSheet
            isVisible={
              openSheet === 'undisclosedFee' && Boolean(serverPreview.preview)
            }
            onClose={closeSheet}
            clientName={client.name}
            feeAmount={cardFee.feeAmount}
            onConfirm={send}
            onCoverFee={coverFee}
          />
        </>
      )}
    </Screen>
  );
}

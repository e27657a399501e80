import { createContext, useCallback, useContext } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { areFeeBreakdownsEqual, isFeePassedOn } from '../../domain/fees';
import { selectIsOwner } from '../../store/session';
import { useFormDraft } from '../../store/useFormDraft';
import { useLocalQuote } from './useLocalQuote';
import { useSendRequest } from './useSendRequest';
import { useServerPreview } from './useServerPreview';

/**
 * @typedef {object} PaymentFormState
 * @property {{business: object, client: object, estimate: object}} records
 * @property {number} remainingAmount
 * @property {boolean} isOwner
 * @property {import('../../domain/paymentQuote').PaymentForm} values
 * @property {(name: string, value: any) => void} changeValue
 * @property {import('../../domain/paymentQuote').PaymentQuote} quote
 * @property {boolean} isFeeUndisclosed The client pays a fee that the proposal did not mention.
 * @property {ReturnType<typeof useServerPreview>} serverPreview
 * @property {ReturnType<typeof useSendRequest>} sending
 */

const PaymentFormContext = createContext(null);

/** @returns {PaymentFormState} */
export function usePaymentForm() {
  return useContext(PaymentFormContext);
}

/** Figures of the server's that differ replace the phone's, so what is shown is what is requested. */
function applyPreview(quote, preview) {
  return !preview ||
    areFeeBreakdownsEqual(preview.feeBreakdowns, quote.feeBreakdowns)
    ? quote
    : { ...quote, ...preview };
}

/**
 * Holds the form's state for its fields and its footer, so that a keystroke does not render the
 * screen around them.
 *
 * @param {object} props
 * @param {string} props.requestId The id that the new request will have.
 * @param {PaymentFormState['records']} props.records
 * @param {number} props.remainingAmount
 * @param {PaymentFormState['values']} props.defaultValues
 * @param {string} props.draftKey
 */
export function PaymentFormProvider({
  requestId,
  records,
  remainingAmount,
  defaultValues,
  draftKey,
  children,
}) {
  const { business, estimate } = records;
  const isOwner = useSelector(selectIsOwner);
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
    typedText: [values.fixedAmount, values.depositPct].join(' '),
    isEnabled: business.payoutReady,
  });
  const quote = applyPreview(localQuote, serverPreview.preview);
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

  const state = {
    records,
    remainingAmount,
    isOwner,
    values,
    changeValue,
    quote,
    isFeeUndisclosed:
      isFeePassedOn(quote.feeBreakdowns) && !estimate.feeDisclosed,
    serverPreview,
    sending,
  };
  return <PaymentFormContext value={state}>{children}</PaymentFormContext>;
}

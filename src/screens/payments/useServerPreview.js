import { useEffect, useMemo, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { areFeeBreakdownsEqual } from '../../domain/fees';
import { previewPaymentRequest } from '../../store/paymentRequests';
import { selectIsOnline, synchronize } from '../../store/syncStatus';

const TYPING_PAUSE_MS = 300;

/**
 * A preview that differs from `quote` or `remainingAmount` means that the phone missed a change.
 * It is pulled before the preview resolves, so that the user sees it before they can send.
 */
async function fetchPreview(dispatch, { quote, remainingAmount }) {
  const preview = await dispatch(previewPaymentRequest(quote.input));
  if (
    preview.remainingAmount !== remainingAmount ||
    !areFeeBreakdownsEqual(preview.feeBreakdowns, quote.feeBreakdowns)
  ) {
    await dispatch(synchronize());
  }
  return preview;
}

/**
 * The server's preview of `quote`. It is dropped as soon as the quote or the balance changes,
 * so it never describes anything but what is on screen. It is requested at once after a tap, and
 * after a pause when `typedText` changed, so that Send does not flicker between keystrokes.
 *
 * @param {import('../../domain/paymentQuote').PaymentQuote} quote From `useLocalQuote`.
 * @param {{remainingAmount: number, typedText: string, isEnabled: boolean}} options
 * @returns {{preview?: object, error?: Error, refresh: () => void}}
 */
export function useServerPreview(
  quote,
  { remainingAmount, typedText, isEnabled },
) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState({});
  const previousText = useRef(typedText);
  const canPreview = isEnabled && isOnline && Boolean(quote.input);
  const query = useMemo(
    () => (canPreview ? { quote, remainingAmount, attempt } : null),
    [attempt, canPreview, quote, remainingAmount],
  );
  const isAnswered = result.query === query;

  useEffect(() => {
    const delayMs = typedText === previousText.current ? 0 : TYPING_PAUSE_MS;
    previousText.current = typedText;
    if (!query || isAnswered) {
      return undefined;
    }
    let isCurrent = true;
    const timer = setTimeout(async () => {
      const outcome = await fetchPreview(dispatch, query).then(
        preview => ({ preview }),
        error => ({ error }),
      );
      if (isCurrent) {
        setResult({ query, ...outcome });
      }
    }, delayMs);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [dispatch, isAnswered, query, typedText]);

  const { preview, error } = isAnswered ? result : {};
  return { preview, error, refresh: () => setAttempt(attempt + 1) };
}

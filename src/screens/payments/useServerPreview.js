import { useEffect, useMemo, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { areFeeBreakdownsEqual } from '../../domain/fees';
import { previewPaymentRequest } from '../../store/paymentRequests';
import { selectIsOnline, synchronize } from '../../store/syncStatus';

const DEBOUNCE_MS = 150;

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
 * so it never describes anything but what is on screen.
 *
 * @param {import('../../domain/paymentQuote').PaymentQuote} quote From `useLocalQuote`.
 * @param {{remainingAmount: number, isEnabled: boolean}} options
 * @returns {{preview?: object, error?: Error, refresh: () => void}}
 */
export function useServerPreview(quote, { remainingAmount, isEnabled }) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState({});
  const delayMs = useRef(0);
  const canPreview = isEnabled && isOnline && Boolean(quote.input);
  const query = useMemo(
    () => (canPreview ? { quote, remainingAmount, attempt } : null),
    [attempt, canPreview, quote, remainingAmount],
  );

  useEffect(() => {
    if (!query) {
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
    }, delayMs.current);
    delayMs.current = DEBOUNCE_MS;
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [dispatch, query]);

  const { preview, error } = result.query === query ? result : {};
  return { preview, error, refresh: () => setAttempt(attempt + 1) };
}

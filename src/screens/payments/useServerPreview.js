import { useEffect, useRef, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { previewPaymentRequest } from '../../store/paymentRequests';
import { selectIsOnline } from '../../store/syncStatus';

const DEBOUNCE_MS = 150;

/**
 * The server's preview of `quote`. It is dropped as soon as the quote or the balance changes,
 * so it never describes anything but what is on screen.
 *
 * @param {import('../../domain/paymentQuote').PaymentQuote} quote
 * @param {{remainingAmount: number, isEnabled: boolean}} options
 * @returns {{preview?: object, error?: Error, refresh: () => void}}
 */
export function useServerPreview(quote, { remainingAmount, isEnabled }) {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState({});
  const delayMs = useRef(0);
  const key =
    isEnabled && isOnline && quote.input
      ? JSON.stringify({ quote, remainingAmount, attempt })
      : null;

  useEffect(() => {
    if (!key) {
      return undefined;
    }
    let isCurrent = true;
    const timer = setTimeout(async () => {
      const outcome = await dispatch(
        previewPaymentRequest(JSON.parse(key).quote.input),
      ).then(
        preview => ({ preview }),
        error => ({ error }),
      );
      if (isCurrent) {
        setResult({ key, ...outcome });
      }
    }, delayMs.current);
    delayMs.current = DEBOUNCE_MS;
    return () => {
      isCurrent = false;
      clearTimeout(timer);
      setResult(previous => (previous.key ? {} : previous));
    };
  }, [dispatch, key]);

  const { preview, error } = result.key === key ? result : {};
  return { preview, error, refresh: () => setAttempt(attempt + 1) };
}

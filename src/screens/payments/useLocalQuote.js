import { useMemo } from 'react';
import { createPaymentQuote } from '../../domain/paymentQuote';

/**
 * As `createPaymentQuote`, but the quote keeps its identity until a figure changes: typing the
 * point of `1250.` renders no figure again, and asks the server for no new preview.
 *
 * @returns {import('../../domain/paymentQuote').PaymentQuote}
 */
export function useLocalQuote(values, context) {
  const quoteJson = JSON.stringify(createPaymentQuote(values, context));
  return useMemo(() => JSON.parse(quoteJson), [quoteJson]);
}

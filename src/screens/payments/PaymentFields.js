import { useCallback, useState } from 'react';
import { findFeeBreakdown } from '../../domain/fees';
import { getAmountLabel } from '../../domain/payments';
import { AmountCard } from './AmountCard';
import { FeeExplanationSheet } from './FeeExplanationSheet';
import { MethodsCard } from './MethodsCard';
import { usePaymentForm } from './PaymentFormProvider';
import { RequestNotices } from './RequestNotices';
import { RequestPayerChoice } from './RequestPayerChoice';

/** The amount, the fee's payer and the methods, each with its figures. */
export function PaymentFields() {
  const {
    records: { business, estimate },
    remainingAmount,
    isOwner,
    values,
    changeValue,
    quote,
    isFeeUndisclosed,
  } = usePaymentForm();
  const [isExplaining, setIsExplaining] = useState(false);
  const explainFee = useCallback(() => setIsExplaining(true), []);
  const cardFee = findFeeBreakdown(quote.feeBreakdowns, 'credit_card');

  return (
    <>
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
          value={quote.feePayer}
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
        <FeeExplanationSheet
          isVisible={isExplaining}
          onClose={() => setIsExplaining(false)}
          fee={cardFee}
          baseAmount={quote.baseAmount}
          rates={business}
        />
      )}
    </>
  );
}

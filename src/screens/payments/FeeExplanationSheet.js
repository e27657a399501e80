import { AmountRow } from '../../components/AmountRow';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Column } from '../../components/Stack';
import { SURCHARGE_LIMIT_PCT, exceedsSurchargeLimit } from '../../domain/fees';
import {
  formatCardRate,
  formatMoney,
  formatPercentage,
} from '../../domain/format';
import { subtractAmount } from '../../domain/money';
import { spacing } from '../../theme';

function explainFee(fee, baseAmount, rates) {
  const rule = `The card processor takes ${formatCardRate(rates)} of the whole charge`;
  return fee.feePayer === 'client'
    ? `${rule}, fee included. So the fee is a little more than that rate on ${formatMoney(baseAmount)}, and you still get the full amount.`
    : `${rule}. It comes out before the money reaches your bank.`;
}

/**
 * @param {object} props
 * @param {import('../../domain/fees').Fee} props.fee The credit card's breakdown.
 * @param {number} props.baseAmount
 * @param {import('../../domain/fees').FeeRates} props.rates
 */
export function FeeExplanationSheet({
  fee,
  baseAmount,
  rates,
  isVisible,
  onClose,
}) {
  const isOverLimit =
    fee.feePayer === 'client' &&
    exceedsSurchargeLimit(fee.feeAmount, baseAmount);
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={`Why the fee is ${formatMoney(fee.feeAmount)}`}
      message={explainFee(fee, baseAmount, rates)}
      footer={<Button title="Got it" variant="tinted" onPress={onClose} />}
    >
      <Column gap={spacing.xs}>
        <AmountRow
          label={`${formatPercentage(rates.cardFeePct)} of ${formatMoney(fee.clientCharge)}`}
          amount={formatMoney(
            subtractAmount(fee.feeAmount, rates.cardFeeFixed),
          )}
        />
        <AmountRow
          label="Per payment"
          amount={formatMoney(rates.cardFeeFixed)}
        />
        <Divider />
        <AmountRow
          variant="strong"
          label="Total fee"
          amount={formatMoney(fee.feeAmount)}
        />
      </Column>
      {isOverLimit && (
        <Notice
          tone="warning"
          message={`On this amount the fee is more than the ${formatPercentage(SURCHARGE_LIMIT_PCT)} that Visa lets you pass on. Some states also ban or limit it. Check the rules where you work, or cover the fee yourself.`}
        />
      )}
    </Sheet>
  );
}

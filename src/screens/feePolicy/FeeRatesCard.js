import { RowsCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import {
  formatCardRate,
  formatMoney,
  formatPercentage,
} from '../../domain/format';

/** @param {{rates: import('../../domain/fees').FeeRates}} props */
export function FeeRatesCard({ rates }) {
  return (
    <RowsCard>
      <ListRow
        icon="credit-card-outline"
        tone="neutral"
        title="Card"
        subtitle={`${formatCardRate(rates)} of the amount charged. On a debit card, always paid by you.`}
      />
      <ListRow
        icon="bank-outline"
        tone="neutral"
        title="Bank debit"
        subtitle={`${formatPercentage(rates.bankFeePct)}, ${formatMoney(rates.bankFeeCap)} at most. Always paid by you.`}
      />
    </RowsCard>
  );
}

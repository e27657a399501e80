import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowsCard } from '../../components/Card';
import { CheckboxRow } from '../../components/CheckboxRow';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { findFeeBreakdown, isFeePassedOn } from '../../domain/fees';
import { formatMoney } from '../../domain/format';
import { spacing } from '../../theme';
import { FeeRows } from './FeeRows';

function describeBankFee(fee) {
  return `You pay a ${formatMoney(fee.feeAmount)} fee and get ${formatMoney(fee.netPayout)}`;
}

const MethodRow = memo(function MethodRowView({ name, onChange, ...rowProps }) {
  return (
    <CheckboxRow
      onChange={isAllowed => onChange(name, isAllowed)}
      {...rowProps}
    />
  );
});

/**
 * The allowed methods, each with what it costs. The first allowed one is shown in full.
 *
 * @param {object} props
 * @param {import('../../domain/paymentQuote').PaymentQuote} props.quote
 * @param {string} props.amountLabel
 * @param {(name: string, isAllowed: boolean) => void} props.onChange
 * @param {() => void} props.onExplainFee
 */
export const MethodsCard = memo(function MethodsCardView({
  quote,
  amountLabel,
  onChange,
  onExplainFee,
}) {
  const { methods, feePayer, feeBreakdowns } = quote;
  const isCardAllowed = methods.includes('card');
  const isBankDebitAllowed = methods.includes('bank_debit');
  const creditFee = findFeeBreakdown(feeBreakdowns, 'credit_card');
  const debitFee = findFeeBreakdown(feeBreakdowns, 'debit_card');
  const bankFee = findFeeBreakdown(feeBreakdowns, 'bank_debit');
  const baseAmount = quote.amountError ? null : quote.baseAmount;

  return (
    <RowsCard>
      <View>
        <MethodRow
          name="isCardAllowed"
          icon="credit-card-outline"
          title={
            isCardAllowed && feePayer === 'client' ? 'Credit card' : 'Card'
          }
          isChecked={isCardAllowed}
          onChange={onChange}
        />
        {isCardAllowed && (
          <Column gap={spacing.sm} style={styles.figures}>
            <FeeRows
              amountLabel={amountLabel}
              baseAmount={baseAmount}
              feeLabel="Card fee"
              fee={creditFee ?? { feePayer }}
              onExplainFee={creditFee && onExplainFee}
            />
            {isFeePassedOn(feeBreakdowns) && (
              <Text variant="caption">
                Debit cards can’t carry the fee: you’d get{' '}
                {formatMoney(debitFee.netPayout)}.
              </Text>
            )}
          </Column>
        )}
      </View>
      <View>
        <MethodRow
          name="isBankDebitAllowed"
          icon="bank-outline"
          title="Bank debit"
          subtitle={isCardAllowed && bankFee && describeBankFee(bankFee)}
          isChecked={isBankDebitAllowed}
          onChange={onChange}
        />
        {isBankDebitAllowed && !isCardAllowed && (
          <View style={styles.figures}>
            <FeeRows
              amountLabel={amountLabel}
              baseAmount={baseAmount}
              feeLabel="Bank fee"
              fee={bankFee ?? { feePayer: 'contractor' }}
            />
          </View>
        )}
      </View>
    </RowsCard>
  );
});

const styles = StyleSheet.create({
  figures: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gap },
});

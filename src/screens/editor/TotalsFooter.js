import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatMoney } from '../../domain/format';
import { applyDiscountAndTax } from '../../domain/totals';
import { spacing } from '../../theme';
import { useNumberEntry } from './numberEntry';

function Term({ label, amount }) {
  return <Text variant="caption">{`${label} ${formatMoney(amount)}`}</Text>;
}

/**
 * The totals with the discount and tax rate as typed. Why the proposal cannot be previewed takes
 * the place of those two terms, so that it adds no line to the footer during typing.
 *
 * @param {object} props
 * @param {number} props.subtotal
 * @param {ReturnType<import('./useAdjustments').useAdjustments>} props.adjustments
 * @param {() => void} props.onPreview
 */
export function TotalsFooter({ subtotal, adjustments, onPreview }) {
  const discount = useNumberEntry(adjustments.discount);
  const taxRate = useNumberEntry(adjustments.taxRate);
  const totals = applyDiscountAndTax(subtotal, {
    discountAmt: discount.value,
    taxRatePct: taxRate.value,
  });
  const disabledReason =
    (discount.error && 'Fix the discount first') ??
    (taxRate.error && 'Fix the tax rate first');
  const total = formatMoney(totals.total);
  return (
    <>
      <Row justify="space-between" isWrapping gap={0} style={styles.terms}>
        <Term label="Subtotal" amount={totals.subtotal} />
        {disabledReason ? (
          <Text variant="caption" color="danger">
            {disabledReason}
          </Text>
        ) : (
          <>
            {totals.appliedDiscount > 0 && (
              <Term label="Discount" amount={-totals.appliedDiscount} />
            )}
            <Term label="Tax" amount={totals.taxAmt} />
          </>
        )}
      </Row>
      <Row justify="space-between" isWrapping gap={spacing.sm}>
        <View
          accessible
          role="group"
          aria-label={`Total ${total}`}
          style={styles.total}
        >
          <Text variant="caption">Total</Text>
          <Text variant="metric" isTabular>
            {total}
          </Text>
        </View>
        <Button
          title="Preview PDF"
          isDisabled={Boolean(disabledReason)}
          onPress={onPreview}
          style={styles.button}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  terms: { columnGap: spacing.sm },
  total: { flexGrow: 4 },
  button: { flexGrow: 1 },
});

import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatMoney } from '../../domain/format';
import { spacing } from '../../theme';

function Term({ label, amount }) {
  return <Text variant="caption">{`${label} ${formatMoney(amount)}`}</Text>;
}

/**
 * @param {object} props
 * @param {ReturnType<import('../../domain/totals').calculateTotals>} props.totals
 * @param {string} [props.disabledReason] Why the proposal cannot be previewed.
 * @param {() => void} props.onPreview
 */
export function TotalsFooter({ totals, disabledReason, onPreview }) {
  const total = formatMoney(totals.total);
  return (
    <>
      <Row justify="space-between" isWrapping gap={0} style={styles.terms}>
        <Term label="Subtotal" amount={totals.subtotal} />
        {totals.appliedDiscount > 0 && (
          <Term label="Discount" amount={-totals.appliedDiscount} />
        )}
        <Term label="Tax" amount={totals.taxAmt} />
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
      {disabledReason ? (
        <Text variant="caption" color="danger" align="right">
          {disabledReason}
        </Text>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  terms: { columnGap: spacing.sm },
  total: { flexGrow: 4 },
  button: { flexGrow: 1 },
});

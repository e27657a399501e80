import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Column, Row } from '../../components/Stack';
import { TextField } from '../../components/TextField';
import { spacing } from '../../theme';
import { ValidUntilRow } from './ValidUntilRow';

/**
 * The discount, tax rate and valid-until date.
 *
 * @param {{estimate: object, adjustments: ReturnType<import('./useAdjustments').useAdjustments>}} props
 */
export function AdjustmentsCard({ estimate, adjustments }) {
  return (
    <Card isPadded={false}>
      <Row align="flex-start" stacksOnLargeText style={styles.fields}>
        <Column isFlexible>
          <TextField
            label="Discount"
            prefix="$"
            placeholder="0.00"
            inputMode="decimal"
            enterKeyHint="done"
            {...adjustments.discountField}
          />
        </Column>
        <Column isFlexible>
          <TextField
            label="Tax rate"
            suffix="%"
            placeholder="0"
            inputMode="decimal"
            enterKeyHint="done"
            {...adjustments.taxRateField}
          />
        </Column>
      </Row>
      <Divider />
      <ValidUntilRow
        estimateId={estimate.id}
        validUntil={estimate.validUntil}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ fields: { padding: spacing.gutter } });

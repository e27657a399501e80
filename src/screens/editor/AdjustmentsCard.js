import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Column, Row } from '../../components/Stack';
import { spacing } from '../../theme';
import { AdjustmentField } from './AdjustmentField';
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
          <AdjustmentField
            label="Discount"
            prefix="$"
            placeholder="0.00"
            estimateId={estimate.id}
            adjustment={adjustments.discount}
          />
        </Column>
        <Column isFlexible>
          <AdjustmentField
            label="Tax rate"
            suffix="%"
            placeholder="0"
            estimateId={estimate.id}
            adjustment={adjustments.taxRate}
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

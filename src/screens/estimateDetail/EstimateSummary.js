import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatMoney } from '../../domain/format';
import { ESTIMATE_BADGES } from '../../domain/statuses';
import { spacing } from '../../theme';

/** The header's extension: whose job it is, its total and its status. */
export function EstimateSummary({ estimate, client, isPaidInFull }) {
  const badge = ESTIMATE_BADGES[estimate.status];
  return (
    <Column gap={0}>
      <Text color="onHeaderMuted" numberOfLines={2}>
        {client.name} · {estimate.title}
      </Text>
      <Row gap={0} justify="space-between" isWrapping style={styles.figures}>
        <Text variant="amount" color="onHeader" isTabular>
          {formatMoney(estimate.total)}
        </Text>
        <Badge {...badge} label={isPaidInFull ? 'Paid' : badge.label} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ figures: { columnGap: spacing.sm } });

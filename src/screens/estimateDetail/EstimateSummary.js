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
      <Row gap={spacing.xs}>
        <Text color="onHeaderMuted" numberOfLines={1} style={styles.name}>
          {client.name}
        </Text>
        <Text aria-hidden color="onHeaderMuted">
          ·
        </Text>
        <Text color="onHeaderMuted" numberOfLines={1} style={styles.name}>
          {estimate.title}
        </Text>
      </Row>
      <Row gap={spacing.xs} justify="space-between" isWrapping>
        <Text variant="amount" color="onHeader" isTabular>
          {formatMoney(estimate.total)}
        </Text>
        <Badge {...badge} label={isPaidInFull ? 'Paid' : badge.label} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ name: { flexShrink: 1 } });

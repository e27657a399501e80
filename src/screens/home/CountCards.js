import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatNumber, formatWholeDollars } from '../../domain/format';
import { ESTIMATE_FILTERS } from '../../domain/statuses';
import { radii, useIsLargeText } from '../../theme';

const COUNT_CARDS = [
  { filter: 'drafts', icon: 'pencil-outline', tone: 'neutral' },
  { filter: 'sent', icon: 'send-outline', tone: 'primary' },
  { filter: 'accepted', icon: 'check-decagram-outline', tone: 'success' },
  { filter: 'awaitingPayment', icon: 'clock-outline', tone: 'warning' },
];

function describeAmount(filter, { count, amount }) {
  const dollars = formatWholeDollars(amount);
  return filter === 'accepted' && count > 0 ? `${dollars} to request` : dollars;
}

/** @param {{summary: Record<string, {count: number, amount: number}>, onSelect: (filter: string) => void}} props */
export function CountCards({ summary, onSelect }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.grid}>
      {COUNT_CARDS.map(({ filter, icon, tone }) => {
        const { label } = ESTIMATE_FILTERS[filter];
        const count = formatNumber(summary[filter].count);
        const amount = describeAmount(filter, summary[filter]);
        return (
          <Card
            key={filter}
            isPadded={false}
            aria-label={`${label}: ${count}, ${amount}`}
            onPress={() => onSelect(filter)}
            style={[styles.card, isLargeText && styles.fullWidth]}
          >
            <Row justify="space-between" gap={0}>
              <Text variant="metric">{count}</Text>
              <IconCircle icon={icon} tone={tone} />
            </Row>
            <Text variant="captionStrong">{label}</Text>
            <Text variant="caption" isTabular>
              {amount}
            </Text>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  card: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: 1,
    paddingLeft: 14,
    paddingRight: 12,
    paddingVertical: 12,
    borderRadius: radii.tile,
  },
  fullWidth: { flexBasis: '100%' },
});

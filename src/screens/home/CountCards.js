import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatNumber, formatWholeDollars } from '../../domain/format';
import { ESTIMATE_FILTERS } from '../../domain/statuses';
import { radii, useIsLargeText } from '../../theme';
import { TextPlaceholder } from './TextPlaceholder';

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

function CountCard({ filter, icon, tone, totals, onPress }) {
  const isLargeText = useIsLargeText();
  const { label } = ESTIMATE_FILTERS[filter];
  const count = totals && formatNumber(totals.count);
  const amount = totals && describeAmount(filter, totals);
  return (
    <Card
      isPadded={false}
      aria-label={totals ? `${label}: ${count}, ${amount}` : label}
      onPress={onPress}
      style={[styles.card, isLargeText && styles.fullWidth]}
    >
      <Row justify="space-between" gap={0}>
        {totals ? (
          <Text variant="metric">{count}</Text>
        ) : (
          <TextPlaceholder variant="metric" width={32} />
        )}
        <IconCircle icon={icon} tone={tone} />
      </Row>
      <Text variant="captionStrong">{label}</Text>
      {totals ? (
        <Text variant="caption" isTabular>
          {amount}
        </Text>
      ) : (
        <TextPlaceholder variant="caption" width={64} />
      )}
    </Card>
  );
}

/**
 * @param {object} props
 * @param {Record<string, {count: number, amount: number}> | null} props.summary Null while loading.
 * @param {(filter: string) => void} props.onSelect
 */
export function CountCards({ summary, onSelect }) {
  return (
    <View style={styles.grid}>
      {COUNT_CARDS.map(card => (
        <CountCard
          key={card.filter}
          {...card}
          totals={summary?.[card.filter]}
          onPress={() => onSelect(card.filter)}
        />
      ))}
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

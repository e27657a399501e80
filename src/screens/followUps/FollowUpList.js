import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { RowsCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { formatTimestamp, getToday } from '../../domain/dates';
import { describeFollowUp, isFollowUpDue } from '../../domain/followUps';
import { formatWholeDollars } from '../../domain/format';
import { selectBusiness } from '../../store/business';
import { spacing } from '../../theme';
import { ContactButtons } from './ContactButtons';
import { FollowUpSheet } from './FollowUpSheet';

const COLLAPSED_ROW_COUNT = 4;

function describeNextFollowUp(followUp, timeZone, now) {
  return followUp
    ? `Next: ${followUp.client.name} · ${formatTimestamp(followUp.estimate.nextFollowUpAt, timeZone, now)}`
    : 'Proposals that need a nudge show up here.';
}

/**
 * Home's list of follow-ups that are due today or overdue.
 * @param {{followUps: import('../../domain/followUps').FollowUp[], now: number}} props `followUps` is earliest first
 */
export function FollowUpList({ followUps, now }) {
  const navigation = useNavigation();
  const { timeZone } = useSelector(selectBusiness);
  const [selectedId, setSelectedId] = useState(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const today = getToday(timeZone, now);
  const dueFollowUps = followUps.filter(({ estimate }) =>
    isFollowUpDue(estimate, today, timeZone),
  );
  const visibleFollowUps = isExpanded
    ? dueFollowUps
    : dueFollowUps.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = dueFollowUps.length - visibleFollowUps.length;

  return (
    <>
      <SectionHeading
        title="Follow up today"
        trailing={
          dueFollowUps.length > 0 && (
            <Badge label={`${dueFollowUps.length} due`} tone="warning" />
          )
        }
        style={styles.heading}
      />
      <RowsCard>
        {dueFollowUps.length === 0 && (
          <ListRow
            icon="check"
            tone="success"
            title="You’re all caught up"
            subtitle={describeNextFollowUp(followUps[0], timeZone, now)}
          />
        )}
        {visibleFollowUps.map(followUp => {
          const { estimate, client } = followUp;
          return (
            <ListRow
              key={estimate.id}
              title={client.name}
              subtitle={`${formatWholeDollars(estimate.total)} · ${describeFollowUp(estimate, today, timeZone)}`}
              numberOfLines={2}
              actions={<ContactButtons followUp={followUp} />}
              onPress={() => setSelectedId(estimate.id)}
            />
          );
        })}
        {hiddenCount > 0 && (
          <Button
            title={`Show ${hiddenCount} more`}
            variant="text"
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowsCard>
      <FollowUpSheet
        followUp={dueFollowUps.find(
          ({ estimate }) => estimate.id === selectedId,
        )}
        onClose={() => setSelectedId(null)}
        onOpenEstimate={estimateId =>
          navigation.navigate('EstimateDetail', { estimateId })
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.xs } });

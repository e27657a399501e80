import { useState } from 'react';
import { useSelector } from 'react-redux';
import { RowsCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { formatTimestamp, getToday } from '../../domain/dates';
import { describeFollowUp, isFollowUpDue } from '../../domain/followUps';
import { isAwaitingDecision } from '../../domain/statuses';
import { selectBusiness } from '../../store/business';
import { FollowUpSheet } from './FollowUpSheet';

function getReminderRowProps(estimate, timeZone) {
  const today = getToday(timeZone);
  if (isFollowUpDue(estimate, today, timeZone)) {
    return {
      icon: 'bell-ring-outline',
      tone: 'warning',
      title: 'Follow up today',
      subtitle: `Proposal ${describeFollowUp(estimate, today, timeZone)}`,
    };
  }
  if (estimate.nextFollowUpAt) {
    return {
      icon: 'bell-outline',
      title: 'Follow-up reminder',
      subtitle: formatTimestamp(estimate.nextFollowUpAt, timeZone),
    };
  }
  return {
    icon: 'bell-off-outline',
    tone: 'neutral',
    title: 'Follow up',
    subtitle: 'No reminder is set',
  };
}

/**
 * One estimate's reminder and follow-up actions. Renders nothing unless it awaits a decision.
 * @param {import('../../domain/followUps').FollowUp} props
 */
export function FollowUpCard({ estimate, client }) {
  const { timeZone } = useSelector(selectBusiness);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (!isAwaitingDecision(estimate)) {
    return null;
  }
  return (
    <>
      <RowsCard>
        <ListRow
          {...getReminderRowProps(estimate, timeZone)}
          onPress={() => setIsSheetVisible(true)}
        />
      </RowsCard>
      <FollowUpSheet
        followUp={isSheetVisible ? { estimate, client } : null}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

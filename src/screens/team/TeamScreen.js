import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { RowsCard } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { formatShortDate, getCalendarDate, getToday } from '../../domain/dates';
import { selectBusiness } from '../../store/business';
import { selectAccount, selectIsOwner } from '../../store/session';
import { selectInvitations, selectMembers } from '../../store/team';
import { useOfflineReason } from '../../store/useOfflineReason';
import { InviteSheet } from './InviteSheet';
import { RemovalSheet } from './RemovalSheet';

const ROLE_LABELS = { owner: 'Owner', member: 'Team member' };

export function TeamScreen() {
  const { timeZone } = useSelector(selectBusiness);
  const account = useSelector(selectAccount);
  const isOwner = useSelector(selectIsOwner);
  const members = useSelector(selectMembers);
  const invitations = useSelector(selectInvitations);
  const offlineReason = useOfflineReason();
  const [isInviting, setIsInviting] = useState(false);
  const [removal, setRemoval] = useState(null);

  const formatDay = timestamp =>
    formatShortDate(getCalendarDate(timestamp, timeZone), getToday(timeZone));

  return (
    <Screen
      title="Team"
      footer={
        isOwner && (
          <Button
            title="Invite someone"
            icon="account-plus-outline"
            disabledReason={offlineReason}
            onPress={() => setIsInviting(true)}
          />
        )
      }
    >
      <SectionHeading title="People" />
      <RowsCard>
        {members.map(member => (
          <ListRow
            key={member.id}
            leading={<Avatar name={member.email} />}
            title={member.email}
            subtitle={`${ROLE_LABELS[member.role]} · ${member.email === account.email ? 'you' : `joined ${formatDay(member.createdAt)}`}`}
            numberOfLines={1}
            actions={
              isOwner &&
              member.role !== 'owner' && (
                <IconButton
                  icon="account-remove-outline"
                  label={`Remove ${member.email}`}
                  color="textMuted"
                  onPress={() => setRemoval({ kind: 'member', record: member })}
                />
              )
            }
          />
        ))}
      </RowsCard>
      {isOwner && invitations.length > 0 && (
        <>
          <SectionHeading title="Invited" />
          <RowsCard>
            {invitations.map(invitation => (
              <ListRow
                key={invitation.id}
                icon="email-outline"
                tone="warning"
                title={invitation.email}
                subtitle={`Invited ${formatDay(invitation.createdAt)} · not joined yet`}
                numberOfLines={1}
                actions={
                  <IconButton
                    icon="close"
                    label={`Withdraw invitation to ${invitation.email}`}
                    color="textMuted"
                    onPress={() =>
                      setRemoval({ kind: 'invitation', record: invitation })
                    }
                  />
                }
              />
            ))}
          </RowsCard>
        </>
      )}
      <Notice
        icon={isOwner ? undefined : 'lock-outline'}
        message={
          isOwner
            ? 'Team members can capture jobs, send estimates and request payment. Only you can change the profile, team, fee policy and payouts.'
            : 'Only the owner can invite or remove people.'
        }
      />
      <InviteSheet
        isVisible={isInviting}
        onClose={() => setIsInviting(false)}
      />
      <RemovalSheet removal={removal} onClose={() => setRemoval(null)} />
    </Screen>
  );
}

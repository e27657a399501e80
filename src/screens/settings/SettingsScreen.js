import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Badge } from '../../components/Badge';
import { RowsCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatCount } from '../../domain/format';
import { selectBusiness } from '../../store/business';
import { selectAccount, selectIsOwner } from '../../store/session';
import { selectMembers } from '../../store/team';
import { SyncBanner } from '../syncStatus/SyncBanner';
import { BusinessAvatar } from './BusinessAvatar';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { PAYOUT_BADGES, usePayoutStatus } from './payoutStatus';
import { RemindersRow } from './RemindersRow';
import { SignOutSheet } from './SignOutSheet';

const FEE_POLICY_SUMMARIES = {
  contractor: 'You cover the card fee',
  client: 'Your client covers the card fee',
};

export function SettingsScreen({ navigation }) {
  const business = useSelector(selectBusiness);
  const { email } = useSelector(selectAccount);
  const isOwner = useSelector(selectIsOwner);
  const memberCount = useSelector(selectMembers).length;
  const payoutStatus = usePayoutStatus();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen
      title="Settings"
      leading="menu"
      extension={
        <Row>
          <BusinessAvatar size={52} hasRing />
          <Column gap={0} isFlexible>
            <Text variant="heading" color="onHeader" numberOfLines={2}>
              {business.name}
            </Text>
            <Text variant="caption" color="onHeaderMuted" numberOfLines={1}>
              {isOwner ? 'Owner' : 'Team member'} · {email}
            </Text>
          </Column>
        </Row>
      }
    >
      <SyncBanner />
      <SectionHeading title="Business" />
      <RowsCard>
        <ListRow
          icon="storefront-outline"
          title="Business profile"
          subtitle="Logo, license, tax rate and terms"
          onPress={() => navigation.navigate('BusinessProfile')}
        />
        <ListRow
          icon="credit-card-outline"
          title="Fee policy"
          subtitle={FEE_POLICY_SUMMARIES[business.feePayer]}
          onPress={() => navigation.navigate('FeePolicy')}
        />
        <ListRow
          icon="bank-outline"
          title="Payouts"
          trailing={<Badge {...PAYOUT_BADGES[payoutStatus]} />}
          hasChevron
          onPress={() => navigation.navigate('Payouts')}
        />
        <ListRow
          icon="account-group-outline"
          title="Team"
          subtitle={
            memberCount > 1
              ? formatCount(memberCount, 'person', 'people')
              : 'Just you so far'
          }
          onPress={() => navigation.navigate('Team')}
        />
      </RowsCard>
      <SectionHeading title="You" />
      <RowsCard>
        <RemindersRow />
        <ListRow
          icon="logout"
          tone="neutral"
          title="Sign out"
          hasChevron={false}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          icon="trash-can-outline"
          tone="danger"
          title="Delete account"
          titleColor="danger"
          hasChevron={false}
          onPress={() => setOpenSheet('deletion')}
        />
      </RowsCard>
      <SignOutSheet isVisible={openSheet === 'signOut'} onClose={closeSheet} />
      <DeleteAccountSheet
        isVisible={openSheet === 'deletion'}
        onClose={closeSheet}
      />
    </Screen>
  );
}

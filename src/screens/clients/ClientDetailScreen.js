import { useState } from 'react';
import { useSelector } from 'react-redux';
import { ActionMenuSheet } from '../../components/ActionMenuSheet';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/SectionHeading';
import { SkeletonRows } from '../../components/Skeleton';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatCount, formatWholeDollars } from '../../domain/format';
import { sumAmounts } from '../../domain/money';
import { selectClient } from '../../store/clients';
import { selectClientEstimates } from '../../store/estimates';
import { selectAreListsLoaded } from '../../store/syncStatus';
import { EstimateRow } from '../estimates/EstimateRow';
import { ClientContact } from './ClientContact';
import { DeleteClientSheet } from './DeleteClientSheet';

const renderRow = estimate => (
  <EstimateRow estimate={estimate} showsClient={false} />
);

function describeEstimates(estimates) {
  if (estimates.length === 0) {
    return 'New client';
  }
  const count = formatCount(estimates.length, 'estimate');
  const acceptedTotals = estimates
    .filter(({ status }) => status === 'accepted')
    .map(({ total }) => total);
  return acceptedTotals.length > 0
    ? `${count} · ${formatWholeDollars(sumAmounts(acceptedTotals))} accepted`
    : count;
}

export function ClientDetailScreen({ navigation, route }) {
  const { clientId } = route.params;
  const client = useSelector(state => selectClient(state, clientId));
  const estimates = useSelector(state =>
    selectClientEstimates(state, clientId),
  );
  const isLoaded = useSelector(selectAreListsLoaded);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  if (!client) {
    return (
      <Screen title="Client">
        {isLoaded ? (
          <EmptyState
            icon="account-off-outline"
            tone="neutral"
            title="This client was deleted"
            action={{ label: 'Go back', onPress: () => navigation.goBack() }}
          />
        ) : (
          <SkeletonRows />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      title="Client"
      isScrollable={false}
      action={{
        icon: 'dots-horizontal',
        label: 'Client actions',
        onPress: () => setOpenSheet('menu'),
      }}
      extension={
        <Row>
          <Avatar name={client.name} size={52} />
          <Column gap={0} isFlexible>
            <Text
              role="heading"
              variant="heading"
              color="onHeader"
              numberOfLines={2}
            >
              {client.name}
            </Text>
            <Text variant="caption" color="onHeaderMuted">
              {describeEstimates(estimates)}
            </Text>
          </Column>
        </Row>
      }
      footer={
        <Button
          title="New estimate"
          icon="plus"
          onPress={() => navigation.navigate('NewEstimate', { clientId })}
        />
      }
    >
      <CardList
        data={estimates}
        renderRow={renderRow}
        header={
          <Column>
            <ClientContact client={client} />
            <SectionHeading title="Estimates" />
          </Column>
        }
        emptyState={
          isLoaded ? (
            <Text color="textMuted">
              None yet. Start one below when you walk the job.
            </Text>
          ) : (
            <SkeletonRows rowCount={2} />
          )
        }
      />
      <ActionMenuSheet
        isVisible={openSheet === 'menu'}
        onClose={closeSheet}
        title={client.name}
        actions={[
          {
            label: 'Edit client',
            icon: 'pencil-outline',
            onPress: () => navigation.navigate('ClientForm', { clientId }),
          },
          {
            label: 'Delete client',
            icon: 'trash-can-outline',
            isDestructive: true,
            disabledReason: describeDeletionBlock(estimates),
            onPress: () => setOpenSheet('deletion'),
          },
        ]}
      />
      <DeleteClientSheet
        isVisible={openSheet === 'deletion'}
        onClose={closeSheet}
        client={client}
        draftCount={estimates.length}
        onDeleted={() => navigation.goBack()}
      />
    </Screen>
  );
}

function describeDeletionBlock(estimates) {
  const sentCount = estimates.filter(({ status }) => status !== 'draft').length;
  return (
    sentCount > 0 &&
    `Can’t be deleted while they have ${formatCount(sentCount, 'estimate')} that you sent.`
  );
}

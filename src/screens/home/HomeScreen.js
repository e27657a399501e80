import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { Row } from '../../components/Stack';
import { Tile } from '../../components/Tile';
import { selectHomeSummary } from '../../store/home';
import { spacing } from '../../theme';
import { FollowUpList } from '../followUps/FollowUpList';
import { SyncBanner } from '../syncStatus/SyncBanner';
import { CountCards } from './CountCards';
import { HomeHeader } from './HomeHeader';
import { TextPlaceholder } from './TextPlaceholder';
import { useCurrentTime } from './useCurrentTime';

const SHORTCUTS = [
  { routeName: 'Estimates', label: 'Estimates', icon: 'file-document-outline' },
  { routeName: 'Clients', label: 'Clients', icon: 'account-multiple-outline' },
  { routeName: 'PriceList', label: 'Price list', icon: 'tag-outline' },
];

function FollowUpListSkeleton() {
  return (
    <>
      <TextPlaceholder variant="heading" width={140} style={styles.heading} />
      <SkeletonRows rowCount={2} />
    </>
  );
}

/** Reads only the cached summary, so it shows before the lists have loaded. */
export function HomeScreen({ navigation }) {
  const summary = useSelector(selectHomeSummary);
  const now = useCurrentTime();
  return (
    <Screen header={<HomeHeader now={now} />}>
      <SyncBanner />
      <CountCards
        summary={summary}
        onSelect={filter => navigation.navigate('Estimates', { filter })}
      />
      {summary?.hasClients === false ? (
        <EmptyState
          icon="account-plus-outline"
          title="Your first job starts here"
          message="Add a client, walk the job, and send a proposal before you leave."
          action={{
            label: 'Add your first client',
            onPress: () => navigation.navigate('ClientForm'),
          }}
        />
      ) : (
        <>
          {summary ? (
            <FollowUpList followUps={summary.followUps} now={now} />
          ) : (
            <FollowUpListSkeleton />
          )}
          <Row gap={10} align="stretch">
            {SHORTCUTS.map(({ routeName, label, icon }) => (
              <Tile
                key={routeName}
                icon={icon}
                label={label}
                onPress={() => navigation.navigate(routeName)}
              />
            ))}
          </Row>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.xs } });

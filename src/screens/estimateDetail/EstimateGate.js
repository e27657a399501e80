import { useNavigation } from '@react-navigation/native';
import { EmptyState, ErrorState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { describeError } from '../../store/errors';
import { useEstimateDetails } from '../../store/useEstimateDetails';
import { SyncBanner } from '../syncStatus/SyncBanner';
import { replaceEstimateScreens } from './estimateNavigation';
import { useEstimateRecords } from './useEstimateRecords';

/**
 * Loads an estimate, and mounts `children` only while it and its client exist.
 *
 * @param {{estimateId: string, title: string, children: import('react').ReactNode}} props
 *   `title` heads the loading, error and deleted states.
 */
export function EstimateGate({ estimateId, title, children }) {
  const navigation = useNavigation();
  const { isLoaded, error, reload } = useEstimateDetails(estimateId);
  const { estimate, client } = useEstimateRecords(estimateId);

  if (isLoaded && estimate && client) {
    return children;
  }
  return (
    <Screen title={title}>
      <SyncBanner />
      {error && <ErrorState message={describeError(error)} onRetry={reload} />}
      {!error && !isLoaded && <SkeletonRows rowCount={5} />}
      {!error && isLoaded && (
        <EmptyState
          icon="file-remove-outline"
          tone="neutral"
          title="This estimate was deleted"
          message="It’s no longer in your list of estimates."
          action={{
            label: 'Go back',
            onPress: () => replaceEstimateScreens(navigation, estimateId),
          }}
        />
      )}
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { selectEstimate } from '../../store/estimates';
import { EstimateGate } from '../estimateDetail/EstimateGate';
import { replaceEstimateScreens } from '../estimateDetail/estimateNavigation';
import { SyncBanner } from '../syncStatus/SyncBanner';

/**
 * Mounts `children` only while the estimate is a draft.
 *
 * @param {{estimateId: string, title: string, children: import('react').ReactNode}} props
 */
export function DraftGate({ estimateId, title, children }) {
  const navigation = useNavigation();
  const isDraft = useSelector(
    state => selectEstimate(state, estimateId)?.status === 'draft',
  );
  return (
    <EstimateGate estimateId={estimateId} title={title}>
      {isDraft ? (
        children
      ) : (
        <Screen title={title}>
          <SyncBanner />
          <EmptyState
            icon="lock-outline"
            tone="neutral"
            title="This estimate was sent"
            message="Your client has this version. To change it, open it and choose Revise."
            action={{
              label: 'Open estimate',
              onPress: () =>
                replaceEstimateScreens(
                  navigation,
                  estimateId,
                  'EstimateDetail',
                ),
            }}
          />
        </Screen>
      )}
    </EstimateGate>
  );
}

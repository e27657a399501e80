import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { Screen } from '../../components/Screen';
import { formatEstimateName } from '../../domain/format';
import { selectEstimate } from '../../store/estimates';
import { EstimateActionsSheet } from '../estimateDetail/EstimateActionsSheet';
import { GenerationRunningNotice } from '../generating/GenerationRunningNotice';
import { SyncBanner } from '../syncStatus/SyncBanner';
import { AdjustmentsCard } from './AdjustmentsCard';
import { DraftGate } from './DraftGate';
import { JobCard } from './JobCard';
import { LineItemSection } from './LineItemSection';
import { ScopeCard } from './ScopeCard';
import { TotalsFooter } from './TotalsFooter';
import { useAdjustments } from './useAdjustments';

/** Edits the draft `route.params.estimateId`. */
export function EditorScreen({ route }) {
  const { estimateId } = route.params;
  return (
    <DraftGate estimateId={estimateId} title="Estimate">
      <Editor estimateId={estimateId} />
    </DraftGate>
  );
}

function Editor({ estimateId }) {
  const navigation = useNavigation();
  const scrollRef = useAnimatedRef();
  const estimate = useSelector(state => selectEstimate(state, estimateId));
  const adjustments = useAdjustments(estimate);
  const { width, fontScale } = useWindowDimensions();
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  return (
    <Screen
      title={formatEstimateName(estimate)}
      action={{
        icon: 'dots-horizontal',
        label: 'More actions',
        onPress: () => setIsMenuVisible(true),
      }}
      scrollRef={scrollRef}
      footer={
        <TotalsFooter
          subtotal={estimate.subtotal}
          adjustments={adjustments}
          onPreview={() =>
            navigation.navigate('ProposalPreview', { estimateId })
          }
        />
      }
    >
      <SyncBanner />
      <GenerationRunningNotice estimateId={estimateId} />
      <JobCard estimateId={estimateId} />
      <ScopeCard estimateId={estimateId} scopeText={estimate.scopeText} />
      <LineItemSection
        // Unmounted rows keep their measured height, which depends on both.
        key={`${width}:${fontScale}`}
        estimateId={estimateId}
        scrollRef={scrollRef}
      />
      <AdjustmentsCard estimate={estimate} adjustments={adjustments} />
      <EstimateActionsSheet
        estimateId={estimateId}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
    </Screen>
  );
}

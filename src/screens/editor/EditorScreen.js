import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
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
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  return (
    <ScreenWithTotals
      estimate={estimate}
      title={formatEstimateName(estimate)}
      action={{
        icon: 'dots-horizontal',
        label: 'More actions',
        onPress: () => setIsMenuVisible(true),
      }}
      scrollRef={scrollRef}
      onPreview={() => navigation.navigate('ProposalPreview', { estimateId })}
    >
      <SyncBanner />
      <GenerationRunningNotice estimateId={estimateId} />
      <JobCard estimateId={estimateId} />
      <ScopeCard estimateId={estimateId} scopeText={estimate.scopeText} />
      <LineItemSection estimateId={estimateId} scrollRef={scrollRef} />
      <EstimateActionsSheet
        estimateId={estimateId}
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
      />
    </ScreenWithTotals>
  );
}

/** Holds the typed discount and tax rate, so that a keystroke in them does not render `children`. */
function ScreenWithTotals({ estimate, onPreview, children, ...screenProps }) {
  const adjustments = useAdjustments(estimate);
  return (
    <Screen
      footer={
        <TotalsFooter
          totals={adjustments.totals}
          disabledReason={adjustments.blockingReason}
          onPreview={onPreview}
        />
      }
      {...screenProps}
    >
      {children}
      <AdjustmentsCard estimate={estimate} adjustments={adjustments} />
    </Screen>
  );
}

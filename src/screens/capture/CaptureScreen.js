import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { EmptyState } from '../../components/EmptyState';
import { IconCircle } from '../../components/IconCircle';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { selectCaptures } from '../../store/captures';
import { spacing } from '../../theme';
import { EstimateActionsSheet } from '../estimateDetail/EstimateActionsSheet';
import { EstimateGate } from '../estimateDetail/EstimateGate';
import { useEstimateRecords } from '../estimateDetail/useEstimateRecords';
import { GenerationOutcomeNotice } from '../generating/GenerationOutcomeNotice';
import { GenerationRunningNotice } from '../generating/GenerationRunningNotice';
import { SyncBanner } from '../syncStatus/SyncBanner';
import { CaptureList } from './cards/CaptureList';
import { CaptureTiles } from './CaptureTiles';
import { GenerateActions } from './GenerateActions';
import { JobHeading } from './JobHeading';
import { FloorTotal } from './measure/FloorTotal';
import { useCaptureSources } from './useCaptureSources';

const DRAFT_TITLE = 'Capture the job';

function DraftIntroduction({ estimateId, captures, sources }) {
  return (
    <>
      <GenerationRunningNotice estimateId={estimateId} />
      <GenerationOutcomeNotice estimateId={estimateId} />
      <CaptureTiles sources={sources} />
      <SyncBanner />
      {captures.length === 0 && (
        <Column gap={spacing.sm} style={styles.hint}>
          <IconCircle icon="creation" tone="assistant" size={56} />
          <Text color="textMuted" align="center">
            Talk, take photos and measure, in any order. The assistant turns it
            into an estimate for you to check.
          </Text>
        </Column>
      )}
    </>
  );
}

function ReadOnlyIntroduction({ hasCaptures }) {
  return hasCaptures ? (
    <Notice
      tone="neutral"
      icon="lock-outline"
      message="This estimate has been sent, so these can’t be changed. Revise it to add or edit."
    />
  ) : (
    <EmptyState
      icon="clipboard-text-outline"
      tone="neutral"
      title="Nothing was captured"
      message="This estimate was written without notes, photos or measurements."
    />
  );
}

function LoadedCaptureScreen({ navigation, estimateId }) {
  const { estimate, client } = useEstimateRecords(estimateId);
  const captures = useSelector(state => selectCaptures(state, estimateId));
  const sources = useCaptureSources(estimateId, captures);
  const [isShowingActions, setIsShowingActions] = useState(false);
  const isDraft = estimate.status === 'draft';
  const hasCaptures = captures.length > 0;
  const editDetails = () => navigation.navigate('JobDetails', { estimateId });

  return (
    <Screen
      title={isDraft ? DRAFT_TITLE : 'Job notes and photos'}
      action={{
        icon: 'dots-horizontal',
        label: 'More actions',
        onPress: () => setIsShowingActions(true),
      }}
      extension={
        <JobHeading
          estimate={estimate}
          client={client}
          onEdit={isDraft && editDetails}
        />
      }
      contentStyle={styles.content}
      footer={
        isDraft && (
          <GenerateActions
            estimateId={estimateId}
            hasCaptures={hasCaptures}
            isImporting={Boolean(sources.importProgress)}
          />
        )
      }
    >
      {isDraft ? (
        <DraftIntroduction
          estimateId={estimateId}
          captures={captures}
          sources={sources}
        />
      ) : (
        <ReadOnlyIntroduction hasCaptures={hasCaptures} />
      )}
      {!isDraft && <SyncBanner />}
      <FloorTotal
        estimateId={estimateId}
        minRoomCount={2}
        style={styles.floorTotal}
      />
      <CaptureList captures={captures} isReadOnly={!isDraft} />
      <EstimateActionsSheet
        estimateId={estimateId}
        isVisible={isShowingActions}
        onClose={() => setIsShowingActions(false)}
      />
    </Screen>
  );
}

/** Route params: `{estimateId}`. Read-only unless the estimate is a draft. */
export function CaptureScreen({ navigation, route }) {
  const { estimateId } = route.params;
  return (
    <EstimateGate estimateId={estimateId} title={DRAFT_TITLE}>
      <LoadedCaptureScreen navigation={navigation} estimateId={estimateId} />
    </EstimateGate>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10 },
  hint: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.gutter,
  },
  floorTotal: { padding: spacing.xs },
});

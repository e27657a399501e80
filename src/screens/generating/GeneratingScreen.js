import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { StepList } from '../../components/StepList';
import { selectCaptures } from '../../store/captures';
import { selectGenerationProgress } from '../../store/generationRequests';
import { selectPriceItems } from '../../store/priceItems';
import { selectIsOnline } from '../../store/syncStatus';
import { EstimateGate } from '../estimateDetail/EstimateGate';
import { replaceEstimateScreens } from '../estimateDetail/estimateNavigation';
import { GenerationFailure } from './GenerationFailure';
import { listGenerationSteps } from './generationSteps';
import { StatusHeading } from './StatusHeading';
import { useStartBlank } from './useStartBlank';

const TITLE = 'New estimate';
const ONLINE_HEADING = {
  icon: 'creation',
  tone: 'assistant',
  title: 'Writing your estimate',
  message: 'You can leave. It will be in Drafts when it’s ready.',
};
const OFFLINE_HEADING = {
  icon: 'cloud-off-outline',
  tone: 'warning',
  title: 'Needs a connection',
  message: 'This picks up by itself when you’re back online.',
};

function GenerationProgress({ estimateId, captures, serverStep }) {
  const isOnline = useSelector(selectIsOnline);
  const priceCount = useSelector(state => selectPriceItems(state).length);
  const startBlankProps = useStartBlank(estimateId);
  const steps = listGenerationSteps({
    captures,
    serverStep,
    priceCount,
    isPaused: !isOnline,
  });
  return (
    <Screen title={TITLE}>
      <StatusHeading {...(isOnline ? ONLINE_HEADING : OFFLINE_HEADING)} />
      <Card>
        <StepList label="Progress" steps={steps} />
      </Card>
      <SkeletonRows label="Line items are on their way" />
      <Button
        variant="text"
        title={`Stop and ${startBlankProps.title.toLowerCase()}`}
        onPress={startBlankProps.onPress}
      />
    </Screen>
  );
}

/** Route params: `{estimateId}`. Follows the estimate's generation, and opens the editor on success. */
export function GeneratingScreen({ navigation, route }) {
  const { estimateId } = route.params;
  const isFocused = useIsFocused();
  const captures = useSelector(state => selectCaptures(state, estimateId));
  const { status, step, errorCode } = useSelector(
    state => selectGenerationProgress(state, estimateId),
    shallowEqual,
  );

  // The status is `idle` after a teammate cancels the generation.
  const isOver = status === 'succeeded' || status === 'idle';
  useEffect(() => {
    if (isOver && isFocused) {
      replaceEstimateScreens(navigation, estimateId, 'Editor');
    }
  }, [isOver, isFocused, navigation, estimateId]);

  return (
    <EstimateGate estimateId={estimateId} title={TITLE}>
      {status === 'failed' ? (
        <GenerationFailure
          title={TITLE}
          estimateId={estimateId}
          captures={captures}
          errorCode={errorCode}
        />
      ) : (
        <GenerationProgress
          estimateId={estimateId}
          captures={captures}
          serverStep={status === 'succeeded' ? 'checking' : step}
        />
      )}
    </EstimateGate>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ActionMenuSheet } from '../../components/ActionMenuSheet';
import { Button } from '../../components/Button';
import { formatCount } from '../../domain/format';
import {
  requestGeneration,
  selectGenerationProgress,
} from '../../store/generationRequests';
import { selectLineItemIds } from '../../store/lineItems';
import { selectAccount } from '../../store/session';
import { useOfflineReason } from '../../store/useOfflineReason';
import { useStartBlank } from '../generating/useStartBlank';

function getDisabledReason({ isAssistantEnabled, offlineReason, hasCaptures }) {
  if (!isAssistantEnabled) {
    return 'The assistant isn’t set up on this server';
  }
  if (offlineReason) {
    return offlineReason;
  }
  return hasCaptures ? null : 'Add a note, photo or measurement first';
}

/** The Capture screen's ways to the estimate: generating it, or writing it by hand. */
export function GenerateActions({ estimate, hasCaptures }) {
  const estimateId = estimate.id;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const offlineReason = useOfflineReason();
  const isAssistantEnabled = useSelector(
    state => selectAccount(state).assistantEnabled,
  );
  const itemCount = useSelector(
    state => selectLineItemIds(state, estimateId).length,
  );
  const isGenerating = useSelector(
    state => selectGenerationProgress(state, estimateId).status === 'running',
  );
  const startBlankProps = useStartBlank(estimateId);
  const [isChoosingMergeMode, setIsChoosingMergeMode] = useState(false);

  function openProgress() {
    navigation.navigate('Generating', { estimateId });
  }

  function generateEstimate(mergeMode) {
    dispatch(requestGeneration({ estimateId, mergeMode }));
    openProgress();
  }

  function chooseMergeMode() {
    if (itemCount > 0 || estimate.scopeText) {
      setIsChoosingMergeMode(true);
    } else {
      generateEstimate('replace');
    }
  }

  if (isGenerating) {
    return (
      <Button
        title="Writing your estimate…"
        variant="tinted"
        icon="creation"
        accessibilityHint="Shows the progress"
        onPress={openProgress}
      />
    );
  }
  return (
    <>
      <Button
        title="Generate estimate"
        icon="creation"
        disabledReason={getDisabledReason({
          isAssistantEnabled,
          offlineReason,
          hasCaptures,
        })}
        onPress={chooseMergeMode}
      />
      <Button variant="text" {...startBlankProps} />
      <ActionMenuSheet
        isVisible={isChoosingMergeMode}
        title="Replace or add?"
        message={`This estimate already has ${itemCount > 0 ? formatCount(itemCount, 'line item') : 'a scope of work'}.`}
        actions={[
          {
            label: 'Add',
            icon: 'playlist-plus',
            description: 'Keep what’s there, and put the new work after it',
            onPress: () => generateEstimate('append'),
          },
          {
            label: 'Replace',
            icon: 'swap-horizontal',
            description: 'Write the scope and every line item again',
            isDestructive: true,
            onPress: () => generateEstimate('replace'),
          },
        ]}
        onClose={() => setIsChoosingMergeMode(false)}
      />
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ActionMenuSheet } from '../../components/ActionMenuSheet';
import { Button } from '../../components/Button';
import {
  requestGeneration,
  selectHasDraftContent,
} from '../../store/generationRequests';
import { useOfflineReason } from '../../store/useOfflineReason';

/**
 * Starts a generation and shows its progress. If the draft has a scope or line items, it first
 * asks whether to keep them. Other props go to the Button.
 *
 * @param {{estimateId: string, disabledReason?: string | null}} props
 */
export function GenerateButton({ estimateId, disabledReason, ...buttonProps }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const offlineReason = useOfflineReason();
  const hasContent = useSelector(state =>
    selectHasDraftContent(state, estimateId),
  );
  const [isChoosingMergeMode, setIsChoosingMergeMode] = useState(false);

  function generateEstimate(mergeMode) {
    dispatch(requestGeneration({ estimateId, mergeMode }));
    navigation.navigate('Generating', { estimateId });
  }

  return (
    <>
      <Button
        disabledReason={offlineReason ?? disabledReason}
        onPress={() =>
          hasContent
            ? setIsChoosingMergeMode(true)
            : generateEstimate('replace')
        }
        {...buttonProps}
      />
      <ActionMenuSheet
        isVisible={isChoosingMergeMode}
        title="Replace or add?"
        message="This estimate already has work in it."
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

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Notice } from '../../components/Notice';
import {
  selectGenerationProgress,
  selectHasGenerationRequest,
} from '../../store/generationRequests';
import { replaceEstimateScreens } from '../estimateDetail/estimateNavigation';

/** Reports how a generation ended to a user who left the Generating screen. */
export function GenerationOutcomeNotice({ estimateId }) {
  const navigation = useNavigation();
  const status = useSelector(
    state => selectGenerationProgress(state, estimateId).status,
  );
  const isRequestedHere = useSelector(state =>
    selectHasGenerationRequest(state, estimateId),
  );
  const [hasSeenRunning, setHasSeenRunning] = useState(false);
  if (status === 'running' && !hasSeenRunning) {
    setHasSeenRunning(true);
  }

  if (status === 'failed' && isRequestedHere) {
    return (
      <Notice
        tone="warning"
        title="The estimate wasn’t written."
        message="See why."
        onPress={() => navigation.navigate('Generating', { estimateId })}
      />
    );
  }
  if (status === 'succeeded' && hasSeenRunning) {
    return (
      <Notice
        tone="assistant"
        title="Your estimate is ready."
        message="Open it to check it."
        onPress={() => replaceEstimateScreens(navigation, estimateId, 'Editor')}
      />
    );
  }
  return null;
}

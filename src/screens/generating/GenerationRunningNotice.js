import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Notice } from '../../components/Notice';
import { selectGenerationProgress } from '../../store/generationRequests';

/** Warns, on a screen that edits the draft, that an edit fails its running generation. */
export function GenerationRunningNotice({ estimateId }) {
  const navigation = useNavigation();
  const isRunning = useSelector(
    state => selectGenerationProgress(state, estimateId).status === 'running',
  );
  return (
    isRunning && (
      <Notice
        tone="assistant"
        title="The assistant is at work."
        message="If you change anything now, you’ll need to generate again."
        onPress={() => navigation.navigate('Generating', { estimateId })}
      />
    )
  );
}

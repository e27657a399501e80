import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button';
import { selectGenerationProgress } from '../../store/generationRequests';
import { selectAccount } from '../../store/session';
import { GenerateButton } from '../generating/GenerateButton';
import { useStartBlank } from '../generating/useStartBlank';

function getDisabledReason({ isAssistantEnabled, hasCaptures, isImporting }) {
  if (!isAssistantEnabled) {
    return 'The assistant isn’t set up on this server';
  }
  // A capture that arrives during a generation is an edit, which fails the generation.
  if (isImporting) {
    return 'Still adding your pictures';
  }
  return hasCaptures ? null : 'Add a note, photo or measurement first';
}

/** The Capture screen's ways to the estimate: generating it, or writing it by hand. */
export function GenerateActions({ estimateId, hasCaptures, isImporting }) {
  const navigation = useNavigation();
  const isAssistantEnabled = useSelector(
    state => selectAccount(state).assistantEnabled,
  );
  const isGenerating = useSelector(
    state => selectGenerationProgress(state, estimateId).status === 'running',
  );
  const startBlankProps = useStartBlank(estimateId);

  if (isGenerating) {
    return (
      <Button
        title="Writing your estimate…"
        variant="tinted"
        icon="creation"
        accessibilityHint="Shows the progress"
        onPress={() => navigation.navigate('Generating', { estimateId })}
      />
    );
  }
  return (
    <>
      <GenerateButton
        estimateId={estimateId}
        title="Generate estimate"
        icon="creation"
        disabledReason={getDisabledReason({
          isAssistantEnabled,
          hasCaptures,
          isImporting,
        })}
      />
      <Button variant="text" {...startBlankProps} />
    </>
  );
}

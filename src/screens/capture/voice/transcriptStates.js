/**
 * @param {object} capture A voice note.
 * @returns {'ready' | 'uploading' | 'pending' | 'failed' | 'unavailable' | 'silent'}
 */
export function getTranscriptState({
  transcript,
  transcriptStatus,
  uploadState,
}) {
  if (transcript) {
    return 'ready';
  }
  if (transcriptStatus === 'done') {
    return 'silent';
  }
  if (transcriptStatus === 'failed' || transcriptStatus === 'unavailable') {
    return transcriptStatus;
  }
  return uploadState === 'done' ? 'pending' : 'uploading';
}

/** The user's message for each state without a transcript. */
export const TRANSCRIPT_MESSAGES = {
  uploading: 'The transcript comes once this note uploads.',
  pending: 'Transcribing…',
  failed: 'Couldn’t transcribe this note.',
  unavailable:
    'Transcription isn’t set up on this server. You can type what you said.',
  silent: 'No words were heard. You can type what you said.',
};

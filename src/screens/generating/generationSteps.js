// Describes a generation as the steps of a StepList.
import {
  filterCapturesByKind,
  nameCapture,
  summarizeCaptures,
} from '../../domain/captures';
import { formatDuration } from '../../domain/durations';
import { formatCount } from '../../domain/format';
import { getTranscriptState } from '../capture/voice/transcriptStates';

const STEP_KEYS = ['uploading', 'transcribing', 'drafting', 'checking'];
const MARKERS = {
  done: { icon: 'check', tone: 'success' },
  current: { isInProgress: true, tone: 'assistant' },
  paused: { icon: 'pause', tone: 'warning' },
};

export function findUnuploadedCapture(captures) {
  return ['failed', 'uploading', 'local']
    .map(uploadState =>
      captures.find(capture => capture.uploadState === uploadState),
    )
    .find(Boolean);
}

export function findUntranscribedCapture(captures) {
  return filterCapturesByKind(captures, 'voice').find(
    capture => !['ready', 'silent'].includes(getTranscriptState(capture)),
  );
}

/** `serverStep` is null until the server's job has started. */
function getCurrentKey(captures, serverStep) {
  if (!serverStep && findUnuploadedCapture(captures)) {
    return 'uploading';
  }
  if (serverStep === 'drafting' || serverStep === 'checking') {
    return serverStep;
  }
  return findUntranscribedCapture(captures) ? 'transcribing' : 'drafting';
}

function describeUpload(captures, isDone) {
  return isDone
    ? { title: 'Captures uploaded', subtitle: summarizeCaptures(captures) }
    : {
        title: 'Uploading captures',
        subtitle: `Waiting for ${nameCapture(findUnuploadedCapture(captures), captures)}`,
      };
}

function describeTranscription(captures, isDone) {
  const voiceNotes = filterCapturesByKind(captures, 'voice');
  if (voiceNotes.length === 0) {
    return null;
  }
  const pendingNote = findUntranscribedCapture(captures);
  const plural = voiceNotes.length > 1 ? 's' : '';
  const durationSec = voiceNotes.reduce(
    (sum, note) => sum + note.durationSec,
    0,
  );
  return {
    title: isDone
      ? `Voice note${plural} transcribed`
      : `Transcribing voice note${plural}`,
    subtitle:
      pendingNote && !isDone
        ? `Waiting for ${nameCapture(pendingNote, captures)}`
        : formatDuration(durationSec),
  };
}

function describeDrafting(priceCount, isDone) {
  return {
    title: isDone
      ? 'Scope and line items drafted'
      : 'Drafting scope and line items',
    subtitle:
      priceCount > 0
        ? `Using your ${formatCount(priceCount, 'saved price')}`
        : 'No saved prices yet, so you’ll check each one',
  };
}

/**
 * @param {object} input
 * @param {object[]} input.captures
 * @param {'transcribing' | 'drafting' | 'checking' | null} input.serverStep
 * @param {number} input.priceCount
 * @param {boolean} input.isPaused
 * @returns {import('../../components/StepList').Step[]}
 */
export function listGenerationSteps({
  captures,
  serverStep,
  priceCount,
  isPaused,
}) {
  const currentIndex = STEP_KEYS.indexOf(getCurrentKey(captures, serverStep));
  const descriptions = [
    describeUpload(captures, currentIndex > 0),
    describeTranscription(captures, currentIndex > 1),
    describeDrafting(priceCount, currentIndex > 2),
    {
      title: 'Checking quantities and prices',
      subtitle: 'Against your measurements and price list',
    },
  ];

  function getMarker(index) {
    if (index === currentIndex) {
      return isPaused ? MARKERS.paused : MARKERS.current;
    }
    return index < currentIndex ? MARKERS.done : {};
  }

  return descriptions.flatMap((description, index) =>
    description
      ? [{ key: STEP_KEYS[index], ...description, ...getMarker(index) }]
      : [],
  );
}

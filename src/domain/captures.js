import { formatCount } from './format';

const MAX_CAPTURE_COUNT = 200;
export const MAX_PHOTO_COUNT = 30;

/** What the user calls each kind of capture, in the order that summaries list them. */
export const CAPTURE_NOUNS = {
  voice: 'voice note',
  text: 'note',
  photo: 'photo',
  document: 'document page',
  room: 'room',
  measure: 'measurement',
};

/** Whether the content of `capture` is an image or audio file. */
export function isFileCapture({ kind }) {
  return kind === 'photo' || kind === 'document' || kind === 'voice';
}

/** @param {object[]} captures @param {string} kind @returns {object[]} */
export function filterCapturesByKind(captures, kind) {
  return captures.filter(capture => capture.kind === kind);
}

/**
 * @param {object[]} captures An estimate's captures.
 * @param {string} kind
 * @returns {{remainingCount: number, limitMessage: string}} How many more captures of `kind`
 *   the estimate can hold, and the user's message for the limit that applies first.
 */
export function getCaptureAllowance(captures, kind) {
  const remainingCount = Math.max(0, MAX_CAPTURE_COUNT - captures.length);
  const remainingPhotoCount = Math.max(
    0,
    MAX_PHOTO_COUNT - filterCapturesByKind(captures, 'photo').length,
  );
  if (kind === 'photo' && remainingPhotoCount <= remainingCount) {
    return {
      remainingCount: remainingPhotoCount,
      limitMessage: `An estimate holds ${MAX_PHOTO_COUNT} photos. Remove one to add another.`,
    };
  }
  return {
    remainingCount,
    limitMessage: `An estimate holds ${MAX_CAPTURE_COUNT} captures. Remove one to add another.`,
  };
}

/** Gives, for example, `1 voice note, 1 room, 2 measurements`. */
export function summarizeCaptures(captures) {
  return Object.entries(CAPTURE_NOUNS)
    .map(([kind, noun]) => [filterCapturesByKind(captures, kind).length, noun])
    .filter(([count]) => count > 0)
    .map(([count, noun]) => formatCount(count, noun))
    .join(', ');
}

/** Names `capture` among the `captures` of its kind: `the photo`, or `photo 2 of 5`. */
export function nameCapture(capture, captures) {
  const siblings = filterCapturesByKind(captures, capture.kind);
  const noun = CAPTURE_NOUNS[capture.kind];
  return siblings.length === 1
    ? `the ${noun}`
    : `${noun} ${siblings.indexOf(capture) + 1} of ${siblings.length}`;
}

import { nameCapture } from '../../domain/captures';
import { describeError } from '../../store/errors';
import {
  findUntranscribedCapture,
  findUnuploadedCapture,
} from './generationSteps';

/**
 * @param {string} errorCode
 * @param {object[]} captures
 * @returns {{message: string, blockingCapture?: object}} The user's message, and the capture
 *   that caused the failure, if one did.
 */
export function describeFailure(errorCode, captures) {
  const untranscribedCapture = findUntranscribedCapture(captures);
  if (errorCode === 'transcription_failed' && untranscribedCapture) {
    return {
      blockingCapture: untranscribedCapture,
      message: `There’s no transcript for ${nameCapture(untranscribedCapture, captures)}. Retry, or open it to type what you said.`,
    };
  }
  const unuploadedCapture = findUnuploadedCapture(captures);
  if (
    ['upload_pending', 'changes_not_synced'].includes(errorCode) &&
    unuploadedCapture
  ) {
    return {
      blockingCapture: unuploadedCapture,
      message: `We couldn’t upload ${nameCapture(unuploadedCapture, captures)}. Retry, or open it to remove it.`,
    };
  }
  return { message: describeError({ code: errorCode }) };
}

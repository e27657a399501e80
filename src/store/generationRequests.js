// Carries a tap on Generate through uploads, lost connections and restarts, outside any screen.
import {
  retryCaptureUpload,
  retryTranscription,
  selectCaptures,
} from './captures';
import { selectEstimate } from './estimates';
import {
  cancelGeneration,
  generateEstimate,
  selectGeneration,
  selectLatestGeneration,
} from './generations';
import { createId } from './ids';
import { selectLineItems } from './lineItems';
import { generationRequestsChanged } from './slices/generationRequests';
import { selectIsOnline } from './syncStatus';
import { loadEstimate } from './useEstimateDetails';
import { readFormDraft, saveFormDraft } from './useFormDraft';

/**
 * @typedef {object} GenerationRequest
 * @property {string} generationId
 * @property {'replace' | 'append'} [mergeMode]
 * @property {string} [draftContent] The scope and line items that the user saw.
 * @property {string} [errorCode] Why the last attempt failed.
 * @property {boolean} [isAbandoned] The server has yet to be told to cancel it.
 */

const STORAGE_KEY = 'generationRequests';
// After these the server may or may not have the job, so the next attempt keeps its id.
const TRANSIENT_ERROR_CODES = [
  'offline',
  'network_error',
  'timeout',
  'upload_pending',
  'service_unavailable',
  'internal_error',
];
const PROGRESS_STATUSES = {
  queued: 'running',
  running: 'running',
  succeeded: 'succeeded',
  failed: 'failed',
  canceled: 'idle',
};

const isTransient = errorCode => TRANSIENT_ERROR_CODES.includes(errorCode);
const selectRequest = (state, estimateId) =>
  state.generationRequests[estimateId];

export const selectHasGenerationRequest = (state, estimateId) =>
  Boolean(selectRequest(state, estimateId));

function selectCurrentGeneration(state, estimateId) {
  const request = selectRequest(state, estimateId);
  return request
    ? selectGeneration(state, request.generationId)
    : selectLatestGeneration(state, estimateId);
}

/** Whether the draft has a scope or line items, which a generation could replace. */
export const selectHasDraftContent = (state, estimateId) =>
  selectLineItems(state, estimateId).length > 0 ||
  Boolean(selectEstimate(state, estimateId)?.scopeText);

function selectDraftContent(state, estimateId) {
  const items = selectLineItems(state, estimateId).map(
    ({ description, qty, unit, unitPrice }) => [
      description,
      qty,
      unit,
      unitPrice,
    ],
  );
  return JSON.stringify([selectEstimate(state, estimateId)?.scopeText, items]);
}

/**
 * This phone's request if there is one, and otherwise the server's latest generation.
 * Requires `useEstimateDetails`, and returns a new object each time.
 *
 * @returns {{status: 'idle' | 'running' | 'succeeded' | 'failed', step?: string | null, errorCode?: string | null}}
 */
export function selectGenerationProgress(state, estimateId) {
  const request = selectRequest(state, estimateId);
  const generation = selectCurrentGeneration(state, estimateId);
  if (request?.isAbandoned || (!request && !generation)) {
    return { status: 'idle' };
  }
  if (generation) {
    const { status, step, errorCode } = generation;
    return { status: PROGRESS_STATUSES[status], step, errorCode };
  }
  const { errorCode } = request;
  const isWaitingForConnection =
    isTransient(errorCode) && !selectIsOnline(state);
  return errorCode && !isWaitingForConnection
    ? { status: 'failed', errorCode }
    : { status: 'running' };
}

/** An undefined `request` removes the estimate's request. */
const saveRequest = (estimateId, request) => (dispatch, getState) => {
  const requests = { ...getState().generationRequests, [estimateId]: request };
  dispatch(generationRequestsChanged(requests));
  dispatch(saveFormDraft(STORAGE_KEY, requests));
};

/** A capture that fails again is reported by the generation that follows. */
const retryFailedCaptures = estimateId => (dispatch, getState) =>
  Promise.allSettled(
    selectCaptures(getState(), estimateId).map(
      ({ id, uploadState, transcriptStatus }) => {
        if (uploadState === 'failed') {
          return dispatch(retryCaptureUpload(id));
        }
        return (
          transcriptStatus === 'failed' && dispatch(retryTranscription(id))
        );
      },
    ),
  );

/** Never rejects. Saving another request for the estimate makes this attempt stop. */
const sendRequest = (estimateId, fields) => async (dispatch, getState) => {
  const request = { ...fields, errorCode: undefined };
  const { generationId, mergeMode, draftContent } = request;
  dispatch(saveRequest(estimateId, request));
  const isCurrent = () => selectRequest(getState(), estimateId) === request;
  const settleRequest = nextRequest =>
    isCurrent() && dispatch(saveRequest(estimateId, nextRequest));
  // The server only notices edits made after it has the job.
  const isDraftEdited = () =>
    !selectGeneration(getState(), generationId) &&
    selectDraftContent(getState(), estimateId) !== draftContent;

  try {
    await dispatch(loadEstimate(estimateId));
    await dispatch(retryFailedCaptures(estimateId));
    const isCanceled = () => !isCurrent() || isDraftEdited();
    const result = await dispatch(
      generateEstimate({ estimateId, generationId, mergeMode, isCanceled }),
    );
    if (!result) {
      settleRequest({ ...request, errorCode: 'draft_changed' });
    } else if (selectGeneration(getState(), generationId)) {
      settleRequest(undefined);
    }
  } catch ({ code = 'unknown' }) {
    const isObsolete = [
      'generation_in_progress',
      'generation_canceled',
      'not_found',
    ].includes(code);
    settleRequest(isObsolete ? undefined : { ...request, errorCode: code });
  }
};

/** Never rejects. The request stays abandoned until the server answers. */
const sendCancellation =
  (estimateId, generationId) => async (dispatch, getState) => {
    const request = { generationId, isAbandoned: true };
    dispatch(saveRequest(estimateId, request));
    const errorCode = await dispatch(cancelGeneration(generationId)).then(
      () => null,
      error => error.code,
    );
    if (
      !isTransient(errorCode) &&
      selectRequest(getState(), estimateId) === request
    ) {
      dispatch(saveRequest(estimateId, undefined));
    }
  };

/**
 * Starts a generation, which `selectGenerationProgress` reports from the moment of the dispatch.
 *
 * @param {{estimateId: string, mergeMode: 'replace' | 'append'}} input
 */
export const requestGeneration =
  ({ estimateId, mergeMode }) =>
  (dispatch, getState) => {
    const state = getState();
    const previousRequest = selectRequest(state, estimateId);
    const isUnconfirmed =
      isTransient(previousRequest?.errorCode) &&
      !selectCurrentGeneration(state, estimateId);
    return dispatch(
      sendRequest(estimateId, {
        generationId: isUnconfirmed ? previousRequest.generationId : createId(),
        mergeMode,
        draftContent: selectDraftContent(state, estimateId),
      }),
    );
  };

/** Forgets the estimate's request, and cancels its job now or once the server is reachable. */
export const abandonGeneration = estimateId => (dispatch, getState) => {
  const state = getState();
  const request = selectRequest(state, estimateId);
  const generation = selectCurrentGeneration(state, estimateId);
  const mayBeRunning = generation ? !generation.finishedAt : Boolean(request);
  if (mayBeRunning) {
    dispatch(
      sendCancellation(estimateId, generation?.id ?? request.generationId),
    );
  } else if (request) {
    dispatch(saveRequest(estimateId, undefined));
  }
};

/** Restores the saved requests, and sends again those that a restart or a lost connection cut off. */
export const resumeGenerations = () => (dispatch, getState) => {
  const activeRequests = getState().generationRequests;
  const requests = {
    ...dispatch(readFormDraft(STORAGE_KEY)),
    ...activeRequests,
  };
  dispatch(generationRequestsChanged(requests));
  for (const [estimateId, request] of Object.entries(requests)) {
    const isCutOff = request?.errorCode
      ? isTransient(request.errorCode)
      : request && !activeRequests[estimateId];
    if (request?.isAbandoned) {
      dispatch(sendCancellation(estimateId, request.generationId));
    } else if (isCutOff) {
      dispatch(sendRequest(estimateId, request));
    }
  }
};

import { isRejection } from '../api/CodedError';
import { isPushable } from './changes';
import { applyPushResult } from './pushResults';

const MAX_BATCH_COUNT = 500;
// A character is at most 3 bytes of UTF-8, so a batch stays under the 2 MB body limit.
const MAX_BATCH_LENGTH = 600_000;

function toWireChange(change) {
  const { changeId, entity, id, operation, fields, baseFields } = change;
  return {
    changeId,
    entity,
    id,
    operation,
    fields,
    baseFields: operation === 'create' ? {} : baseFields,
    baseCursor: change.baseCursor,
    baseChangeIds: change.baseChangeIds,
  };
}

function selectBatch(changes, maxCount) {
  let length = 0;
  return changes.slice(0, maxCount).filter((change, index) => {
    length += JSON.stringify(toWireChange(change)).length;
    return index === 0 || length <= MAX_BATCH_LENGTH;
  });
}

/** Commits the `sent` state before the request, so that it also holds after a crash. */
async function startBatch(replica, maxCount, isDue) {
  let batch, hasMore;
  await replica.commit(({ changes }) => {
    const pushableChanges = changes.filter(isDue);
    batch = selectBatch(pushableChanges, maxCount);
    hasMore = batch.length < pushableChanges.length;
    const queuedChanges = new Set(batch.filter(c => c.state === 'queued'));
    return {
      changes: changes.map(change =>
        queuedChanges.has(change) ? { ...change, state: 'sent' } : change,
      ),
    };
  });
  return { batch, hasMore };
}

function saveResult(replica, pushResult) {
  return replica.commit(({ changes }) =>
    applyPushResult({ changes, overwrites: replica.overwrites }, pushResult),
  );
}

async function sendBatch(replica, api, batch) {
  const pushResult = await api.pushChanges({
    businessId: replica.businessId,
    changes: batch.map(toWireChange),
  });
  await saveResult(replica, pushResult);
}

/**
 * Sends the waiting changes in order. Rejects, leaving them queued, on a failure that may pass.
 *
 * @param {import('./Replica').Replica} replica
 * @param {import('../api/createApi').Api} api
 */
export async function pushChanges(replica, api) {
  // A change whose own result is a 5xx waits for the next run, without holding up the rest.
  const answeredIds = new Set();
  const isDue = change =>
    isPushable(change) && !answeredIds.has(change.changeId);
  let maxCount = MAX_BATCH_COUNT;
  while (replica.view.changes.some(isDue)) {
    const { batch, hasMore } = await startBatch(replica, maxCount, isDue);
    if (batch.length === 0) {
      return;
    }
    try {
      await replica.trackRequest(batch, () => sendBatch(replica, api, batch));
      batch.forEach(({ changeId }) => answeredIds.add(changeId));
      if (!hasMore) {
        return;
      }
    } catch (error) {
      if (!isRejection(error)) {
        throw error;
      }
      // The whole request was refused: halve the batch until the cause stands alone.
      maxCount = Math.ceil(batch.length / 2);
      if (batch.length === 1) {
        const { changeId } = batch[0];
        const { statusCode } = error;
        await saveResult(replica, {
          results: [{ changeId, statusCode, error, overwrittenFields: [] }],
          cursor: replica.checkpoint.cursor,
        });
        maxCount = MAX_BATCH_COUNT;
      }
    }
  }
}

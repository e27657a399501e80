import { CodedError } from '../api/CodedError';
import {
  changesTable,
  compareLists,
  overwritesTable,
} from '../database/orderedTables';
import { buildPropertyWrite, readProperty } from '../database/properties';
import {
  buildDeletionMarks,
  buildRecordWrites,
  readEstimateRecords,
  readRecordPage,
  readRecords,
} from '../database/records';
import { isUpload } from './changes';
import { createMutex } from './createMutex';
import { applyEdits } from './edits';
import { LIST_ENTITIES, STARTUP_ENTITIES } from './entities';
import { RecordCache } from './RecordCache';
import { createReport } from './report';
import { addDeletionBases, isDeletionWithoutBase } from './staleDeletions';
import { View } from './View';

const LIST_PAGE_SIZE = 250;
const NO_LIMIT = -1;

/**
 * What one transaction writes. An omitted part stays as it is.
 *
 * @typedef {object} Commit
 * @property {import('./changes').Change[]} [changes] The whole queue.
 * @property {import('./pushResults').Overwrite[]} [overwrites] All of them.
 * @property {import('../database/records').StoredRecord[]} [storedRecords]
 * @property {{entity: string, id: string}[]} [deletions]
 * @property {{cursor: number, isFirstSyncDone: boolean}} [checkpoint]
 * @property {object[]} [statements] Further SQL, run first.
 */

/**
 * The phone's copy of one business. Writes run one at a time, and reach memory and `onReport` only
 * after SQLite has committed them, so nothing is shown as saved before it is.
 */
export class Replica {
  cache = new RecordCache();
  activeChangeIds = new Set();
  runExclusive = createMutex();
  isClosed = false;

  /**
   * @param {object} options
   * @param {import('../device/types').Database} options.database
   * @param {import('../device/types').Files} options.files
   * @param {string} options.businessId
   * @param {(report: import('./report').Report) => void} options.onReport
   */
  constructor({ database, files, businessId, onReport }) {
    Object.assign(this, { database, files, businessId, onReport });
  }

  /** Loads the business, the queue and the records that the queue refers to. */
  async open() {
    const { database, businessId, cache, activeChangeIds } = this;
    const [checkpoint, changes, overwrites] = await Promise.all([
      readProperty(database, 'checkpoint'),
      changesTable.read(database),
      overwritesTable.read(database),
    ]);
    this.checkpoint = checkpoint ?? { cursor: 0, isFirstSyncDone: false };
    this.overwrites = overwrites;
    this.view = new View({ businessId, cache, changes, activeChangeIds });

    const references = [...changes, ...overwrites];
    const listIds = entity =>
      references.filter(item => item.entity === entity).map(item => item.id);
    const results = await Promise.all([
      ...STARTUP_ENTITIES.map(entity =>
        readRecordPage(database, entity, '', NO_LIMIT),
      ),
      readRecords(database, 'client', listIds('client')),
      readRecords(database, 'priceItem', listIds('priceItem')),
    ]);
    const estimateKeys = await this.readEstimates(
      references.map(({ estimateId }) => estimateId),
    );
    this.report([...cache.put(results.flat()), ...estimateKeys, ...changes]);
    if (changes.some(isDeletionWithoutBase)) {
      await this.commit(() => ({ changes }));
    }
  }

  /** Resolves once the writes that were already requested have finished. */
  close() {
    return this.runExclusive(async () => {
      this.isClosed = true;
    });
  }

  /** Loads every list a page at a time, leaving the screens responsive between pages. */
  async loadLists() {
    for (const entity of LIST_ENTITIES) {
      let afterId = '';
      while (afterId !== null) {
        afterId = await this.loadListPage(entity, afterId);
      }
    }
  }

  async loadListPage(entity, afterId) {
    const page = await this.runTask(async () => {
      const storedRecords = await readRecordPage(
        this.database,
        entity,
        afterId,
        LIST_PAGE_SIZE,
      );
      this.report(this.cache.put(storedRecords));
      return storedRecords;
    });
    if (page.length < LIST_PAGE_SIZE) {
      return null;
    }
    await new Promise(resolve => setTimeout(resolve, 0));
    return page.at(-1).record.id;
  }

  /** Loads an estimate with its client and all of its children. */
  loadEstimate(estimateId) {
    return this.runTask(async () =>
      this.report(await this.readEstimates([estimateId])),
    );
  }

  /**
   * Queues edits in one transaction.
   *
   * @param {(view: View) => import('./edits').Edit[]} buildEdits Sees every earlier write.
   * @param {string} [estimateId] An estimate to load before calling `buildEdits`.
   */
  edit(buildEdits, estimateId) {
    return this.commit(
      view => ({ changes: applyEdits(view, buildEdits(view)) }),
      estimateId,
    );
  }

  /**
   * @param {(view: View) => Commit | Promise<Commit>} buildCommit
   * @param {string} [estimateId] An estimate to load before calling `buildCommit`.
   */
  commit(buildCommit, estimateId) {
    return this.runTask(async () => {
      const loadedKeys = await this.readEstimates([estimateId]);
      if (loadedKeys.length > 0) {
        this.report(loadedKeys);
      }
      await this.write(await buildCommit(this.view));
    });
  }

  /** Shows `changes` as uploading for the duration of `sendRequest`. */
  async trackRequest(changes, sendRequest) {
    changes.forEach(({ changeId }) => this.activeChangeIds.add(changeId));
    this.report(changes);
    try {
      return await sendRequest();
    } finally {
      changes.forEach(({ changeId }) => this.activeChangeIds.delete(changeId));
      this.report(changes);
    }
  }

  runTask(task) {
    return this.runExclusive(() => {
      if (this.isClosed) {
        throw new CodedError('unauthorized', 'the replica is closed');
      }
      return task();
    });
  }

  async readEstimates(estimateIds) {
    const { cache, database } = this;
    const newIds = [...new Set(estimateIds)].filter(
      id => id && !cache.loadedEstimateIds.has(id),
    );
    const storedRecords = await readEstimateRecords(database, newIds);
    const clientIds = [
      ...storedRecords.map(({ record }) => record),
      ...newIds.flatMap(id => this.view.getChanges(id).map(c => c.fields)),
    ]
      .map(({ clientId }) => clientId)
      .filter(Boolean);
    const clients = await readRecords(database, 'client', clientIds);
    newIds.forEach(id => cache.loadedEstimateIds.add(id));
    return [
      ...cache.put([...storedRecords, ...clients]),
      ...newIds.map(id => ({ entity: 'estimate', id })),
    ];
  }

  /** @param {Commit} commit */
  async write({
    changes: nextChanges = this.view.changes,
    overwrites = this.overwrites,
    storedRecords = [],
    deletions = [],
    checkpoint,
    statements = [],
  }) {
    const changes = addDeletionBases(nextChanges, this.checkpoint.cursor);
    const queueDifference = compareLists(this.view.changes, changes);
    // The totals of a changed estimate are computed from all of its line items.
    const loadedKeys = await this.readEstimates(
      queueDifference.added.map(({ estimateId }) => estimateId),
    );
    const batch = [
      ...statements,
      ...changesTable.buildWrites(queueDifference),
      ...overwritesTable.buildWrites(compareLists(this.overwrites, overwrites)),
      ...buildRecordWrites(storedRecords),
      ...buildDeletionMarks(deletions),
      ...(checkpoint ? [buildPropertyWrite('checkpoint', checkpoint)] : []),
    ];
    if (batch.length === 0) {
      return;
    }
    await this.database.executeBatch(batch).catch(cause => {
      this.report(loadedKeys);
      throw new CodedError('storage_failed', 'SQLite commit failed', { cause });
    });

    this.view = this.view.withChanges(changes);
    this.overwrites = overwrites;
    this.checkpoint = checkpoint ?? this.checkpoint;
    const pulledKeys = [
      ...this.cache.put(storedRecords),
      ...this.cache.markDeleted(deletions),
    ];
    this.report([
      ...loadedKeys,
      ...pulledKeys,
      ...queueDifference.removed,
      ...queueDifference.added,
      // A pull can lock or delete the estimate of a change that stays queued.
      ...(pulledKeys.length > 0 ? changes : []),
    ]);
    await this.removeAbandonedFiles(queueDifference.removed);
  }

  async removeAbandonedFiles(removedChanges) {
    const isQueued = path =>
      this.view.changes.some(({ fields }) => fields.path === path);
    const removals = removedChanges
      .filter(change => isUpload(change) && change.state !== 'applied')
      .filter(({ fields }) => !isQueued(fields.path))
      .map(({ fields }) => this.files.remove(fields.path));
    // The commit stands even if a file is left behind.
    await Promise.allSettled(removals);
  }

  report(keys) {
    if (!this.isClosed) {
      this.onReport(createReport(this.view, this.overwrites, keys));
    }
  }
}

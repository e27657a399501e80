import { calculateRoomAreas } from '../domain/rooms';
import {
  applyDiscountAndTax,
  calculateLineTotal,
  calculateTotals,
} from '../domain/totals';
import { isFailed, isUpload, isWaiting, requiresDraft } from './changes';
import { RECORD_DEFAULTS } from './entities';

function groupChanges(changes, key) {
  const groups = new Map();
  changes.forEach(change => {
    if (!groups.has(change[key])) {
      groups.set(change[key], []);
    }
    groups.get(change[key]).push(change);
  });
  return groups;
}

/** What the user sees: the server's records with the queued changes applied over them. */
export class View {
  /**
   * @param {object} parts
   * @param {string} parts.businessId
   * @param {import('./RecordCache').RecordCache} parts.cache
   * @param {import('./changes').Change[]} parts.changes
   * @param {Set<string>} parts.activeChangeIds The changes in a request that is in progress.
   */
  constructor({ businessId, cache, changes, activeChangeIds }) {
    Object.assign(this, { businessId, cache, changes, activeChangeIds });
    this.groups = {};
  }

  withChanges(changes) {
    return new View({ ...this, changes });
  }

  /** @param {string} id @param {'id' | 'estimateId' | 'captureId'} [key] */
  getChanges(id, key = 'id') {
    this.groups[key] ??= groupChanges(this.changes, key);
    return this.groups[key].get(id) ?? [];
  }

  /** Whether the server has deleted the record. */
  isDeleted(entity, id) {
    return this.cache.get(entity, id)?.isDeleted ?? false;
  }

  /** Whether the server holds the estimate in a status that cannot be edited. */
  isLocked(estimateId) {
    const status = this.cache.get('estimate', estimateId)?.record.status;
    return status !== undefined && status !== 'draft';
  }

  /** The record as the user last left it, even if the server has since sent or deleted it. */
  getLocalVersion(entity, id) {
    return this.applyChanges(entity, id, this.getChanges(id));
  }

  /** @returns {object | undefined} The record as the screens show it. */
  getRecord(entity, id) {
    if (this.isDeleted(entity, id)) {
      return undefined;
    }
    // A sent proposal shows what the client received, not the edits that came too late for it.
    const changes = this.getChanges(id).filter(
      change => !(requiresDraft(change) && this.isLocked(change.estimateId)),
    );
    const record = this.applyChanges(entity, id, changes);
    return record && this.deriveFields(entity, record, changes.length > 0);
  }

  /** @returns {string[]} The ids of the `entity` records in an estimate, deleted ones included. */
  listChildIds(entity, estimateId) {
    const storedIds = this.cache
      .list(entity)
      .filter(({ record }) => record.estimateId === estimateId)
      .map(({ record }) => record.id);
    const changedIds = this.getChanges(estimateId, 'estimateId')
      .filter(change => change.entity === entity)
      .map(change => change.id);
    return [...new Set([...storedIds, ...changedIds])];
  }

  /** @returns {object[]} The visible `entity` records in an estimate, in no particular order. */
  listChildren(entity, estimateId) {
    return this.listChildIds(entity, estimateId)
      .map(id => this.getRecord(entity, id))
      .filter(Boolean);
  }

  applyChanges(entity, id, changes) {
    return changes.reduce((record, change) => {
      const { operation, fields, estimateId, createdAt } = change;
      switch (operation) {
        case 'create':
          return {
            ...RECORD_DEFAULTS[entity]({
              businessId: this.businessId,
              createdAt,
            }),
            ...(entity === 'roomScan' && { estimateId }),
            ...record,
            ...fields,
            id,
          };
        case 'update':
          return record && { ...record, ...fields };
        case 'delete':
          return isFailed(change) ? record : undefined;
        default:
          return record;
      }
    }, this.cache.get(entity, id)?.record);
  }

  /** Computes what the server will compute once the changes reach it. */
  deriveFields(entity, record, isChanged) {
    switch (entity) {
      case 'estimate':
        return this.isDeleted('client', record.clientId)
          ? undefined
          : this.deriveTotals(record);
      case 'lineItem':
        return isChanged
          ? { ...record, lineTotal: calculateLineTotal(record) }
          : record;
      case 'capture':
        return { ...record, uploadState: this.getUploadState(record) };
      case 'roomScan':
        return this.getRecord('capture', record.captureId)
          ? { ...record, ...(isChanged && calculateRoomAreas(record)) }
          : undefined;
      default:
        return record;
    }
  }

  deriveTotals(estimate) {
    const { id } = estimate;
    const changes = this.getChanges(id, 'estimateId');
    if (this.isLocked(id) || changes.length === 0) {
      return estimate;
    }
    const hasChangedLines = changes.some(({ entity }) => entity === 'lineItem');
    const { subtotal, taxAmt, total } = hasChangedLines
      ? calculateTotals(this.listChildren('lineItem', id), estimate)
      : applyDiscountAndTax(estimate.subtotal, estimate);
    return { ...estimate, subtotal, taxAmt, total };
  }

  getUploadState(capture) {
    const changes = this.getChanges(capture.id, 'captureId');
    if (changes.some(({ changeId }) => this.activeChangeIds.has(changeId))) {
      return 'uploading';
    }
    if (changes.some(change => change.error)) {
      return 'failed';
    }
    if (changes.some(isWaiting)) {
      return 'local';
    }
    const isJustStored = changes.some(
      change => isUpload(change) || change.operation === 'create',
    );
    return isJustStored ? 'done' : capture.uploadState;
  }
}

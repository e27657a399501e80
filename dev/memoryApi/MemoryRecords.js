import writableFields from '../../src/domain/limits.gen.json';
import { calculateRoomAreas } from '../../src/domain/rooms';
import { calculateLineTotal, calculateTotals } from '../../src/domain/totals';
import { createId } from '../../src/sync/createId';
import { ENTITIES } from '../../src/sync/entities';
import { getDefaults } from './defaults';

/** The server's records, each stamped with the sync sequence of its last write. */
export class MemoryRecords {
  rows = new Map();
  /** Each create and update, with the ids of the record and its parents. */
  edits = [];
  cursor = 0;
  nextEstimateNumber = 1001;
  pageSize = 2000;

  /** @param {() => void} onWrite */
  constructor(onWrite) {
    this.onWrite = onWrite;
  }

  get(entity, id) {
    const row = this.rows.get(id);
    return row?.entity === entity && !row.isDeleted ? row.record : undefined;
  }

  /** @param {object} [filter] Fields that each record must have. */
  list(entity, filter = {}) {
    return [...this.rows.values()]
      .filter(row => row.entity === entity && !row.isDeleted)
      .map(row => row.record)
      .filter(record =>
        Object.entries(filter).every(([name, value]) => record[name] === value),
      );
  }

  isDeleted(id) {
    return this.rows.get(id)?.isDeleted ?? false;
  }

  /** Adds a record, filling in the fields that `fields` leaves out. */
  create(entity, fields = {}, changeId) {
    const givenFields = { id: createId(), ...fields };
    const record = this.write(entity, {
      ...getDefaults(this, entity, givenFields),
      ...givenFields,
    });
    this.logEdit(entity, record, record, changeId);
    return record;
  }

  update(entity, id, fields, changeId) {
    const record = this.write(entity, { ...this.get(entity, id), ...fields });
    this.logEdit(entity, record, fields, changeId);
    return record;
  }

  logEdit(entity, record, fields, changeId) {
    if (
      Object.keys(writableFields[entity] ?? {}).some(name => name in fields)
    ) {
      const { id, captureId, estimateId } = record;
      const { clientId } = this.get('estimate', estimateId) ?? record;
      const ids = [id, captureId, estimateId, clientId];
      this.edits.push({ ids, changeId, sequence: this.cursor });
    }
  }

  remove(entity, id) {
    const record = this.get(entity, id);
    if (entity === 'client') {
      this.list('estimate', { clientId: id }).forEach(estimate =>
        this.remove('estimate', estimate.id),
      );
    }
    [...this.rows.values()]
      .filter(row => [row.record.estimateId, row.record.captureId].includes(id))
      .forEach(row => this.rows.delete(row.record.id));
    this.stamp({ entity, record, isDeleted: true });
  }

  /** @returns A `PullResult`. */
  readPage(since) {
    const changedRows = [...this.rows.values()]
      .filter(row => row.sequence > since)
      .sort((left, right) => left.sequence - right.sequence);
    const rows = changedRows.slice(0, this.pageSize);
    const hasMore = rows.length < changedRows.length;
    const listRecords = entity =>
      rows
        .filter(row => row.entity === entity && !row.isDeleted)
        .map(row => row.record);
    const collections = ENTITIES.filter(entity => entity !== 'business').map(
      entity => [`${entity}s`, listRecords(entity)],
    );
    return {
      business: listRecords('business')[0] ?? null,
      ...Object.fromEntries(collections),
      deletions: rows
        .filter(row => row.isDeleted)
        .map(({ entity, record }) => ({ entity, id: record.id })),
      cursor: hasMore ? rows.at(-1).sequence : this.cursor,
      latestCursor: this.cursor,
      hasMore,
    };
  }

  write(entity, fields) {
    const record = { ...fields, ...this.deriveFields(entity, fields) };
    this.stamp({ entity, record, isDeleted: false });
    return record;
  }

  stamp(row) {
    this.rows.set(row.record.id, { ...row, sequence: ++this.cursor });
    if (row.entity === 'lineItem') {
      const { estimateId } = row.record;
      this.update('estimate', estimateId, { subtotal: 0, taxAmt: 0, total: 0 });
    }
    this.onWrite();
  }

  deriveFields(entity, record) {
    switch (entity) {
      case 'lineItem':
        return { lineTotal: calculateLineTotal(record) };
      case 'roomScan':
        return calculateRoomAreas(record);
      case 'estimate':
        return this.deriveTotals(record);
      default:
        return {};
    }
  }

  /** An estimate without line items keeps the totals that a test gave it. */
  deriveTotals(estimate) {
    const lineItems = this.list('lineItem', { estimateId: estimate.id });
    const { subtotal, taxAmt, total } = calculateTotals(lineItems, estimate);
    return lineItems.length > 0 ? { subtotal, taxAmt, total } : {};
  }
}

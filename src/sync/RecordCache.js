import { getEstimateId } from '../database/records';
import { DETAIL_ENTITIES, ENTITIES } from './entities';

/** The part of the `records` table that has been loaded into memory. */
export class RecordCache {
  tables = new Map(ENTITIES.map(entity => [entity, new Map()]));
  loadedEstimateIds = new Set();

  /** @returns {import('../database/records').StoredRecord | undefined} */
  get(entity, id) {
    return this.tables.get(entity).get(id);
  }

  /** @returns {import('../database/records').StoredRecord[]} */
  list(entity) {
    return [...this.tables.get(entity).values()];
  }

  /**
   * Ignores the details of an estimate that is not loaded.
   *
   * @param {import('../database/records').StoredRecord[]} storedRecords
   * @returns {{entity: string, id: string}[]} The records that were cached.
   */
  put(storedRecords) {
    const cachedRecords = storedRecords.filter(
      ({ entity, record }) =>
        !DETAIL_ENTITIES.includes(entity) ||
        this.loadedEstimateIds.has(getEstimateId(entity, record)),
    );
    cachedRecords.forEach(storedRecord => {
      const { entity, record } = storedRecord;
      this.tables.get(entity).set(record.id, storedRecord);
    });
    return cachedRecords.map(({ entity, record }) => ({
      entity,
      id: record.id,
    }));
  }

  /** @param {{entity: string, id: string}[]} deletions @returns As `put`. */
  markDeleted(deletions) {
    return this.put(
      deletions
        .map(({ entity, id }) => this.get(entity, id))
        .filter(Boolean)
        .map(storedRecord => ({ ...storedRecord, isDeleted: true })),
    );
  }
}

/**
 * @typedef {object} StoredRecord
 * @property {string} entity
 * @property {object} record As the server sent it.
 * @property {boolean} isDeleted Deleted on the server, and kept for the changes that refer to it.
 */

const MAX_PARAMETER_COUNT = 999;
const COLUMN_COUNT = 5;

function splitIntoChunks(items, chunkSize) {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, i) =>
    items.slice(i * chunkSize, (i + 1) * chunkSize),
  );
}

function repeatPlaceholder(placeholder, items) {
  return items.map(() => placeholder).join(', ');
}

async function queryRecords(database, clauses, params) {
  const rows = await database.query(
    `SELECT entity, is_deleted, json FROM records ${clauses}`,
    params,
  );
  return rows.map(row => ({
    entity: row.entity,
    record: JSON.parse(row.json),
    isDeleted: row.is_deleted === 1,
  }));
}

async function queryRecordsIn(database, condition, params, ids) {
  const chunks = splitIntoChunks(ids, MAX_PARAMETER_COUNT - params.length);
  const results = await Promise.all(
    chunks.map(chunk =>
      queryRecords(
        database,
        `WHERE ${condition} IN (${repeatPlaceholder('?', chunk)})`,
        [...params, ...chunk],
      ),
    ),
  );
  return results.flat();
}

/** @returns {string | null} The estimate that `record` is, or belongs to. */
export function getEstimateId(entity, record) {
  return entity === 'estimate' ? record.id : (record.estimateId ?? null);
}

/** @returns {Promise<StoredRecord[]>} */
export function readRecords(database, entity, ids) {
  return queryRecordsIn(database, 'entity = ? AND id', [entity], ids);
}

/** @returns {Promise<StoredRecord[]>} The estimates and every record that belongs to them. */
export function readEstimateRecords(database, estimateIds) {
  return queryRecordsIn(database, 'estimate_id', [], estimateIds);
}

/** @returns {Promise<StoredRecord[]>} Up to `pageSize` records after `afterId`, in id order. */
export function readRecordPage(database, entity, afterId, pageSize) {
  return queryRecords(
    database,
    'WHERE entity = ? AND id > ? ORDER BY id LIMIT ?',
    [entity, afterId, pageSize],
  );
}

/** @returns {Promise<StoredRecord[]>} */
export function readDeletedRecords(database) {
  return queryRecords(database, 'WHERE is_deleted = 1', []);
}

/** @param {StoredRecord[]} storedRecords */
export function buildRecordWrites(storedRecords) {
  const chunkSize = Math.floor(MAX_PARAMETER_COUNT / COLUMN_COUNT);
  return splitIntoChunks(storedRecords, chunkSize).map(chunk => ({
    sql: `INSERT OR REPLACE INTO records (entity, id, estimate_id, is_deleted, json)
      VALUES ${repeatPlaceholder('(?, ?, ?, ?, ?)', chunk)}`,
    params: chunk.flatMap(({ entity, record, isDeleted }) => [
      entity,
      record.id,
      getEstimateId(entity, record),
      isDeleted ? 1 : 0,
      JSON.stringify(record),
    ]),
  }));
}

/** @param {{entity: string, id: string}[]} deletions */
export function buildDeletionMarks(deletions) {
  return deletions.map(({ entity, id }) => ({
    sql: 'UPDATE records SET is_deleted = 1 WHERE entity = ? AND id = ?',
    params: [entity, id],
  }));
}

/** A record that the next pull includes again loses its mark. */
export const MARK_ALL_DELETED = {
  sql: "UPDATE records SET is_deleted = 1 WHERE entity <> 'business'",
};

/** Erases the deleted records, and the records of deleted estimates. */
export const PURGE_DELETED_RECORDS = [
  {
    sql: `DELETE FROM records WHERE estimate_id IN
      (SELECT id FROM records WHERE is_deleted = 1 AND entity = 'estimate')`,
  },
  { sql: 'DELETE FROM records WHERE is_deleted = 1' },
];

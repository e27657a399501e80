/**
 * Migration N is at index N - 1. Append only: a released migration never changes. Statements must
 * run on SQLite 3.9.
 */
export const MIGRATIONS = [
  [
    // The server's records as they were pulled. An estimate's `estimate_id` is its own id.
    `CREATE TABLE records (
      entity TEXT NOT NULL,
      id TEXT NOT NULL,
      estimate_id TEXT,
      is_deleted INTEGER NOT NULL,
      json TEXT NOT NULL,
      PRIMARY KEY (entity, id)
    )`,
    'CREATE INDEX records_by_estimate ON records (estimate_id)',
    'CREATE INDEX deleted_records ON records (entity) WHERE is_deleted = 1',
    // Local changes that no pull has confirmed yet.
    'CREATE TABLE changes (sequence INTEGER PRIMARY KEY, json TEXT NOT NULL)',
    // Other people's values that this phone's changes replaced.
    'CREATE TABLE overwrites (sequence INTEGER PRIMARY KEY, json TEXT NOT NULL)',
    'CREATE TABLE properties (name TEXT PRIMARY KEY NOT NULL, json TEXT NOT NULL)',
  ],
];

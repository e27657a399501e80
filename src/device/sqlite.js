import SQLite from 'react-native-sqlite-storage';

import { createSerialQueue } from './serialQueue';

SQLite.enablePromise(true);

// `default` is the app's private database directory, which iOS leaves out of backups.
const getOptions = name => ({ name, location: 'default' });

// The library refuses to close a database while a statement runs.
const enqueue = createSerialQueue();

// The library rejects with strings and plain objects as well as errors.
function runInOrder(operation) {
  return enqueue(operation).catch(cause => {
    throw new Error(`SQLite failed: ${cause?.message ?? cause}`, { cause });
  });
}

async function openDatabase(name) {
  const database = await runInOrder(() =>
    SQLite.openDatabase(getOptions(name)),
  );
  let isOpen = true;

  // A statement for a closed database would wait for ever.
  const runWhileOpen = operation =>
    runInOrder(() =>
      isOpen
        ? operation()
        : Promise.reject(new Error(`database ${name} is closed`)),
    );

  return {
    async query(sql, params = []) {
      const [result] = await runWhileOpen(() =>
        database.executeSql(sql, params),
      );
      return result.rows.raw();
    },

    async executeBatch(statements) {
      const batch = statements.map(({ sql, params = [] }) => [sql, params]);
      await runWhileOpen(() => database.sqlBatch(batch));
    },

    close: () =>
      runInOrder(async () => {
        if (isOpen) {
          isOpen = false;
          await database.close();
        }
      }),
  };
}

/** @type {import('./types').Sqlite} */
export const sqlite = {
  openDatabase,
  async deleteDatabase(name) {
    // Deleting a file that does not exist is an error, so make sure that it does.
    await (await openDatabase(name)).close();
    await runInOrder(() => SQLite.deleteDatabase(getOptions(name)));
  },
};

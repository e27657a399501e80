// Runs the adapter and the library's own JavaScript over sql.js in place of the native module.
import { NativeModules } from 'react-native';
import initSqlJs from 'sql.js';

import { sqlite } from './sqlite';

const INSERT_NOTE = { sql: 'INSERT INTO notes VALUES (?)', params: ['a'] };

function runStatement(database, { sql, params }) {
  try {
    const [{ columns, values } = { values: [] }] = database.exec(sql, params);
    const rows = values.map(row =>
      Object.fromEntries(columns.map((name, index) => [name, row[index]])),
    );
    return { type: 'success', result: { rows } };
  } catch (error) {
    return { type: 'error', result: { message: error.message } };
  }
}

let database;

beforeEach(async () => {
  const nativeDatabase = new (await initSqlJs()).Database();
  NativeModules.SQLite = {
    open: (options, onSuccess) => setTimeout(onSuccess),
    close: (options, onSuccess) => setTimeout(onSuccess),
    backgroundExecuteSqlBatch: ({ executes }, onSuccess) =>
      setTimeout(
        onSuccess,
        0,
        executes.map(statement => runStatement(nativeDatabase, statement)),
      ),
  };
  database = await sqlite.openDatabase('notes');
  await database.executeBatch([
    { sql: 'CREATE TABLE notes (id TEXT PRIMARY KEY)' },
  ]);
});

afterEach(() => database.close());

test('a query sees an earlier batch that was not awaited', async () => {
  database.executeBatch([INSERT_NOTE]);

  expect(
    await database.query('SELECT id FROM notes WHERE id = ?', ['a']),
  ).toEqual([{ id: 'a' }]);
});

test('a failed batch commits nothing', async () => {
  await expect(
    database.executeBatch([INSERT_NOTE, INSERT_NOTE]),
  ).rejects.toThrow('UNIQUE');

  expect(await database.query('SELECT id FROM notes')).toEqual([]);
});

test('a failed query names its cause', async () => {
  await expect(database.query('SELECT * FROM missing')).rejects.toThrow(
    'no such table',
  );
});

test('closing waits for a running batch', async () => {
  const results = await Promise.allSettled([
    database.executeBatch([INSERT_NOTE]),
    database.close(),
  ]);

  expect(results.map(({ status }) => status)).toEqual([
    'fulfilled',
    'fulfilled',
  ]);
});

test('a query after closing is rejected', async () => {
  await database.close();

  await expect(database.query('SELECT 1')).rejects.toThrow(
    'database notes is closed',
  );
});

import { createHeadlessDevice } from '../../dev/testDevice/createHeadlessDevice';
import { MIGRATIONS } from './migrations';
import { openDatabase } from './openDatabase';
import { readProperty, writeProperty } from './properties';
import { buildRecordWrites, readRecords } from './records';

const ADD_TABLE = 'CREATE TABLE additions (id TEXT)';

function createOpener() {
  const { sqlite } = createHeadlessDevice().device;
  return (...newMigrations) =>
    openDatabase(sqlite, 'test.db', [...MIGRATIONS, ...newMigrations]);
}

test('a later release migrates the file and keeps its contents', async () => {
  const open = createOpener();
  await writeProperty(await open(), 'checkpoint', { cursor: 7 });

  const database = await open([ADD_TABLE]);

  expect(await database.query('SELECT * FROM additions')).toEqual([]);
  expect(await readProperty(database, 'checkpoint')).toEqual({ cursor: 7 });
});

test('a failed migration changes nothing, so it can run again', async () => {
  const open = createOpener();
  await expect(open([ADD_TABLE, 'NOT SQL'])).rejects.toThrow();

  const database = await open([ADD_TABLE]);

  expect(await database.query('PRAGMA user_version')).toEqual([
    { user_version: MIGRATIONS.length + 1 },
  ]);
});

test('a file from a newer release is refused', async () => {
  const open = createOpener();
  await open([ADD_TABLE]);

  await expect(open()).rejects.toThrow(/newer than the supported version/);
});

test('more records than SQLite has parameters are written and read', async () => {
  const database = await createOpener()();
  const ids = Array.from({ length: 1200 }, (_, index) => `id-${index}`);

  await database.executeBatch(
    buildRecordWrites(ids.map(id => ({ entity: 'client', record: { id } }))),
  );

  expect(await readRecords(database, 'client', ids)).toHaveLength(1200);
});

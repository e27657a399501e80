import { MIGRATIONS } from './migrations';

/**
 * Opens the file `name` and applies its missing migrations, each in one transaction.
 *
 * @param {import('../device/types').Sqlite} sqlite
 * @param {string} name
 * @param {string[][]} [migrations]
 * @returns {Promise<import('../device/types').Database>}
 */
export async function openDatabase(sqlite, name, migrations = MIGRATIONS) {
  const database = await sqlite.openDatabase(name);
  try {
    await migrateDatabase(database, migrations);
    return database;
  } catch (error) {
    await database.close();
    throw error;
  }
}

async function migrateDatabase(database, migrations) {
  const [{ user_version: version }] = await database.query(
    'PRAGMA user_version',
  );
  if (version > migrations.length) {
    throw new Error(
      `database version ${version} is newer than the supported version ${migrations.length}`,
    );
  }
  for (let index = version; index < migrations.length; index++) {
    const statements = [
      ...migrations[index],
      `PRAGMA user_version = ${index + 1}`,
    ];
    await database.executeBatch(statements.map(sql => ({ sql })));
  }
}

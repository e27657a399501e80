// The limit of the SQLite on the oldest supported phones.
const MAX_PARAMETER_COUNT = 999;

function selectRows(database, sql, params = []) {
  if (params.length > MAX_PARAMETER_COUNT) {
    throw new Error(
      `statement has ${params.length} parameters; the limit is ${MAX_PARAMETER_COUNT}`,
    );
  }
  const statement = database.prepare(sql, params);
  try {
    const rows = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    return rows;
  } finally {
    statement.free();
  }
}

function runTransaction(database, statements) {
  database.run('BEGIN');
  try {
    statements.forEach(({ sql, params }) => selectRows(database, sql, params));
    database.run('COMMIT');
  } catch (error) {
    database.run('ROLLBACK');
    throw error;
  }
}

/**
 * Implements the SQLite adapter on sql.js.
 *
 * @param {object} options
 * @param {(name: string) => Promise<object>} options.load Returns the sql.js database.
 * @param {(name: string, database: object) => Promise<void>} options.save Runs after each commit.
 * @param {(name: string) => Promise<void>} options.remove
 * @returns {import('../../src/device/types').Sqlite}
 */
export function createSqlite({ load, save, remove }) {
  async function openDatabase(name) {
    const database = await load(name);
    let isOpen = true;

    function assertOpen() {
      if (!isOpen) {
        throw new Error(`database ${name} is closed`);
      }
    }

    return {
      async query(sql, params) {
        assertOpen();
        return selectRows(database, sql, params);
      },
      async executeBatch(statements) {
        assertOpen();
        runTransaction(database, statements);
        await save(name, database);
      },
      async close() {
        isOpen = false;
      },
    };
  }

  return { openDatabase, deleteDatabase: remove };
}

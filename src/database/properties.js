/** @returns {Promise<any>} The value of the property `name`, or undefined. */
export async function readProperty(database, name) {
  const [row] = await database.query(
    'SELECT json FROM properties WHERE name = ?',
    [name],
  );
  return row && JSON.parse(row.json);
}

export function buildPropertyWrite(name, value) {
  return {
    sql: 'INSERT OR REPLACE INTO properties (name, json) VALUES (?, ?)',
    params: [name, JSON.stringify(value)],
  };
}

export function writeProperty(database, name, value) {
  return database.executeBatch([buildPropertyWrite(name, value)]);
}

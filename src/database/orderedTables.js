// `changes` and `overwrites` each hold a list of immutable objects, ordered by their `sequence`.

function createOrderedTable(tableName) {
  return {
    async read(database) {
      const rows = await database.query(
        `SELECT json FROM ${tableName} ORDER BY sequence`,
      );
      return rows.map(row => JSON.parse(row.json));
    },

    buildWrites({ removed, added }) {
      return [
        ...removed.map(({ sequence }) => ({
          sql: `DELETE FROM ${tableName} WHERE sequence = ?`,
          params: [sequence],
        })),
        ...added.map(item => ({
          sql: `INSERT INTO ${tableName} (sequence, json) VALUES (?, ?)`,
          params: [item.sequence, JSON.stringify(item)],
        })),
      ];
    },
  };
}

export const changesTable = createOrderedTable('changes');
export const overwritesTable = createOrderedTable('overwrites');

/** Compares by identity: a replaced item is both `removed` and `added`. */
export function compareLists(previousItems, nextItems) {
  const previousSet = new Set(previousItems);
  const nextSet = new Set(nextItems);
  return {
    removed: previousItems.filter(item => !nextSet.has(item)),
    added: nextItems.filter(item => !previousSet.has(item)),
  };
}

/** @returns {object[]} `items`, followed by `item` with the next `sequence`. */
export function appendItem(items, item) {
  const sequence = (items.at(-1)?.sequence ?? 0) + 1;
  return [...items, { ...item, sequence }];
}

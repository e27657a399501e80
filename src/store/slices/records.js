import { createReducer, freeze, original } from '@reduxjs/toolkit';
import { ENTITIES } from '../../sync/entities';
import { isEqualValue } from '../../sync/fields';
import { replicaChanged, workspaceClosed } from './actions';

/**
 * `state.records[entity].get(id)` is the record as the user sees it. Each edit copies and lists a
 * table, which for thousands of records is many times faster with a Map than with an object.
 */
const initialState = Object.fromEntries(
  ENTITIES.map(entity => [entity, new Map()]),
);

function isEqualRecord(left, right) {
  return (
    left === right ||
    (left !== undefined &&
      right !== undefined &&
      Object.keys(right).every(name => isEqualValue(left[name], right[name])))
  );
}

/** An unchanged record keeps its identity, and so does a table without a changed record. */
function mergeRecords(tables, reportedRecords) {
  const changedTables = {};
  reportedRecords.forEach(({ entity, id, record }) => {
    if (isEqualRecord(tables[entity].get(id), record)) {
      return;
    }
    changedTables[entity] ??= new Map(tables[entity]);
    if (record) {
      changedTables[entity].set(id, freeze(record));
    } else {
      changedTables[entity].delete(id);
    }
  });
  const newTables = Object.values(changedTables);
  // Immer does not search a frozen table, which can hold thousands of records.
  newTables.forEach(table => freeze(table));
  return newTables.length > 0 ? { ...tables, ...changedTables } : tables;
}

export const recordsReducer = createReducer(initialState, builder =>
  builder
    .addCase(replicaChanged, (state, { payload }) =>
      mergeRecords(original(state), payload.records),
    )
    .addCase(workspaceClosed, () => initialState),
);

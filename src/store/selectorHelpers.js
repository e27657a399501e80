import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

export const NO_RECORDS = Object.freeze([]);

const nameCollator = new Intl.Collator('en-US', {
  sensitivity: 'base',
  numeric: true,
});

const compareIds = (left, right) => (left.id < right.id ? -1 : 1);

export const compareNames = (left, right) =>
  nameCollator.compare(left.name, right.name) || compareIds(left, right);

/** Oldest first. The server's and the phone's timestamps differ in precision, so they are parsed. */
export const compareTimestamps = field => (left, right) =>
  Date.parse(left[field]) - Date.parse(right[field]) ||
  left[field].localeCompare(right[field]);

export const createRecordSelector = entity => (state, id) =>
  state.records[entity].get(id);

export const createListSelector = (entity, compare) =>
  createSelector([state => state.records[entity]], table =>
    [...table.values()].sort(compare),
  );

/**
 * Selects `{[record[key]]: sortedRecords}`. A group keeps its identity while its records do.
 *
 * @param {string} entity
 * @param {string} key
 * @param {(left: object, right: object) => number} compare
 */
export function createGroupsSelector(entity, key, compare) {
  const groupsByFirstRecord = new WeakMap();
  const reuseGroup = group => {
    if (!shallowEqual(groupsByFirstRecord.get(group[0]), group)) {
      groupsByFirstRecord.set(group[0], group);
    }
    return groupsByFirstRecord.get(group[0]);
  };
  return createSelector([state => state.records[entity]], table => {
    const groups = {};
    table.forEach(record => {
      (groups[record[key]] ??= []).push(record);
    });
    Object.keys(groups).forEach(value => {
      groups[value] = reuseGroup(groups[value].sort(compare));
    });
    return groups;
  });
}

/** Selects the sorted records whose `key` equals the selector's second argument. */
export function createGroupSelector(entity, key, compare) {
  const selectGroups = createGroupsSelector(entity, key, compare);
  return (state, value) => selectGroups(state)[value] ?? NO_RECORDS;
}

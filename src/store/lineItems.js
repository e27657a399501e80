import { weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { copyRecord } from '../sync/copies';
import { createGroupSelector, createRecordSelector } from './selectorHelpers';
import {
  createRecords,
  deleteRecord,
  editRecords,
  updateRecord,
} from './thunkHelpers';

/** The gap leaves room to move a line by changing only its own position. */
const POSITION_GAP = 1024;

const comparePositions = (left, right) =>
  left.position - right.position || (left.id < right.id ? -1 : 1);

const listInOrder = (view, estimateId) =>
  view.listChildren('lineItem', estimateId).sort(comparePositions);

/** `(state, estimateId)`, in order. Requires `useEstimateDetails`. */
export const selectLineItems = createGroupSelector(
  'lineItem',
  'estimateId',
  comparePositions,
);

const listIds = weakMapMemoize(lineItems => lineItems.map(({ id }) => id), {
  resultEqualityCheck: shallowEqual,
});

/** Keeps its identity while a line's fields change. */
export const selectLineItemIds = (state, estimateId) =>
  listIds(selectLineItems(state, estimateId));

/** `(state, id)` */
export const selectLineItem = createRecordSelector('lineItem');

/** Appends `items`, and resolves their ids. @param {{estimateId: string, items: object[]}} input */
export const addLineItems =
  ({ estimateId, items }) =>
  async dispatch => {
    let edits;
    await dispatch(
      editRecords(view => {
        const lastPosition =
          listInOrder(view, estimateId).at(-1)?.position ?? 0;
        edits = items.map((item, index) =>
          copyRecord('lineItem', item, {
            estimateId,
            position: lastPosition + (index + 1) * POSITION_GAP,
          }),
        );
        return edits;
      }, estimateId),
    );
    return edits.map(({ id }) => id);
  };

/** @param {import('./thunkHelpers').Update} update */
export const updateLineItem = update => updateRecord('lineItem', update);

/** @returns {{id: string, position: number}[]} The lines whose position the move changes. */
function calculatePositions(otherLines, id, toIndex) {
  const before = otherLines[toIndex - 1]?.position;
  const after = otherLines[toIndex]?.position;
  const lower = before ?? (after ?? 0) - 2 * POSITION_GAP;
  const upper = after ?? lower + 2 * POSITION_GAP;
  if (upper - lower > 1) {
    return [{ id, position: Math.floor((lower + upper) / 2) }];
  }
  const ids = otherLines.map(line => line.id);
  ids.splice(toIndex, 0, id);
  return ids.map((lineId, index) => ({
    id: lineId,
    position: (index + 1) * POSITION_GAP,
  }));
}

/** @param {{id: string, toIndex: number}} move `toIndex` is the line's index after the move. */
export const moveLineItem = ({ id, toIndex }) =>
  editRecords(view => {
    const lines = listInOrder(view, view.getRecord('lineItem', id)?.estimateId);
    const index = Math.min(Math.max(toIndex, 0), lines.length - 1);
    if (lines.length === 0 || lines[index].id === id) {
      return [];
    }
    const otherLines = lines.filter(line => line.id !== id);
    return calculatePositions(otherLines, id, index).map(line => ({
      operation: 'update',
      entity: 'lineItem',
      id: line.id,
      fields: { position: line.position },
    }));
  });

export const deleteLineItem = id => deleteRecord('lineItem', id);

/** Undoes a deletion. The server never reuses a deleted id, so it resolves a new one. */
export const restoreLineItem = lineItem => async dispatch =>
  (await dispatch(createRecords('lineItem', [lineItem])))[0];

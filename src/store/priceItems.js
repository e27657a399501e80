import {
  compareNames,
  createListSelector,
  createRecordSelector,
} from './selectorHelpers';
import { createRecords, deleteRecord, updateRecord } from './thunkHelpers';

/** By name. */
export const selectPriceItems = createListSelector('priceItem', compareNames);

/** `(state, id)` */
export const selectPriceItem = createRecordSelector('priceItem');

/** Resolves the new ids. @param {object[]} fieldsList */
export const createPriceItems = fieldsList =>
  createRecords('priceItem', fieldsList);

/** @param {import('./thunkHelpers').Update} update */
export const updatePriceItem = update => updateRecord('priceItem', update);

export const deletePriceItem = id => deleteRecord('priceItem', id);

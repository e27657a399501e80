import { createSelector } from '@reduxjs/toolkit';
import { createPriceLookup } from '../../domain/prices';
import { selectPriceItems } from '../../store/priceItems';

/** Returns a function that finds the price item of a line item. */
export const selectPriceLookup = createSelector(
  [selectPriceItems],
  createPriceLookup,
);

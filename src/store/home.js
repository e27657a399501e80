import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { isAwaitingDecision, summarizeEstimates } from '../domain/statuses';
import { compareTimestamps, createGroupsSelector } from './selectorHelpers';

/** Also the number of reminders that the phone schedules. */
const MAX_FOLLOW_UP_COUNT = 50;

const selectRequestGroups = createGroupsSelector(
  'paymentRequest',
  'estimateId',
  () => 0,
);

/** `[[tile, cents]]` for the tiles that count the estimate. Computed again only when it changes. */
const listTileAmounts = weakMapMemoize((estimate, paymentRequests) =>
  Object.entries(
    summarizeEstimates([estimate], { [estimate.id]: paymentRequests }),
  )
    .filter(([, { count }]) => count > 0)
    .map(([tile, { amount }]) => [tile, Math.round(amount * 100)]),
);

function sumTiles(estimates, requestGroups) {
  const tiles = summarizeEstimates([], {});
  estimates.forEach(estimate =>
    listTileAmounts(estimate, requestGroups[estimate.id]).forEach(
      ([tile, cents]) => {
        tiles[tile].count += 1;
        tiles[tile].amount += cents;
      },
    ),
  );
  Object.values(tiles).forEach(tile => {
    tile.amount /= 100;
  });
  return tiles;
}

const selectAllEstimates = createSelector(
  [state => state.records.estimate],
  table => [...table.values()],
);

/** Keeps its identity while a draft is edited, so that typing does not sort the follow-ups. */
const selectFollowUpEstimates = createSelector(
  [selectAllEstimates],
  estimates =>
    estimates.filter(
      estimate => estimate.nextFollowUpAt && isAwaitingDecision(estimate),
    ),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

const selectClientSummary = createSelector(
  [selectFollowUpEstimates, state => state.records.client],
  (estimates, clients) => ({
    hasClients: clients.size > 0,
    followUps: estimates
      .filter(({ clientId }) => clients.has(clientId))
      .sort(compareTimestamps('nextFollowUpAt'))
      .slice(0, MAX_FOLLOW_UP_COUNT)
      .map(estimate => ({ estimate, client: clients.get(estimate.clientId) })),
  }),
);

/** Incomplete until the lists have loaded. */
export const selectCurrentHomeSummary = createSelector(
  [selectAllEstimates, selectRequestGroups, selectClientSummary],
  (estimates, requestGroups, clientSummary) => ({
    ...sumTiles(estimates, requestGroups),
    ...clientSummary,
  }),
);

/**
 * Until the lists have loaded, this is the summary that the last launch cached, so that a cold
 * start takes the same time however many estimates the business has.
 *
 * @returns {null | ReturnType<typeof summarizeEstimates> & {hasClients: boolean,
 *   followUps: {estimate: object, client: object}[]}} `followUps` are the earliest, due or not.
 */
export const selectHomeSummary = state =>
  state.sync.areListsLoaded
    ? selectCurrentHomeSummary(state)
    : state.sync.cachedHomeSummary;

/** The summary's follow-ups, without the cost of summing its tiles. */
export const selectFollowUps = state =>
  state.sync.areListsLoaded
    ? selectClientSummary(state).followUps
    : state.sync.cachedHomeSummary?.followUps;

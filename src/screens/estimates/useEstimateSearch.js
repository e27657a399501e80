import { weakMapMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { createSearch, createSearchText } from '../../domain/search';
import { ESTIMATE_FILTERS } from '../../domain/statuses';
import { selectClients } from '../../store/clients';
import { selectEstimates } from '../../store/estimates';
import { selectPaymentRequestsByEstimateId } from '../../store/paymentRequests';

/** Memoized, so that a live update indexes only the estimates that it changed. */
const getSearchText = weakMapMemoize(({ number, title }, client) =>
  createSearchText(number, title, client?.name, client?.jobAddress),
);

/**
 * Returns a search by client, address, job or number over the estimates that pass `filter`.
 *
 * @param {keyof typeof ESTIMATE_FILTERS} filter
 */
export function useEstimateSearch(filter) {
  const estimates = useSelector(selectEstimates);
  const clients = useSelector(selectClients);
  const requestsByEstimateId = useSelector(selectPaymentRequestsByEstimateId);

  return useMemo(() => {
    const clientsById = new Map(clients.map(client => [client.id, client]));
    const filteredEstimates = estimates.filter(estimate =>
      ESTIMATE_FILTERS[filter].matches(
        estimate,
        requestsByEstimateId[estimate.id] ?? [],
      ),
    );
    return createSearch(filteredEstimates, estimate =>
      getSearchText(estimate, clientsById.get(estimate.clientId)),
    );
  }, [clients, estimates, filter, requestsByEstimateId]);
}

import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { createSearch } from '../../domain/search';
import { ESTIMATE_FILTERS } from '../../domain/statuses';
import { selectClients } from '../../store/clients';
import { selectEstimates } from '../../store/estimates';
import { selectPaymentRequestsByEstimateId } from '../../store/paymentRequests';

/**
 * Returns the estimates that pass `filter` and match `query` by client, address, job or number.
 * A keystroke only scans the prepared index.
 *
 * @param {keyof typeof ESTIMATE_FILTERS} filter
 * @param {string} query
 */
export function useEstimateSearch(filter, query) {
  const estimates = useSelector(selectEstimates);
  const clients = useSelector(selectClients);
  const requestsByEstimateId = useSelector(selectPaymentRequestsByEstimateId);

  const search = useMemo(() => {
    const clientsById = new Map(clients.map(client => [client.id, client]));
    const filteredEstimates = estimates.filter(estimate =>
      ESTIMATE_FILTERS[filter].matches(
        estimate,
        requestsByEstimateId[estimate.id] ?? [],
      ),
    );
    return createSearch(filteredEstimates, ({ number, title, clientId }) => {
      const client = clientsById.get(clientId);
      return [number, title, client?.name, client?.jobAddress].join(' ');
    });
  }, [clients, estimates, filter, requestsByEstimateId]);

  return useMemo(() => search(query), [query, search]);
}

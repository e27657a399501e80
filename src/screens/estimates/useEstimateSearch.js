import { useDeferredValue, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { createSearchTextGetter, searchRecords } from '../../domain/search';
import { ESTIMATE_FILTERS } from '../../domain/statuses';
import { selectClients } from '../../store/clients';
import { selectEstimates } from '../../store/estimates';
import { selectPaymentRequestsByEstimateId } from '../../store/paymentRequests';

const getJobText = createSearchTextGetter(({ number, title }) => [
  number,
  title,
]);
const getClientText = createSearchTextGetter(({ name, jobAddress }) => [
  name,
  jobAddress,
]);

/**
 * Returns the estimates that pass `filter` and match `query` by client, address, job or number.
 * A keystroke only scans the prepared index, after the field has rendered.
 *
 * @param {keyof typeof ESTIMATE_FILTERS} filter
 * @param {string} query
 */
export function useEstimateSearch(filter, query) {
  const estimates = useSelector(selectEstimates);
  const clients = useSelector(selectClients);
  const requestsByEstimateId = useSelector(selectPaymentRequestsByEstimateId);
  const deferredQuery = useDeferredValue(query);

  const searchIndex = useMemo(() => {
    const clientsById = new Map(clients.map(client => [client.id, client]));
    return estimates
      .filter(estimate =>
        ESTIMATE_FILTERS[filter].matches(
          estimate,
          requestsByEstimateId[estimate.id] ?? [],
        ),
      )
      .map(estimate => ({
        estimate,
        text: `${getJobText(estimate)} ${getClientText(clientsById.get(estimate.clientId))}`,
      }));
  }, [clients, estimates, filter, requestsByEstimateId]);

  return useMemo(
    () =>
      searchRecords(searchIndex, deferredQuery, entry => entry.text).map(
        entry => entry.estimate,
      ),
    [deferredQuery, searchIndex],
  );
}

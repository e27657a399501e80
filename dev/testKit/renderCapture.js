import { screen } from '@testing-library/react-native';
import { MemoryApi } from '../memoryApi/MemoryApi';
import { renderApp } from './renderApp';

/**
 * Opens the Capture screen of a new estimate.
 *
 * @param {object} [options] The fields of `MemoryApi.addEstimate`, with the server's `account`
 *   and `renderApp`'s `prepare`.
 * @returns The phone, with the `estimate` and `listRecords(entity)`, which reads the server.
 */
export async function renderCapture({ account, prepare, ...fields } = {}) {
  const server = new MemoryApi({ account });
  const estimate = server.addEstimate(fields);
  const params = { estimateId: estimate.id };
  const phone = await renderApp({ server, prepare, route: 'Capture', params });
  await screen.findByRole('button', { name: 'More actions' });
  const listRecords = entity => server.records.list(entity, params);
  return Object.assign(phone, { estimate, listRecords });
}

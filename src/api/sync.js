import { TIMEOUTS_MS } from './HttpClient';

/** @param {import('./HttpClient').HttpClient} http */
export const createSyncApi = http => ({
  pullChanges: since =>
    http.request('GET', '/sync', {
      query: { since },
      timeoutMs: TIMEOUTS_MS.sync,
    }),
  pushChanges: body =>
    http.request('POST', '/sync', { body, timeoutMs: TIMEOUTS_MS.sync }),
  openLiveUpdates: listeners => http.openSocket('/ws', listeners),
});

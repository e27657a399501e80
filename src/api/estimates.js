import { TIMEOUTS_MS } from './HttpClient';

/** @param {import('./HttpClient').HttpClient} http */
export const createEstimatesApi = http => ({
  generateEstimate: (id, body) =>
    http.request('POST', '/estimates/{id}/generate', {
      path: { id },
      body,
      timeoutMs: TIMEOUTS_MS.generation,
    }),
  cancelGeneration: id =>
    http.request('POST', '/generations/{id}/cancel', { path: { id } }),
  sendEstimate: async (id, { deliveryChannel, cursor, pdf }) =>
    http.request('POST', '/estimates/{id}/send', {
      path: { id },
      body: await http.createFormData('pdf', pdf, 'proposal.pdf', {
        deliveryChannel,
        cursor: String(cursor),
      }),
      timeoutMs: TIMEOUTS_MS.upload,
    }),
  resendEstimate: (id, body) =>
    http.request('POST', '/estimates/{id}/resend', { path: { id }, body }),
  reviseEstimate: (id, body) =>
    http.request('POST', '/estimates/{id}/revise', { path: { id }, body }),
});

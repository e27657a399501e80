/** @param {import('./HttpClient').HttpClient} http */
export const createPaymentRequestsApi = http => ({
  previewPaymentRequest: body =>
    http.request('POST', '/payment-requests/preview', { body }),
  createPaymentRequest: body =>
    http.request('POST', '/payment-requests', { body }),
  cancelPaymentRequest: id =>
    http.request('POST', '/payment-requests/{id}/cancel', { path: { id } }),
});

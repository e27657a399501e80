import { TIMEOUTS_MS } from './HttpClient';

/** @param {import('./HttpClient').HttpClient} http */
export const createBusinessApi = http => ({
  createBusiness: body => http.request('POST', '/business', { body }),
  updateFeePolicy: body =>
    http.request('PUT', '/business/fee-policy', { body }),
  getLogo: destinationPath => http.download('/business/logo', destinationPath),
  uploadLogo: async file =>
    http.request('PUT', '/business/logo', {
      body: await http.createFormData('file', file, 'logo'),
      timeoutMs: TIMEOUTS_MS.upload,
    }),
  deleteLogo: () => http.request('DELETE', '/business/logo'),
  startPayoutOnboarding: () =>
    http.request('POST', '/business/payout-onboarding'),
  refreshPayoutStatus: () => http.request('POST', '/business/payout-status'),
});

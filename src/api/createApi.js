import { createAccountApi } from './account';
import { createBusinessApi } from './business';
import { createCapturesApi } from './captures';
import { createEstimatesApi } from './estimates';
import { createPaymentRequestsApi } from './paymentRequests';
import { createSyncApi } from './sync';
import { createTeamApi } from './team';

/**
 * One function per `operationId` of server/api/openapi.yaml.
 *
 * @typedef {ReturnType<typeof createApi>} Api
 * @param {import('./HttpClient').HttpClient} http
 */
export function createApi(http) {
  return {
    ...createAccountApi(http),
    ...createBusinessApi(http),
    ...createCapturesApi(http),
    ...createEstimatesApi(http),
    ...createPaymentRequestsApi(http),
    ...createSyncApi(http),
    ...createTeamApi(http),
  };
}

import { configureStore } from '@reduxjs/toolkit';
import { createApi } from '../api/createApi';
import { HttpClient } from '../api/HttpClient';
import { createMutex } from '../sync/createMutex';
import { generationRequestsReducer } from './slices/generationRequests';
import { recordsReducer } from './slices/records';
import { sessionReducer } from './slices/session';
import { syncReducer } from './slices/sync';
import { handleErrorResponse } from './sessionLifecycle';

/**
 * The extra argument of every thunk.
 *
 * @typedef {object} Services
 * @property {import('../device/types').Device} device
 * @property {HttpClient} http
 * @property {import('../api/createApi').Api} api
 * @property {import('./workspace').Workspace | null} workspace Open while the user is in a business.
 * @property {import('./FormDrafts').FormDrafts | null} setupDrafts Those of sign-in and setup.
 * @property {ReturnType<typeof createMutex>} runSessionChange Keeps session changes from overlapping.
 * @property {{key: string, token: string} | null} signInAttempt A verified code's unsaved token.
 * @property {(() => void)[]} subscriptions
 */

/**
 * Dispatch `startSession` to restore the session and begin syncing.
 *
 * @param {{device: import('../device/types').Device, apiUrl: string}} options
 */
export function createStore({ device, apiUrl }) {
  const http = new HttpClient({
    device,
    apiUrl,
    onErrorResponse: error => store.dispatch(handleErrorResponse(error)),
  });
  /** @type {Services} */
  const services = {
    device,
    http,
    api: createApi(http),
    workspace: null,
    setupDrafts: null,
    runSessionChange: createMutex(),
    signInAttempt: null,
    subscriptions: [],
  };
  const store = configureStore({
    reducer: {
      session: sessionReducer,
      records: recordsReducer,
      sync: syncReducer,
      generationRequests: generationRequestsReducer,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk every record on each action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  return store;
}

import { normalizeEmail } from '../domain/parse';
import { endSession, enterAccount, updateAccount } from './sessionLifecycle';
import { clearSetupDrafts } from './setupDrafts';
import { runOnline } from './thunkHelpers';

/** @returns {'restoring' | 'signedOut' | 'needsBusiness' | 'firstSync' | 'ready'} */
export function selectSessionStatus({ session, sync }) {
  if (session.phase !== 'signedIn') {
    return session.phase;
  }
  if (!session.account.businessId) {
    return 'needsBusiness';
  }
  return sync.isFirstSyncDone ? 'ready' : 'firstSync';
}

/** @returns {import('../api/schema.gen').components['schemas']['Account'] | null} */
export const selectAccount = state => state.session.account;

export const selectIsOwner = state => selectAccount(state)?.role === 'owner';

/** @returns {'unauthorized' | 'membership_revoked' | null} Why the user was signed out or removed. */
export const selectSessionNotice = state => state.session.notice;

/** The address of a session that expired, or an empty string. */
export const selectLastEmail = state => selectAccount(state)?.email ?? '';

/** True from Business Setup until the app restarts. */
export const selectIsNewBusiness = state => state.session.isNewBusiness;

export const requestSignInCode = email =>
  runOnline(api => api.requestSignInCode({ email: normalizeEmail(email) }));

/** @param {{email: string, code: string}} credentials */
export const verifySignInCode =
  ({ email, code }) =>
  async (dispatch, getState, services) => {
    const { http, api, device } = services;
    const body = { email: normalizeEmail(email), code };
    // A code works once, so a retry after a failure below reuses the token that it gave.
    const attemptKey = JSON.stringify(body);
    if (services.signInAttempt?.key !== attemptKey) {
      const { token } = await dispatch(
        runOnline(() => api.verifySignInCode(body)),
      );
      services.signInAttempt = { key: attemptKey, token };
    }
    await services.runSessionChange(async () => {
      http.token = services.signInAttempt.token;
      const account = await api.getAccount();
      await device.keychain.setToken(http.token);
      await services.setupDrafts.flush();
      await dispatch(enterAccount(account));
    });
    services.signInAttempt = null;
  };

/** Resolves `[{id, businessName}]`. */
export const fetchReceivedInvitations = () =>
  runOnline(api => api.listInvitations());

/** After a lost response, the retry is refused although the first request succeeded. */
function ignoreRepeatedRequest(error) {
  if (error.code !== 'already_in_business') {
    throw error;
  }
}

const enterBusiness =
  sessionFields =>
  async (dispatch, getState, { api }) => {
    const account = await api.getAccount();
    await dispatch(
      updateAccount(account, { shouldAwaitSync: true, ...sessionFields }),
    );
    await dispatch(clearSetupDrafts());
  };

export const acceptInvitation = id => async dispatch => {
  await dispatch(runOnline(api => api.acceptInvitation(id))).catch(
    ignoreRepeatedRequest,
  );
  await dispatch(enterBusiness());
};

/**
 * Resolves `{logoError}`: the business exists even if its logo could not be uploaded.
 *
 * @param {{fields: object, logo?: import('../device/types').LocalFile | null}} input `fields` is a
 *   `BusinessInput`.
 */
export const createBusiness =
  ({ fields, logo }) =>
  async dispatch => {
    await dispatch(runOnline(api => api.createBusiness(fields))).catch(
      ignoreRepeatedRequest,
    );
    let logoError = null;
    if (logo) {
      await dispatch(runOnline(api => api.uploadLogo(logo))).catch(error => {
        logoError = error;
      });
    }
    await dispatch(enterBusiness({ isNewBusiness: true }));
    return { logoError };
  };

/** Erases the phone's copy, unsent changes included: warn with `selectUnsentChangeCount` first. */
export const signOut = endSession;

/** @param {{businessName?: string}} [confirmation] The owner must type the business's name. */
export const deleteAccount =
  (confirmation = {}) =>
  async dispatch => {
    await dispatch(runOnline(api => api.deleteAccount(confirmation)));
    await dispatch(endSession());
  };

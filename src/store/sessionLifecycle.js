// Restores, changes and ends the session. `session.js` has what screens call.
import { CodedError, isMembershipError } from '../api/CodedError';
import { isEqualValue } from '../sync/fields';
import { FormDrafts } from './FormDrafts';
import { clearSetupDrafts } from './setupDrafts';
import { sessionChanged } from './slices/session';
import { syncStatusChanged } from './slices/sync';
import { closeWorkspace, deleteWorkspace, openWorkspace } from './workspace';

const ACCOUNT_KEY = 'account';
const SETUP_DRAFTS_KEY = 'setupDrafts';

async function readSetting(settings, key) {
  return JSON.parse((await settings.getItem(key)) ?? 'null');
}

const setConditions = conditions => (dispatch, getState, services) => {
  if (Object.entries(conditions).every(([k, v]) => getState().sync[k] === v)) {
    return;
  }
  dispatch(syncStatusChanged(conditions));
  if (conditions.isOnline === false) {
    services.http.abortRequests();
  }
  services.workspace?.engine.setConditions(getState().sync);
};

/** Rejects if the user has left `businessId`. Also refreshes the server's capabilities. */
const verifyMembership =
  businessId =>
  async (dispatch, getState, { api }) => {
    const account = await api.getAccount();
    // Not awaited: leaving a business waits for the sync run that called this.
    dispatch(updateAccount(account)).catch(() => {});
    if (account.businessId !== businessId) {
      throw new CodedError(
        'membership_revoked',
        `the user is no longer in business ${businessId}`,
      );
    }
  };

/** Without its database the app stays on the first-sync screen, which offers Retry. */
const openAccountWorkspace = account => async (dispatch, _, services) => {
  if (!account.businessId || services.workspace) {
    return;
  }
  const verify = () => dispatch(verifyMembership(account.businessId));
  await dispatch(openWorkspace(account, verify)).catch(() =>
    dispatch(
      syncStatusChanged({
        isFirstSyncDone: false,
        errorCode: 'storage_failed',
      }),
    ),
  );
};

/** Must run inside `runSessionChange`. */
export const enterAccount =
  (account, { shouldAwaitSync = false, ...sessionFields } = {}) =>
  async (dispatch, getState, services) => {
    const previousAccount = getState().session.account;
    const hasLeftBusiness =
      previousAccount?.userId === account.userId &&
      previousAccount.businessId !== null &&
      previousAccount.businessId !== account.businessId;
    if (hasLeftBusiness) {
      dispatch(sessionChanged({ phase: 'restoring' }));
      await dispatch(deleteWorkspace(previousAccount));
    }
    await services.device.settings.setItem(
      ACCOUNT_KEY,
      JSON.stringify(account),
    );
    await dispatch(openAccountWorkspace(account));
    if (shouldAwaitSync) {
      await Promise.allSettled([services.workspace?.engine.synchronize()]);
    }
    dispatch(
      sessionChanged({
        phase: 'signedIn',
        account,
        notice:
          hasLeftBusiness && !account.businessId ? 'membership_revoked' : null,
        ...sessionFields,
      }),
    );
  };

/** Applies a fresh copy of the signed-in user's account. */
export const updateAccount =
  (account, options) => (dispatch, getState, services) =>
    services.runSessionChange(async () => {
      const { session } = getState();
      if (
        session.phase === 'signedIn' &&
        session.account.userId === account.userId &&
        !isEqualValue(account, session.account)
      ) {
        await dispatch(enterAccount(account, options));
      }
    });

/** Opens the saved session from the phone alone, so that it also works offline. */
export const restoreSession = () => (dispatch, getState, services) =>
  services.runSessionChange(async () => {
    const { keychain, settings } = services.device;
    const [token, savedAccount, drafts] = await Promise.all(
      [
        keychain.getToken(),
        readSetting(settings, ACCOUNT_KEY),
        readSetting(settings, SETUP_DRAFTS_KEY),
      ].map(value => value.catch(() => null)),
    );
    services.setupDrafts = new FormDrafts(drafts ?? {}, value =>
      settings.setItem(SETUP_DRAFTS_KEY, JSON.stringify(value)),
    );
    services.http.token = token;
    // The keychain outlives a reinstall on iOS; the settings do not.
    const account =
      savedAccount ??
      (token && (await services.api.getAccount().catch(() => null)));
    if (!token || !account) {
      services.http.token = null;
      const notice = account ? 'unauthorized' : null;
      dispatch(sessionChanged({ phase: 'signedOut', account, notice }));
      return;
    }
    if (!savedAccount) {
      await dispatch(enterAccount(account));
      return;
    }
    await dispatch(openAccountWorkspace(account));
    dispatch(sessionChanged({ phase: 'signedIn', account }));
    if (!account.businessId) {
      // The user may have joined a business on another phone; offline, the saved account stands.
      services.api
        .getAccount()
        .then(currentAccount => dispatch(updateAccount(currentAccount)))
        .catch(() => {});
    }
  });

export const startSession = () => (dispatch, getState, services) => {
  const { network, lifecycle } = services.device;
  services.subscriptions.push(
    network.subscribe(isOnline => dispatch(setConditions({ isOnline }))),
    lifecycle.subscribe(isForeground =>
      dispatch(setConditions({ isForeground })),
    ),
  );
  return dispatch(restoreSession());
};

/** Releases the database, timers and sockets. The user stays signed in. */
export const stopSession = () => (dispatch, getState, services) => {
  services.subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
  services.http.abortRequests();
  return services.runSessionChange(async () => {
    dispatch(sessionChanged({ phase: 'restoring' }));
    await dispatch(closeWorkspace());
  });
};

/** Signs out and erases the phone's copy, unsent changes included. */
export const endSession = () => (dispatch, getState, services) =>
  services.runSessionChange(async () => {
    const { keychain, settings } = services.device;
    const { account } = getState().session;
    await keychain.clearToken();
    services.http.token = null;
    await dispatch(clearSetupDrafts());
    dispatch(
      sessionChanged({
        phase: 'signedOut',
        account: null,
        notice: null,
        isNewBusiness: false,
      }),
    );
    await dispatch(deleteWorkspace(account));
    await settings.removeItem(ACCOUNT_KEY);
  });

/** Signs out but keeps the phone's copy, whose queue resumes at the user's next sign-in. */
const expireSession = () => (dispatch, getState, services) => {
  services.http.token = null;
  return services.runSessionChange(async () => {
    const notice = getState().session.account && 'unauthorized';
    dispatch(sessionChanged({ phase: 'signedOut', notice }));
    await dispatch(closeWorkspace());
    await services.device.keychain.clearToken();
  });
};

/** Reacts to a refusal that concerns the session rather than one request. */
export const handleErrorResponse = error => (dispatch, getState) => {
  const { phase, account } = getState().session;
  // A failed cleanup is repeated when the next request gets the same refusal.
  if (error.code === 'unauthorized') {
    dispatch(expireSession()).catch(() => {});
  } else if (isMembershipError(error) && phase === 'signedIn') {
    dispatch(updateAccount({ ...account, businessId: null, role: null })).catch(
      () => {},
    );
  }
};

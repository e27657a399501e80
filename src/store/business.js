import { changeOnServer, runOnline, updateRecord } from './thunkHelpers';

/** Defined whenever the session status is `ready`. */
export const selectBusiness = state =>
  state.records.business.get(state.session.account?.businessId);

/** Owner only; works offline. @param {Omit<import('./thunkHelpers').Update, 'id'>} update */
export const updateBusiness = update => (dispatch, getState) =>
  dispatch(
    updateRecord('business', { ...update, id: selectBusiness(getState()).id }),
  );

/** @param {'contractor' | 'client'} feePayer */
export const updateFeePolicy = feePayer =>
  changeOnServer(api => api.updateFeePolicy({ feePayer }), 'business');

/** @param {import('../device/types').LocalFile} file */
export const uploadLogo = file =>
  changeOnServer(api => api.uploadLogo(file), 'business');

export const deleteLogo = () =>
  changeOnServer(api => api.deleteLogo(), 'business');

/** Resolves `{url, returnUrl}`. */
export const startPayoutOnboarding = () =>
  runOnline(api => api.startPayoutOnboarding());

/** Resolves the business with its current `payoutReady`. */
export const refreshPayoutStatus = () =>
  changeOnServer(api => api.refreshPayoutStatus(), 'business');

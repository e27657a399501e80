/** @param {import('./HttpClient').HttpClient} http */
export const createAccountApi = http => ({
  requestSignInCode: body => http.request('POST', '/auth/code', { body }),
  verifySignInCode: body => http.request('POST', '/auth/verify', { body }),
  getAccount: () => http.request('GET', '/me'),
  deleteAccount: body => http.request('POST', '/me/deletion', { body }),
});

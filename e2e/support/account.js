import { randomUUID } from 'node:crypto';

/** Returns an address that no other test uses, such as `dana.1f2e3d4c@example.com`. */
export function createEmail(localPart) {
  return `${localPart}.${randomUUID().slice(0, 8)}@example.com`;
}

/** Sends a request with Playwright's `options`, and throws unless the status is below 400. */
export async function sendRequest(request, method, url, options) {
  const response = await request.fetch(url, { method, ...options });
  if (response.status() >= 400) {
    throw new Error(
      `${method} ${url} answered ${response.status()}: ${await response.text()}`,
    );
  }
  const isJson = response.headers()['content-type']?.includes('json');
  return isJson ? response.json() : null;
}

/** Signs `email` in through the API. `callApi(method, path, options)` calls it as that user. */
export async function signIn(request, inbox, email) {
  const code = await inbox.readCode(email, () =>
    sendRequest(request, 'POST', '/auth/code', { data: { email } }),
  );
  const { token } = await sendRequest(request, 'POST', '/auth/verify', {
    data: { email, code },
  });
  const headers = { Authorization: `Bearer ${token}` };
  const callApi = (method, path, options) =>
    sendRequest(request, method, path, { headers, ...options });
  return { email, token, callApi };
}

/** Makes the app in `page` see a server without a payment processor. */
export async function turnPaymentsOff(page, account) {
  const profile = await account.callApi('GET', '/me');
  await page.route('**/me', route =>
    route.fulfill({ json: { ...profile, paymentsEnabled: false } }),
  );
}

import { HttpClient, TIMEOUTS_MS } from './HttpClient';

function createClient(fetch) {
  return new HttpClient({
    device: { network: { fetch } },
    apiUrl: 'https://api.chalkline.example',
    onErrorResponse() {},
  });
}

afterEach(() => jest.useRealTimers());

test('a request without a response rejects with timeout', async () => {
  jest.useFakeTimers();
  const http = createClient(
    ({ signal }) =>
      new Promise((resolve, reject) =>
        signal.addEventListener('abort', reject),
      ),
  );

  const result = http.request('GET', '/me').catch(error => error);
  await jest.advanceTimersByTimeAsync(TIMEOUTS_MS.standard);

  expect(await result).toMatchObject({ code: 'timeout' });
});

test('a refusal keeps its code, status and fields', async () => {
  const body = { code: 'validation_failed', fields: { email: 'invalid' } };
  const http = createClient(async () => Response.json(body, { status: 422 }));

  await expect(http.request('GET', '/me')).rejects.toMatchObject({
    ...body,
    statusCode: 422,
  });
});

test('a captive portal’s page is a network error', async () => {
  const http = createClient(async () => new Response('<h1>Log in</h1>'));

  await expect(http.request('GET', '/me')).rejects.toMatchObject({
    code: 'network_error',
  });
});

import createClient from 'openapi-fetch';
import { CodedError } from './CodedError';

export const TIMEOUTS_MS = {
  standard: 20_000,
  sync: 60_000,
  upload: 300_000,
  generation: 600_000,
};

/** A proxy or a captive portal answers without the API's error body. */
function createResponseError(statusCode, body, route) {
  if (body?.code) {
    return new CodedError(body.code, body.message, {
      statusCode,
      fields: body.fields,
    });
  }
  const code = statusCode === 413 ? 'body_too_large' : 'service_unavailable';
  return new CodedError(code, `${route} answered ${statusCode}`, {
    statusCode,
  });
}

/** The app's one HTTP client. Every failure is a `CodedError`. */
export class HttpClient {
  /** The session token, or null while signed out. */
  token = null;

  /**
   * @param {object} options
   * @param {import('../device/types').Device} options.device
   * @param {string} options.apiUrl
   * @param {(error: CodedError) => void} options.onErrorResponse Called for each refusal of the
   *   current token's requests, before the request rejects.
   */
  constructor({ device, apiUrl, onErrorResponse }) {
    this.device = device;
    this.apiUrl = apiUrl;
    this.onErrorResponse = onErrorResponse;
    this.abortControllers = new Set();
    /** @type {import('openapi-fetch').Client<import('./schema.gen').paths>} */
    this.client = createClient({
      baseUrl: apiUrl,
      fetch: request => device.network.fetch(request),
    });
  }

  /**
   * @param {'GET' | 'POST' | 'PUT' | 'DELETE'} method
   * @param {keyof import('./schema.gen').paths} route
   * @param {{path?: object, query?: object, body?: object, timeoutMs?: number}} [options]
   * @returns {Promise<any>} The parsed response body.
   */
  async request(method, route, options = {}) {
    const { token } = this;
    const { data, error, response } = await this.send(method, route, options);
    if (response.ok) {
      return data;
    }
    const failure = createResponseError(response.status, error, route);
    if (token && token === this.token) {
      this.onErrorResponse(failure);
    }
    throw failure;
  }

  async send(method, route, options) {
    const { path, query, body, timeoutMs = TIMEOUTS_MS.standard } = options;
    const controller = new AbortController();
    let hasTimedOut = false;
    const timer = setTimeout(() => {
      hasTimedOut = true;
      controller.abort();
    }, timeoutMs);
    this.abortControllers.add(controller);
    try {
      return await this.client.request(method, route, {
        params: { path, query },
        body,
        headers: this.getHeaders(),
        signal: controller.signal,
      });
    } catch (cause) {
      throw hasTimedOut
        ? new CodedError('timeout', `${route} exceeded ${timeoutMs} ms`)
        : new CodedError('network_error', `${route} failed`, { cause });
    } finally {
      clearTimeout(timer);
      this.abortControllers.delete(controller);
    }
  }

  /** Fails every request in progress with `network_error`. */
  abortRequests() {
    this.abortControllers.forEach(controller => controller.abort());
  }

  /**
   * @param {string} fieldName
   * @param {import('../device/types').LocalFile} file
   * @param {string} fileName
   * @param {Record<string, string>} [textFields] Sent before the file, so that it can be streamed.
   */
  async createFormData(fieldName, file, fileName, textFields = {}) {
    const formData = new FormData();
    Object.entries(textFields).forEach(([name, value]) =>
      formData.append(name, value),
    );
    formData.append(
      fieldName,
      await this.device.files.createFormPart(file, fileName),
    );
    return formData;
  }

  /** Saves the response to `urlPath` at the relative file `path`. */
  async download(urlPath, path) {
    const { statusCode } = await this.device.files
      .download({
        url: this.apiUrl + urlPath,
        headers: this.getHeaders(),
        path,
      })
      .catch(cause => {
        throw new CodedError('network_error', `${urlPath} failed`, { cause });
      });
    if (statusCode !== 200) {
      throw createResponseError(statusCode, null, urlPath);
    }
  }

  /** @param {Omit<import('../device/types').SocketOptions, 'token'>} listeners */
  openSocket(urlPath, listeners) {
    return this.device.network.openSocket(
      this.apiUrl.replace(/^http/, 'ws') + urlPath,
      { token: this.token, ...listeners },
    );
  }

  getHeaders() {
    return this.token ? { Authorization: `Bearer ${this.token}` } : {};
  }
}

import { accountHandlers, joinBusiness } from './accountHandlers';
import { findOperation } from './contract';
import { FEE_RATES, USER_EMAIL, USER_ID } from './defaults';
import { estimateHandlers, GENERATED_DRAFT } from './estimateHandlers';
import { MemoryRecords } from './MemoryRecords';
import { Refusal, refuseIf } from './Refusal';
import { syncHandlers } from './syncHandlers';

export const API_URL = 'https://api.chalkline.example';

const HANDLERS = { ...accountHandlers, ...estimateHandlers, ...syncHandlers };

async function readBody(request) {
  const contentType = request.headers.get('Content-Type') ?? '';
  if (contentType.startsWith('multipart/')) {
    return Object.fromEntries(await request.formData());
  }
  return contentType ? request.json() : undefined;
}

function rejectOnAbort(signal) {
  return new Promise((resolve, reject) =>
    signal.addEventListener('abort', () => reject(signal.reason)),
  );
}

/**
 * The API for one user, in memory, for Jest. It has only the rules that screens depend on; the Go
 * server's tests cover the rest. Requests and responses are checked against openapi.yaml.
 */
export class MemoryApi {
  /** Write to it as a teammate, the client or the processor would: the app is told at once. */
  records = new MemoryRecords(() => this.announceCursor());
  /** Uploads by capture id, proposal PDFs by estimate id, and `logo`. */
  files = new Map();
  receivedInvitations = [];
  generatedDraft = GENERATED_DRAFT;
  /** Throws a `Refusal` to reject one pushed change. */
  checkChange = () => {};

  requests = [];
  /** Bugs in a handler or a fixture. The app would take a thrown one for a network failure. */
  faults = [];
  appliedChanges = new Map();
  interceptors = new Map();
  sockets = new Set();

  /**
   * @param {object} [options]
   * @param {object | null} [options.business] Fields of the business; null for a user without one.
   * @param {object} [options.account] Fields of the account, such as `role` or `paymentsEnabled`.
   */
  constructor({ business = {}, account = {} } = {}) {
    this.account = {
      ...FEE_RATES,
      userId: USER_ID,
      email: USER_EMAIL,
      businessId: null,
      role: null,
      paymentsEnabled: true,
      assistantEnabled: true,
      transcriptionEnabled: true,
      ...account,
    };
    if (business) {
      joinBusiness(this, account.role ?? 'owner', business);
    }
  }

  /**
   * Adds an estimate, with a new client unless `clientId` is given.
   *
   * @param {object} [fields] Estimate fields, and the fields of its `client`, `lineItems`,
   *   `captures` and `paymentRequests`.
   */
  addEstimate({
    client,
    lineItems,
    captures,
    paymentRequests,
    ...fields
  } = {}) {
    const { records } = this;
    const clientId = fields.clientId ?? records.create('client', client).id;
    const { id } = records.create('estimate', { ...fields, clientId });
    const addChildren = (entity, children = []) =>
      children.forEach(child =>
        records.create(entity, { ...child, estimateId: id }),
      );
    addChildren('lineItem', lineItems);
    addChildren('capture', captures);
    addChildren('paymentRequest', paymentRequests);
    return records.get('estimate', id);
  }

  /** @returns {object[]} The body of each `operationId` request so far. */
  getRequestBodies(operationId) {
    return this.requests
      .filter(request => request.operationId === operationId)
      .map(request => request.body);
  }

  /**
   * Wraps the next `operationId` request.
   *
   * @param {(handle: () => any) => any} interceptor Returns the body, or throws.
   */
  interceptNext(operationId, interceptor) {
    const interceptors = this.interceptors.get(operationId) ?? [];
    this.interceptors.set(operationId, [...interceptors, interceptor]);
  }

  refuseNext(operationId, statusCode, code, fields) {
    this.interceptNext(operationId, () => {
      throw new Refusal(statusCode, code, fields);
    });
  }

  /** The next request takes effect, but the connection fails before its response. */
  dropNextResponse(operationId) {
    this.interceptNext(operationId, handle => {
      handle();
      return Response.error();
    });
  }

  /** @returns {() => void} Lets the next request proceed. */
  holdNext(operationId) {
    let release;
    const released = new Promise(resolve => {
      release = resolve;
    });
    this.interceptNext(operationId, handle => released.then(handle));
    return release;
  }

  /** Closes every WebSocket from the server's side. */
  closeSockets() {
    const sockets = [...this.sockets];
    this.sockets.clear();
    sockets.forEach(socket => socket.onClose());
  }

  fetch = async request => {
    const response = await Promise.race([
      rejectOnAbort(request.signal),
      this.respond(request).catch(fault => {
        this.faults.push(fault);
        return Response.error();
      }),
    ]);
    if (response.type === 'error') {
      throw new TypeError('Network request failed');
    }
    return response;
  };

  openSocket = (url, socket) => {
    this.sockets.add(socket);
    this.announceCursor();
    return { close: () => this.sockets.delete(socket) };
  };

  announceCursor() {
    if (this.sockets.size === 0 || this.isAnnouncementDue) {
      return;
    }
    this.isAnnouncementDue = true;
    Promise.resolve().then(() => {
      this.isAnnouncementDue = false;
      const text = JSON.stringify({ cursor: this.records.cursor });
      this.sockets.forEach(socket => socket.onMessage(text));
    });
  }

  async respond(request) {
    const url = new URL(request.url);
    const operation = findOperation(request.method, url.pathname);
    const { operationId, id, statusCode: status } = operation;
    const body = await readBody(request);
    operation.checkRequest(body);
    this.requests.push({ operationId, body });

    const handle = () => {
      const hasToken = request.headers.has('Authorization');
      refuseIf(!operation.isPublic && !hasToken, 401, 'unauthorized');
      return HANDLERS[operationId](this, { id, body, query: url.searchParams });
    };
    const interceptor = this.interceptors.get(operationId)?.shift();
    try {
      const result = await (interceptor ? interceptor(handle) : handle());
      if (result instanceof Response) {
        return result;
      }
      if (status === 204 || result instanceof Blob) {
        return new Response(status === 204 ? null : result, { status });
      }
      operation.checkResponse(result);
      return Response.json(result, { status });
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      operation.checkError(error.body);
      return Response.json(error.body, { status: error.statusCode });
    }
  }
}

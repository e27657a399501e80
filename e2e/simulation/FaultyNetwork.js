import WebSocket from 'ws';

const FAULT_WEIGHTS = {
  none: 15,
  dropRequest: 1,
  dropResponse: 2,
  duplicate: 2,
  unavailable: 1,
};

/** The transport of one phone: the real server, behind a connection that misbehaves. */
export class FaultyNetwork {
  isReliable = true;

  /**
   * @param {import('./Random').Random} random
   * @param {(results: object[]) => void} onPush Sees each push that the server
   *   answered, whether or not the phone does.
   */
  constructor(random, onPush) {
    this.random = random;
    this.onPush = onPush;
  }

  fetch = async request => {
    const fault = this.isReliable
      ? 'none'
      : this.random.pickWeightedKey(FAULT_WEIGHTS);
    if (fault === 'dropRequest') {
      throw new TypeError('Network request failed');
    }
    if (fault === 'unavailable') {
      return new Response('Bad Gateway', { status: 502 });
    }
    const { url, method, headers } = request;
    const isPush = method === 'POST' && url.endsWith('/sync');
    const body = method === 'GET' ? undefined : await request.arrayBuffer();
    // Without the abort signal, a request that the phone gives up on still reaches the server.
    const send = async () => {
      const response = await fetch(url, { method, headers, body });
      if (isPush && response.ok) {
        this.onPush((await response.clone().json()).results);
      }
      return response;
    };
    const [response] = await Promise.all(
      fault === 'duplicate' && isPush ? [send(), send()] : [send()],
    );
    if (fault === 'dropResponse' || request.signal.aborted) {
      throw new TypeError('Network request failed');
    }
    return response;
  };

  openSocket = (url, { token, onOpen, onMessage, onClose }) => {
    // The preview's proxy turns the query parameter into the Authorization header.
    const socket = new WebSocket(`${url}?token=${token}`);
    socket.on('open', onOpen);
    socket.on('message', data => onMessage(String(data)));
    socket.on('close', onClose);
    socket.on('error', () => {});
    return {
      close() {
        socket.removeAllListeners('message').removeAllListeners('close');
        socket.terminate();
      },
    };
  };
}

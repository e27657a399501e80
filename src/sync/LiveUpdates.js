import { getBackoffDelay } from './backoff';

/** Keeps the WebSocket open. Its first message has the current cursor, so a reconnect catches up. */
export class LiveUpdates {
  socket = null;
  timer = null;
  failureCount = 0;

  /**
   * @param {object} options
   * @param {import('../api/createApi').Api} options.api
   * @param {(cursor: number) => void} options.onCursor
   * @param {() => void} options.onDisconnect
   */
  constructor({ api, onCursor, onDisconnect }) {
    Object.assign(this, { api, onCursor, onDisconnect });
  }

  connect() {
    if (this.socket) {
      return;
    }
    clearTimeout(this.timer);
    this.socket = this.api.openLiveUpdates({
      onOpen: () => {},
      onMessage: text => {
        this.failureCount = 0;
        this.onCursor(JSON.parse(text).cursor);
      },
      onClose: () => {
        this.socket = null;
        this.failureCount += 1;
        this.timer = setTimeout(
          () => this.connect(),
          getBackoffDelay(this.failureCount),
        );
        this.onDisconnect();
      },
    });
  }

  disconnect() {
    clearTimeout(this.timer);
    this.socket?.close();
    this.socket = null;
    this.failureCount = 0;
  }
}

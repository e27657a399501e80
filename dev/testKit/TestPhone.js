import { createStore } from '../../src/store/createStore';
import { startSession, stopSession } from '../../src/store/sessionLifecycle';

/** The app without its screens: the real store, sync engine and SQLite on a test device. */
export class TestPhone {
  store = null;

  /**
   * @param {{device: import('../../src/device/types').Device, controls: object}} testDevice
   * @param {string} apiUrl
   */
  constructor({ device, controls }, apiUrl) {
    Object.assign(this, { device, controls, apiUrl });
  }

  dispatch = action => this.store.dispatch(action);

  select = (selector, ...args) => selector(this.store.getState(), ...args);

  /** Resolves once `selector` returns a truthy value. Jest's timeout bounds the wait. */
  waitUntil = selector =>
    new Promise(resolve => {
      const checkState = () => {
        if (this.select(selector)) {
          unsubscribe();
          resolve();
        }
      };
      const unsubscribe = this.store.subscribe(checkState);
      checkState();
    });

  /** Resolves once the session is restored, which is when the first screen would show. */
  async start() {
    this.store = createStore({ device: this.device, apiUrl: this.apiUrl });
    await this.dispatch(startSession());
  }

  async stop() {
    await this.store?.dispatch(stopSession());
  }

  async restart() {
    await this.stop();
    await this.start();
  }
}

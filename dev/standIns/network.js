/**
 * Puts the simulator's airplane mode in front of a transport.
 *
 * @param {{fetch: Function, openSocket: Function}} transport
 * @returns {import('../../src/device/types').Network}
 */
export function createNetwork(simulator, transport) {
  function assertOnline() {
    if (!simulator.getState().isOnline) {
      throw new TypeError('Network request failed');
    }
  }

  async function fetchResponse(...args) {
    assertOnline();
    const response = await transport.fetch(...args);
    assertOnline();
    return response;
  }

  function openSocket(url, options) {
    if (!simulator.getState().isOnline) {
      const timer = setTimeout(options.onClose);
      return { close: () => clearTimeout(timer) };
    }
    let isClosed = false;
    const unsubscribe = simulator.subscribeToField('isOnline', reportClose);
    const socket = transport.openSocket(url, {
      ...options,
      onClose: reportClose,
    });

    function close() {
      isClosed = true;
      unsubscribe();
      socket.close();
    }

    function reportClose() {
      if (!isClosed) {
        close();
        options.onClose();
      }
    }

    return { close };
  }

  function subscribe(listener) {
    listener(simulator.getState().isOnline);
    return simulator.subscribeToField('isOnline', listener);
  }

  return { fetch: fetchResponse, openSocket, subscribe };
}

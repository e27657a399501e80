import NetInfo from '@react-native-community/netinfo';

function openSocket(url, { token, onOpen, onMessage, onClose }) {
  const socket = new WebSocket(url, null, {
    headers: { Authorization: `Bearer ${token}` },
  });
  socket.onopen = () => onOpen();
  socket.onmessage = event => onMessage(event.data);
  socket.onclose = () => onClose();
  return {
    close() {
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    },
  };
}

function subscribe(listener) {
  let wasOnline;
  return NetInfo.addEventListener(({ isConnected }) => {
    // `isConnected` is null while unknown, when a request is worth trying.
    const isOnline = isConnected !== false;
    if (isOnline !== wasOnline) {
      wasOnline = isOnline;
      listener(isOnline);
    }
  });
}

/** @returns {import('./types').Network} */
export function createNetwork() {
  // By default NetInfo polls a third party's server to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return { fetch: (...args) => global.fetch(...args), openSocket, subscribe };
}

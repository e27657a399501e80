function openSocket(url, { token, onOpen, onMessage, onClose }) {
  // The preview's proxy moves the token into the Authorization header.
  const socket = new WebSocket(`${url}?${new URLSearchParams({ token })}`);
  socket.onopen = () => onOpen();
  socket.onmessage = event => onMessage(event.data);
  socket.onclose = () => onClose();
  return { close: () => socket.close() };
}

export const transport = { fetch: (...args) => fetch(...args), openSocket };

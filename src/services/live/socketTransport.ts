import type { LiveMessage } from '../../types/api';

const PING_INTERVAL_MS = 25_000;

/** How long `ready` or a `pong` may take. A socket has no read timeout of its own. */
const RESPONSE_TIMEOUT_MS = 10_000;

interface SocketListener {
  onMessage(message: LiveMessage): void;
  /** Called at most once. `code` is undefined if the server stopped responding. */
  onClose(code?: number): void;
}

/** Opens one connection. Returns a function that closes it without calling `onClose`. */
export function openSocket(
  apiUrl: string,
  accessToken: string,
  listener: SocketListener,
): () => void {
  const url = `${apiUrl.replace(/^http/, 'ws')}/live`;
  const socket = new WebSocket(url, ['bearer', accessToken]);
  let timer = setTimeout(handleClose, RESPONSE_TIMEOUT_MS);

  function close(): void {
    clearTimeout(timer);
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  function handleClose(code?: number): void {
    close();
    listener.onClose(code);
  }

  function sendPing(): void {
    timer = setTimeout(() => handleClose(), RESPONSE_TIMEOUT_MS);
    socket.send('ping');
  }

  socket.onmessage = event => {
    clearTimeout(timer);
    timer = setTimeout(sendPing, PING_INTERVAL_MS);
    listener.onMessage(JSON.parse(event.data));
  };
  socket.onclose = event => handleClose(event.code);

  return close;
}

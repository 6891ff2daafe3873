import { session } from '../session';
import type { Schemas } from '../types';

const PING_INTERVAL_MS = 20_000;
const MAX_RECONNECT_DELAY_MS = 15_000;
const INVALID_TOKEN_CLOSE_CODE = 4401;

interface SocketHandlers {
  onMessage: (message: Schemas['StaffMessage']) => void;
  onDisconnect: () => void;
}

/** Keeps the staff socket connected until the returned function is called. */
export function connectLiveSocket({
  onMessage,
  onDisconnect,
}: SocketHandlers): () => void {
  let socket: WebSocket | undefined;
  let pingTimer: number | undefined;
  let reconnectTimer: number | undefined;
  let failureCount = 0;
  let isStopped = false;

  function closeSocket() {
    clearInterval(pingTimer);
    clearTimeout(reconnectTimer);
    if (socket) {
      socket.onclose = null;
      socket.onmessage = null;
      socket.close();
    }
  }

  function scheduleReconnect(isTokenInvalid: boolean) {
    closeSocket();
    if (isStopped) {
      return;
    }
    // One drop is routine, since the server closes the socket when its token expires.
    if (failureCount > 0) {
      onDisconnect();
    }
    const delayMs = Math.min(500 * 2 ** failureCount++, MAX_RECONNECT_DELAY_MS);
    reconnectTimer = window.setTimeout(
      () => connect(isTokenInvalid),
      delayMs * (0.5 + Math.random() / 2),
    );
  }

  function openSocket(accessToken: string) {
    if (isStopped) {
      return;
    }
    let isAwaitingReply = true;
    socket = new WebSocket(
      `${window.location.origin.replace('http', 'ws')}/staff/live`,
      ['bearer', accessToken],
    );
    socket.onclose = event =>
      scheduleReconnect(event.code === INVALID_TOKEN_CLOSE_CODE);
    socket.onmessage = event => {
      failureCount = 0;
      isAwaitingReply = false;
      onMessage(JSON.parse(event.data));
    };
    pingTimer = window.setInterval(() => {
      if (isAwaitingReply) {
        scheduleReconnect(false);
      } else {
        isAwaitingReply = true;
        socket?.send('ping');
      }
    }, PING_INTERVAL_MS);
  }

  function connect(isTokenInvalid: boolean) {
    const pendingToken = isTokenInvalid
      ? session.refreshToken()
      : session.getToken();
    pendingToken.then(openSocket, () => scheduleReconnect(isTokenInvalid));
  }

  connect(false);
  return () => {
    isStopped = true;
    closeSocket();
  };
}

import type { LiveMessage } from '../../types/api';
import { getBackoffDelayMs } from '../backoff';
import type { Authenticator } from '../http/authenticator';
import { runInBackground } from '../runInBackground';
import { openSocket } from './socketTransport';

const CLOSE_CODE_UNAUTHORIZED = 4401;
const CLOSE_CODE_SUSPENDED = 4403;

interface Dependencies {
  apiUrl: string;
  authenticator: Pick<Authenticator, 'getTokens' | 'refresh'>;
  /** The socket is subscribed. Messages sent before this moment were missed. */
  onReady(): void;
  onMessage(message: LiveMessage): void;
  onSuspended(): void;
}

interface LiveConnection {
  /** Replaces the socket at once, skipping any backoff. */
  reconnect(): void;
  close(): void;
}

/** Keeps one socket open until `close`. */
export function openLiveConnection(dependencies: Dependencies): LiveConnection {
  const { apiUrl, authenticator } = dependencies;
  let closeSocket: (() => void) | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function close(): void {
    clearTimeout(retryTimer);
    closeSocket?.();
  }

  function handleMessage(message: LiveMessage): void {
    if (message.type === 'ready') {
      failureCount = 0;
      dependencies.onReady();
    } else {
      dependencies.onMessage(message);
    }
  }

  function handleClose(accessToken: string, code?: number): void {
    if (code === CLOSE_CODE_SUSPENDED) {
      dependencies.onSuspended();
      return;
    }
    failureCount += 1;
    retryTimer = setTimeout(reconnect, getBackoffDelayMs(failureCount));
    if (code === CLOSE_CODE_UNAUTHORIZED) {
      runInBackground(authenticator.refresh(accessToken));
    }
  }

  function reconnect(): void {
    close();
    const accessToken = authenticator.getTokens()?.accessToken;
    if (accessToken) {
      closeSocket = openSocket(apiUrl, accessToken, {
        onMessage: handleMessage,
        onClose: code => handleClose(accessToken, code),
      });
    }
  }

  reconnect();
  return { reconnect, close };
}

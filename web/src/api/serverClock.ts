import { useEffect, useState, useSyncExternalStore } from 'react';
import { createStore } from '../utils/store';

/** A smaller change is network latency, and is not worth a render. */
const OFFSET_TOLERANCE_MS = 2000;
const clockOffsetMs = createStore(0);

export function recordServerTime(response: Response): void {
  const offsetMs =
    Date.parse(response.headers.get('X-Server-Time') ?? '') - Date.now();
  if (Math.abs(offsetMs - clockOffsetMs.getState()) > OFFSET_TOLERANCE_MS) {
    clockOffsetMs.setState(offsetMs);
  }
}

export function getServerNow(): number {
  return Date.now() + clockOffsetMs.getState();
}

/** Returns the server's time in epoch milliseconds, and renders again every `intervalMs`. */
export function useServerNow(intervalMs = 15_000): number {
  const [, setTickCount] = useState(0);
  useSyncExternalStore(clockOffsetMs.subscribe, clockOffsetMs.getState);
  useEffect(() => {
    const timer = setInterval(
      () => setTickCount(count => count + 1),
      intervalMs,
    );
    return () => clearInterval(timer);
  }, [intervalMs]);
  return getServerNow();
}

interface Ticker {
  /** Calls `listener` once per interval. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

/** Creates one shared interval, so that all timers on screen change together. */
export function createTicker(intervalMs: number): Ticker {
  const listeners = new Set<() => void>();
  let timer: ReturnType<typeof setInterval> | undefined;

  return {
    subscribe(listener) {
      listeners.add(listener);
      timer ??= setInterval(
        () => listeners.forEach(notify => notify()),
        intervalMs,
      );
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
          clearInterval(timer);
          timer = undefined;
        }
      };
    },
  };
}

interface Store<State> {
  getState: () => State;
  setState: (state: State) => void;
  subscribe: (listener: () => void) => () => void;
}

/** An observable value, in the shape that `useSyncExternalStore` reads. */
export function createStore<State>(initialState: State): Store<State> {
  let state = initialState;
  const listeners = new Set<() => void>();
  return {
    getState: () => state,
    setState(nextState) {
      state = nextState;
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

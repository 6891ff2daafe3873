import { AppState } from 'react-native';
import type { AppStateStatus } from 'react-native';

/** Replaces the state of AppState with one that the returned function changes. */
export function simulateAppState(): (status: AppStateStatus) => void {
  const listeners = new Set<(status: AppStateStatus) => void>();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return status => {
    AppState.currentState = status;
    listeners.forEach(listener => listener(status));
  };
}

import { AppState } from 'react-native';

import type { AppLifecycle } from '../adapters';

// An "inactive" iOS app is still visible, for example under a system prompt.
function isInForeground(): boolean {
  return AppState.currentState !== 'background';
}

export const lifecycle: AppLifecycle = {
  isInForeground,
  subscribe(listener) {
    let wasInForeground = isInForeground();
    const subscription = AppState.addEventListener('change', () => {
      if (isInForeground() !== wasInForeground) {
        wasInForeground = isInForeground();
        listener(wasInForeground);
      }
    });
    return () => subscription.remove();
  },
};

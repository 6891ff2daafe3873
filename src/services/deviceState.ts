import { focusManager, onlineManager } from '@tanstack/react-query';

import type { Adapters } from '../platform/adapters';
import type { ConnectionStore } from '../stores/connectionStore';

/** Reports the phone's connection and foreground state to the store and to react-query. */
export function watchDeviceState(
  { network, lifecycle }: Pick<Adapters, 'network' | 'lifecycle'>,
  connectionStore: ConnectionStore,
): () => void {
  const unsubscribeFromNetwork = network.subscribe(isOnline => {
    onlineManager.setOnline(isOnline);
    connectionStore.setState({ isOnline });
  });
  const unsubscribeFromLifecycle = lifecycle.subscribe(isInForeground =>
    focusManager.setFocused(isInForeground),
  );

  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromLifecycle();
  };
}

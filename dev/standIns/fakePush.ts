import type {
  LiveMessageSource,
  NotificationListener,
} from '../../src/platform/pushGateway';

/** Adds on-demand messages to those that the production gateway gets from the socket. */
export function createFakePush() {
  const listeners = new Set<NotificationListener>();

  const emitNotification: NotificationListener = notification =>
    listeners.forEach(listener => listener(notification));

  function extendSource(source: LiveMessageSource): LiveMessageSource {
    return {
      getText: notification => source.getText(notification),
      subscribe(listener) {
        const unsubscribe = source.subscribe(listener);
        listeners.add(listener);
        return () => {
          unsubscribe();
          listeners.delete(listener);
        };
      },
    };
  }

  return { emitNotification, extendSource };
}

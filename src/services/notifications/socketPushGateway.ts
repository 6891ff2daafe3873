import type { Adapters } from '../../platform/adapters';
import type {
  LiveMessageSource,
  PushGateway,
} from '../../platform/pushGateway';
import { runInBackground } from '../runInBackground';

/** There is no push vendor, so the handle only names the channel. */
const PUSH_HANDLE = 'socket';

/**
 * The production gateway. While `onMessage` has a listener, a notification goes to it
 * in the foreground and to the system otherwise. It cannot wake a closed app.
 */
export function createSocketPushGateway(
  source: LiveMessageSource,
  adapters: Pick<Adapters, 'lifecycle' | 'localNotifications'>,
): PushGateway {
  const { lifecycle, localNotifications } = adapters;

  return {
    async register() {
      return (await localNotifications.requestPermission())
        ? PUSH_HANDLE
        : null;
    },

    onMessage: listener =>
      source.subscribe(notification => {
        if (lifecycle.isInForeground()) {
          listener(notification);
          return;
        }
        runInBackground(
          localNotifications.show({
            ...source.getText(notification),
            id: notification.id,
            payload: JSON.stringify(notification),
          }),
        );
      }),

    onOpen: listener =>
      localNotifications.onOpen(payload => listener(JSON.parse(payload))),
  };
}

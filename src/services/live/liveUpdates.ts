import type { QueryClient } from '@tanstack/react-query';

import type { Adapters } from '../../platform/adapters';
import type { ConnectionStore } from '../../stores/connectionStore';
import type { LiveMessage, Rules } from '../../types/api';
import { MINUTE_MS } from '../../utils/time';
import type { Authenticator } from '../http/authenticator';
import type { NotificationFeed } from '../notifications/notificationFeed';
import { runInBackground } from '../runInBackground';
import type { ServerClock } from '../serverClock';
import type { Session } from '../session';
import type { Trips } from '../trips/trips';
import { applyMessageToCache } from './cacheUpdates';
import { openLiveConnection } from './liveConnection';

export interface LiveUpdateDependencies {
  adapters: Pick<Adapters, 'apiUrl' | 'lifecycle'>;
  authenticator: Authenticator;
  clock: ServerClock;
  stores: { connection: ConnectionStore };
  notificationFeed: NotificationFeed;
  queryClient: QueryClient;
  session: Session;
  trips: Trips;
}

/** Applies socket messages, and catches up after each reconnect. Returns the stop function. */
export function startLiveUpdates(
  dependencies: LiveUpdateDependencies,
  rules: Rules,
): () => void {
  const { adapters, clock, notificationFeed, queryClient, session, trips } =
    dependencies;

  function resynchronize(): void {
    runInBackground(queryClient.invalidateQueries());
    runInBackground(session.refreshProvider());
    runInBackground(notificationFeed.fetchMissed());
    runInBackground(trips.uploadQueuedData());
    runInBackground(trips.refreshActiveTrip());
  }

  function handleMessage(message: LiveMessage): void {
    const closingSoonUntilMs =
      clock.getNowMs() + rules.closingSoonMin * MINUTE_MS;
    applyMessageToCache(queryClient, message, closingSoonUntilMs);
    if (message.type === 'notification.created') {
      notificationFeed.publish(message.notification);
    } else if (message.type === 'appointment.cancelled') {
      runInBackground(trips.markCancelled(message.appointmentId));
    } else if (message.type === 'appointment.updated') {
      runInBackground(trips.refreshTrip(message.appointmentId));
    }
  }

  const connection = openLiveConnection({
    apiUrl: adapters.apiUrl,
    authenticator: dependencies.authenticator,
    onReady: resynchronize,
    onMessage: handleMessage,
    onSuspended: () => runInBackground(session.end('suspended')),
  });

  /** After the background or a network change, a socket may be dead without having closed. */
  function reconnectIfReachable(isReachable: boolean): void {
    if (isReachable) {
      connection.reconnect();
      runInBackground(trips.uploadQueuedData());
    }
  }

  const unsubscribeFromLifecycle =
    adapters.lifecycle.subscribe(reconnectIfReachable);
  const unsubscribeFromConnection = dependencies.stores.connection.subscribe(
    (state, previous) =>
      reconnectIfReachable(state.isOnline && !previous.isOnline),
  );

  return () => {
    unsubscribeFromLifecycle();
    unsubscribeFromConnection();
    connection.close();
  };
}

import { createSystemTexts } from '../i18n/systemTexts';
import type { Adapters } from '../platform/adapters';
import { createConnectionStore } from '../stores/connectionStore';
import { createNotificationStore } from '../stores/notificationStore';
import { createSessionStore } from '../stores/sessionStore';
import { createSettingsStore } from '../stores/settingsStore';
import { createTripStore } from '../stores/tripStore';
import { createApi } from './api';
import { createBids } from './bids';
import { watchDeviceState } from './deviceState';
import { Authenticator } from './http/authenticator';
import { createHttpClient } from './http/httpClient';
import { NotificationFeed } from './notifications/notificationFeed';
import { ProviderServices } from './providerServices';
import { createQueries } from './queries/createQueries';
import { createQueryClient } from './queries/queryClient';
import { runInBackground } from './runInBackground';
import { ServerClock } from './serverClock';
import { createSession, type Session } from './session';
import { createTrips } from './trips/trips';

export type Services = ReturnType<typeof createServices>;

/** Builds and starts everything outside React, so tracking runs with no screen mounted. */
export function createServices(adapters: Adapters) {
  const { storage } = adapters;
  const stores = {
    connection: createConnectionStore(),
    notification: createNotificationStore(),
    session: createSessionStore(),
    settings: createSettingsStore(storage),
    trip: createTripStore(),
  };
  const texts = createSystemTexts(stores.settings, adapters.deviceLocale);
  const clock = new ServerClock(adapters.clock, storage);

  const http = createHttpClient(adapters.apiUrl, clock);
  const authenticator = new Authenticator(http, adapters.tokenStorage, reason =>
    runInBackground(session.end(reason)),
  );
  const api = createApi(authenticator.send, http());
  const queryClient = createQueryClient();
  const queries = createQueries(api, queryClient);
  const common = { adapters, api, clock, queries, queryClient, stores };

  const bids = createBids(api, queryClient, stores.connection);
  const trips = createTrips({
    ...common,
    store: stores.trip,
    getNotice: texts.getTrackingNotice,
  });

  const notificationFeed = new NotificationFeed({
    api,
    clock,
    storage,
    getPrefs: () => queryClient.getQueryData(queries.device().queryKey)?.prefs,
  });
  const pushGateway = adapters.createPushGateway({
    subscribe: listener => notificationFeed.subscribe(listener),
    getText: texts.getNotificationText,
  });

  const providerServices = new ProviderServices();
  const session: Session = createSession({
    api,
    authenticator,
    storage,
    store: stores.session,
    startProviderServices: provider =>
      providerServices.start(
        {
          ...common,
          authenticator,
          notificationFeed,
          pushGateway,
          session,
          trips,
        },
        provider,
      ),
    stopProviderServices: () => providerServices.stop(),
  });

  const stopWatchingDevice = watchDeviceState(adapters, stores.connection);
  const stopWatchingTaps = pushGateway.onOpen(opened =>
    stores.notification.setState({ opened }),
  );
  const ready = Promise.allSettled([
    clock.load(),
    stores.settings.persist.rehydrate(),
  ]).then(session.restore);

  return {
    ...common,
    bids,
    session,
    trips,
    /** Resolves when the session's status is no longer `restoring`. */
    ready,
    /** Stops every timer, subscription and connection, as the end of the process would. */
    dispose(): Promise<void> {
      stopWatchingDevice();
      stopWatchingTaps();
      return providerServices.stop();
    },
  };
}

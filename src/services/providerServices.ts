import type { Adapters } from '../platform/adapters';
import type { NotificationStore } from '../stores/notificationStore';
import type { ProviderProfile } from '../types/api';
import {
  startLiveUpdates,
  type LiveUpdateDependencies,
} from './live/liveUpdates';
import {
  startDeviceRegistration,
  type DeviceRegistrationDependencies,
} from './notifications/deviceRegistration';
import { openOfflineCache } from './queries/offlineCache';

type Dependencies = LiveUpdateDependencies &
  DeviceRegistrationDependencies & {
    adapters: Adapters;
    stores: { notification: NotificationStore };
  };

/** The services that run only while a provider is signed in. */
export class ProviderServices {
  private readonly stopFunctions: (() => Promise<void> | void)[] = [];

  async start(
    dependencies: Dependencies,
    provider: ProviderProfile,
  ): Promise<void> {
    const { adapters, clock, notificationFeed, queryClient, stores, trips } =
      dependencies;

    await notificationFeed.load();
    this.stopFunctions.push(
      await openOfflineCache(queryClient, adapters, clock),
    );
    this.stopFunctions.push(await trips.open(provider));
    this.stopFunctions.push(
      dependencies.pushGateway.onMessage(banner =>
        stores.notification.setState({ banner }),
      ),
      () => stores.notification.setState({ banner: null, opened: null }),
      startDeviceRegistration(dependencies),
      startLiveUpdates(dependencies, provider.rules),
    );
  }

  /** Stops whatever has started, in reverse order. */
  async stop(): Promise<void> {
    const stopFunctions = this.stopFunctions.splice(0).reverse();
    await Promise.all(stopFunctions.map(stop => stop()));
  }
}

import type { QueryClient } from '@tanstack/react-query';

import type { Adapters } from '../../platform/adapters';
import { isFinalStatus } from '../../stores/localTrip';
import type { ProviderProfile } from '../../types/api';
import type { Api } from '../api';
import { invalidateAssignment } from '../live/cacheUpdates';
import { invalidateKeys } from '../queries/queryClient';
import { queryKeys } from '../queries/queryKeys';
import { runInBackground } from '../runInBackground';
import type { ServerClock } from '../serverClock';
import { trackActiveTrip } from './activeTripTracking';
import type { TrackerDependencies } from './tracker';
import { TripRegistry } from './tripRegistry';

export interface ProviderTripDependencies extends Omit<
  TrackerDependencies,
  'rules' | 'onPoint'
> {
  adapters: Adapters;
  api: Api;
  clock: ServerClock;
  queryClient: QueryClient;
}

/** Loads `provider`'s stored trips, and resumes their uploads and tracking until `close`. */
export async function openProviderTrips(
  dependencies: ProviderTripDependencies,
  provider: ProviderProfile,
) {
  const { adapters, queryClient, refreshAccess } = dependencies;
  const { rules } = provider;
  const registry = new TripRegistry({
    ...dependencies,
    providerId: provider.id,
    storage: adapters.storage,
    maxBatchSize: rules.pointBatchMaxLength,
    onServerStatusChange: (appointmentId, status) => {
      invalidateAssignment(queryClient, appointmentId);
      if (isFinalStatus(status)) {
        invalidateKeys(queryClient, queryKeys.invoices);
      }
    },
  });

  // If access cannot be read, the tracker starts paused and polls for it.
  await refreshAccess().catch(() => undefined);
  await registry.load();
  const stopTracking = trackActiveTrip({ ...dependencies, registry, rules });
  const unsubscribe = adapters.lifecycle.subscribe(() =>
    runInBackground(refreshAccess()),
  );

  return {
    registry,
    close(): Promise<void> {
      unsubscribe();
      stopTracking();
      return registry.close();
    },
  };
}

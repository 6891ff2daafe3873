import { isFinalStatus, type StepType } from '../../stores/localTrip';
import {
  getLocationProblem,
  selectActiveTrip,
  type LocationProblem,
} from '../../stores/tripStore';
import type { Assignment, ProviderProfile } from '../../types/api';
import { invalidateAssignment } from '../live/cacheUpdates';
import type { Queries } from '../queries/createQueries';
import { createSerialExecutor } from '../storage/serialExecutor';
import { createLocationAccess } from './locationAccess';
import {
  openProviderTrips,
  type ProviderTripDependencies,
} from './providerTrips';
import type { TripRecorder } from './tripRecorder';
import type { TripRegistry } from './tripRegistry';

type StartTripResult = 'started' | 'anotherTripRunning' | LocationProblem;

interface Dependencies extends Omit<ProviderTripDependencies, 'refreshAccess'> {
  queries: Queries;
}

export type Trips = ReturnType<typeof createTrips>;

/** The trip operations that screens and the socket call. All of them work offline. */
export function createTrips(dependencies: Dependencies) {
  const { adapters, clock, queries, queryClient, store } = dependencies;
  const access = createLocationAccess(adapters.location, store);
  const serializeStarts = createSerialExecutor();
  let registry: TripRegistry | null = null;

  function getRegistry(): TripRegistry {
    if (!registry) {
      throw new Error('trip operations require a signed-in provider');
    }
    return registry;
  }

  function createStep(type: StepType) {
    const { position, signal } = store.getState();
    // An old position would tell staff that the driver was somewhere else.
    const coordinate = signal === 'good' ? position : null;
    return {
      type,
      at: clock.createTimestamp(),
      lat: coordinate?.lat,
      lng: coordinate?.lng,
    };
  }

  function beginTrip(
    appointmentId: string,
    begin: (recorder: TripRecorder) => Promise<void>,
  ): Promise<StartTripResult> {
    return serializeStarts(async () => {
      const activeTrip = selectActiveTrip(store.getState());
      if (activeTrip && activeTrip.appointmentId !== appointmentId) {
        return 'anotherTripRunning';
      }
      const problem = getLocationProblem(await access.refreshAccess());
      if (!problem) {
        await begin(getRegistry().getOrCreateRecorder(appointmentId));
      }
      return problem ?? 'started';
    });
  }

  /** Picks up a cancellation, or steps that staff or another phone recorded. */
  async function refreshTrip(appointmentId: string): Promise<void> {
    const recorder = registry?.getRecorder(appointmentId);
    if (recorder && !isFinalStatus(recorder.trip.status)) {
      const options = queries.assignment(appointmentId);
      await recorder.applyAssignment(await queryClient.fetchQuery(options));
    }
  }

  /** Resumes `provider`'s stored trips. The result stops them and keeps their data. */
  async function open(provider: ProviderProfile): Promise<() => Promise<void>> {
    const opened = await openProviderTrips(
      { ...dependencies, ...access },
      provider,
    );
    registry = opened.registry;
    return () => {
      registry = null;
      return opened.close();
    };
  }

  return {
    ...access,
    open,
    refreshTrip,

    startTrip: (appointmentId: string) =>
      beginTrip(appointmentId, recorder =>
        recorder.recordStep(createStep('en_route')),
      ),

    /** Continues a trip that was started on another phone. */
    resumeTrip: (assignment: Assignment) =>
      beginTrip(assignment.id, recorder =>
        recorder.applyAssignment(assignment),
      ),

    async recordStep(
      appointmentId: string,
      type: Exclude<StepType, 'en_route'>,
    ): Promise<void> {
      await getRegistry()
        .getRecorder(appointmentId)
        ?.recordStep(createStep(type));
    },

    async markCancelled(appointmentId: string): Promise<void> {
      await registry
        ?.getRecorder(appointmentId)
        ?.applyProgress({ status: 'cancelled' });
    },

    async refreshActiveTrip(): Promise<void> {
      const activeTrip = selectActiveTrip(store.getState());
      if (activeTrip) {
        await refreshTrip(activeTrip.appointmentId);
      }
    },

    /** Resolves when every queue is empty or its attempt has failed. */
    async uploadQueuedData(): Promise<void> {
      await registry?.uploadAll();
    },

    async retryUpload(appointmentId: string): Promise<void> {
      await getRegistry().getRecorder(appointmentId)?.retryRefusedEntries();
    },

    /** Deletes what the phone holds of a trip, including data that is not uploaded. */
    async discardTrip(appointmentId: string): Promise<void> {
      await getRegistry().removeTrip(appointmentId);
      invalidateAssignment(queryClient, appointmentId);
    },
  };
}

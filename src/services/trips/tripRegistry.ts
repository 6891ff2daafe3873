import type { KeyValueStorage } from '../../platform/adapters';
import { isFinalStatus, isRunningStatus } from '../../stores/localTrip';
import type { TripStore } from '../../stores/tripStore';
import type { AppointmentStatus } from '../../types/api';
import { DAY_MS } from '../../utils/time';
import type { Api } from '../api';
import type { ServerClock } from '../serverClock';
import { TripRecorder } from './tripRecorder';
import { listStoredAppointmentIds, TripStorage } from './tripStorage';

/** An ended trip outlives its upload so that a stale cached list shows its status. */
const ENDED_TRIP_RETENTION_MS = DAY_MS;

interface Dependencies {
  providerId: string;
  storage: KeyValueStorage;
  api: Pick<Api, 'uploadStep' | 'uploadPoints'>;
  clock: ServerClock;
  store: TripStore;
  maxBatchSize: number;
  onServerStatusChange(appointmentId: string, status: AppointmentStatus): void;
}

/** One provider's trips on this phone, mirrored into the trip store. */
export class TripRegistry {
  private readonly recorders = new Map<string, TripRecorder>();
  private isClosed = false;

  constructor(private readonly dependencies: Dependencies) {}

  async load(): Promise<void> {
    const { storage, providerId } = this.dependencies;
    for (const id of await listStoredAppointmentIds(storage, providerId)) {
      const recorder = this.getOrCreateRecorder(id);
      await recorder.load();
      if (this.isExpired(recorder)) {
        await this.removeTrip(id);
      }
    }
    this.publishState();
    void this.uploadAll();
  }

  getRecorder(appointmentId: string): TripRecorder | undefined {
    return this.recorders.get(appointmentId);
  }

  getOrCreateRecorder(appointmentId: string): TripRecorder {
    const { storage, providerId } = this.dependencies;
    const recorder =
      this.recorders.get(appointmentId) ??
      new TripRecorder({
        ...this.dependencies,
        appointmentId,
        storage: new TripStorage(storage, providerId, appointmentId),
        onChange: () => this.publishState(),
      });
    this.recorders.set(appointmentId, recorder);
    return recorder;
  }

  async uploadAll(): Promise<void> {
    const recorders = [...this.recorders.values()];
    await Promise.all(recorders.map(recorder => recorder.uploadQueue()));
  }

  async removeTrip(appointmentId: string): Promise<void> {
    const recorder = this.recorders.get(appointmentId);
    this.recorders.delete(appointmentId);
    await recorder?.close();
    await recorder?.storage.remove();
    this.publishState();
  }

  /** Empties the store and keeps the stored trips. */
  async close(): Promise<void> {
    const recorders = [...this.recorders.values()];
    this.recorders.clear();
    this.publishState();
    this.isClosed = true;
    await Promise.all(recorders.map(recorder => recorder.close()));
  }

  private isExpired({ trip, storage }: TripRecorder): boolean {
    const lastStepMs = Date.parse(trip.steps.at(-1)?.at ?? '') || 0;
    const ageMs = this.dependencies.clock.getNowMs() - lastStepMs;
    return (
      isFinalStatus(trip.status) &&
      storage.getPendingCount() === 0 &&
      ageMs > ENDED_TRIP_RETENTION_MS
    );
  }

  private publishState(): void {
    if (this.isClosed) {
      return;
    }
    const entries = [...this.recorders];
    this.dependencies.store.setState({
      trips: Object.fromEntries(entries.map(([id, { trip }]) => [id, trip])),
      pendingCounts: Object.fromEntries(
        entries.map(([id, { storage }]) => [id, storage.getPendingCount()]),
      ),
      isUploadFailing: entries.some(
        ([, { trip, isUploadFailing }]) =>
          isRunningStatus(trip.status) && isUploadFailing,
      ),
    });
  }
}

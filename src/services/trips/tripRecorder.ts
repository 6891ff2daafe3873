import {
  isRunningStatus,
  STATUS_BEFORE_STEP,
  type LocalTrip,
} from '../../stores/localTrip';
import type { AppointmentStatus, Assignment } from '../../types/api';
import type { Api } from '../api';
import { runInBackground } from '../runInBackground';
import { createSerialExecutor } from '../storage/serialExecutor';
import {
  addStep,
  createUnstartedTrip,
  mergeProgress,
  type TripProgress,
} from './tripProgress';
import type { QueuedPoint, QueuedStep, TripStorage } from './tripStorage';
import { TripUploader } from './tripUploader';

interface Dependencies {
  appointmentId: string;
  storage: TripStorage;
  api: Pick<Api, 'uploadStep' | 'uploadPoints'>;
  maxBatchSize: number;
  onChange(): void;
  onServerStatusChange(appointmentId: string, status: AppointmentStatus): void;
}

/** One trip's state and queue. Every change is stored before it is shown or sent. */
export class TripRecorder {
  trip: LocalTrip;
  private readonly uploader: TripUploader;
  readonly storage: TripStorage;
  private readonly serialize = createSerialExecutor();
  private serverStatus: AppointmentStatus | null = null;
  private isClosed = false;

  constructor(private readonly dependencies: Dependencies) {
    this.trip = createUnstartedTrip(dependencies.appointmentId);
    this.storage = dependencies.storage;
    this.uploader = new TripUploader({
      ...dependencies,
      onAcknowledged: result => this.handleAcknowledgement(result),
      onRefused: refusal => this.update(trip => ({ ...trip, refusal })),
      onProgress: dependencies.onChange,
    });
  }

  get isUploadFailing(): boolean {
    return this.uploader.isFailing || Boolean(this.trip.refusal?.stepType);
  }

  /** The queue is written before the trip, so it may hold a step that the trip lacks. */
  async load(): Promise<void> {
    const storedTrip = (await this.storage.load()) ?? this.trip;
    this.trip = this.storage.queue
      .getFirst(Infinity)
      .flatMap(entry => ('step' in entry ? entry.step : []))
      .reduce(addStep, storedTrip);
  }

  /** Ignores a step that does not follow the current status, such as a double tap. */
  recordStep(step: QueuedStep): Promise<void> {
    return this.serialize(async () => {
      if (this.trip.status !== STATUS_BEFORE_STEP[step.type]) {
        return;
      }
      await this.storage.queue.append({ step });
      this.trip = addStep(this.trip, step);
      // If this write fails, the step's acknowledgement repeats it.
      runInBackground(this.storage.saveTrip(this.trip));
      this.dependencies.onChange();
      void this.uploader.uploadNow();
    });
  }

  recordPoint(point: QueuedPoint): Promise<void> {
    return this.serialize(async () => {
      if (!isRunningStatus(this.trip.status)) {
        return;
      }
      await this.storage.queue.append({ point });
      this.dependencies.onChange();
      if (!this.trip.refusal?.stepType) {
        this.uploader.uploadSoon();
      }
    });
  }

  applyProgress(progress: TripProgress): Promise<void> {
    return this.update(trip => mergeProgress(trip, progress));
  }

  applyAssignment({ status, events, invoiceId }: Assignment): Promise<void> {
    return this.applyProgress({ status, steps: events, invoiceId });
  }

  async retryRefusedEntries(): Promise<void> {
    const { queue, refusedEntries } = this.storage;
    await this.serialize(async () => {
      const entries = refusedEntries.getFirst(Infinity);
      await Promise.all(entries.map(entry => queue.append(entry)));
      await refusedEntries.removeFirst(entries.length);
    });
    await this.update(trip => ({ ...trip, refusal: null }));
    await this.uploadQueue();
  }

  /** Uploads everything recorded so far, skipping any backoff. */
  async uploadQueue(): Promise<void> {
    await this.waitForWrites();
    await this.uploader.uploadNow();
  }

  /** Resolves when the writes in progress have finished. */
  close(): Promise<void> {
    this.uploader.stop();
    this.isClosed = true;
    return this.waitForWrites();
  }

  private waitForWrites(): Promise<void> {
    return this.serialize(async () => undefined);
  }

  private async handleAcknowledgement(progress: TripProgress): Promise<void> {
    await this.update(trip => ({
      ...mergeProgress(trip, progress),
      // A refused step is first in the queue, so any acknowledgement resolves it.
      refusal: trip.refusal?.stepType ? null : trip.refusal,
    }));
    if (progress.status !== this.serverStatus) {
      this.serverStatus = progress.status;
      this.dependencies.onServerStatusChange(
        this.trip.appointmentId,
        progress.status,
      );
    }
  }

  private update(change: (trip: LocalTrip) => LocalTrip): Promise<void> {
    return this.serialize(async () => {
      if (this.isClosed) {
        throw new Error(`trip ${this.trip.appointmentId} is closed`);
      }
      const trip = change(this.trip);
      await this.storage.saveTrip(trip);
      // An unchanged trip keeps its identity, so an upload re-renders nothing.
      if (JSON.stringify(trip) !== JSON.stringify(this.trip)) {
        this.trip = trip;
        this.dependencies.onChange();
      }
    });
  }
}

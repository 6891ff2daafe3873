import type { UploadRefusal } from '../../stores/localTrip';
import type { AppointmentStatus } from '../../types/api';
import type { Api } from '../api';
import { getBackoffDelayMs } from '../backoff';
import { isRefusal, type ApiError } from '../http/apiError';
import type { QueueEntry, TripStorage } from './tripStorage';

/** Points wait this long for others to share their request. */
const POINT_UPLOAD_DELAY_MS = 3_000;

/** Refusals that concern the session or the request rate, not the uploaded data. */
const TRANSIENT_STATUSES = [401, 403, 408, 429];

interface UploadResult {
  status: AppointmentStatus;
  invoiceId?: string | null;
}

interface Dependencies {
  appointmentId: string;
  storage: TripStorage;
  api: Pick<Api, 'uploadStep' | 'uploadPoints'>;
  maxBatchSize: number;
  onAcknowledged(result: UploadResult): Promise<void>;
  onRefused(refusal: UploadRefusal): Promise<void>;
  /** The queue's length or `isFailing` may have changed. */
  onProgress(): void;
}

function isPermanentRefusal(error: unknown): error is ApiError {
  return isRefusal(error) && !TRANSIENT_STATUSES.includes(error.status ?? 0);
}

/** Sends one trip's queue in order, one request at a time. */
export class TripUploader {
  private timer: ReturnType<typeof setTimeout> | null = null;
  private failureCount = 0;
  private currentUpload: Promise<void> | null = null;
  private isStopped = false;

  constructor(private readonly dependencies: Dependencies) {}

  get isFailing(): boolean {
    return this.failureCount > 0;
  }

  /** Uploads within POINT_UPLOAD_DELAY_MS, or when a running backoff ends. */
  uploadSoon(): void {
    if (this.timer === null && this.currentUpload === null) {
      this.schedule(POINT_UPLOAD_DELAY_MS);
    }
  }

  /** Resolves when the queue is empty or the attempt has failed. Never rejects. */
  uploadNow(): Promise<void> {
    this.clearTimer();
    if (this.hasWork()) {
      this.currentUpload ??= this.drainQueue();
    }
    return this.currentUpload ?? Promise.resolve();
  }

  stop(): void {
    this.isStopped = true;
    this.clearTimer();
  }

  private hasWork(): boolean {
    return !this.isStopped && this.dependencies.storage.queue.length > 0;
  }

  private async drainQueue(): Promise<void> {
    const { onProgress } = this.dependencies;
    try {
      let canContinue = true;
      while (canContinue && this.hasWork()) {
        canContinue = await this.uploadBatch(this.getNextBatch());
        this.failureCount = 0;
        onProgress();
      }
    } catch {
      // Network, server and storage failures alike leave the batch queued.
      this.failureCount += 1;
      this.schedule(getBackoffDelayMs(this.failureCount));
      onProgress();
    } finally {
      this.currentUpload = null;
    }
  }

  /** Returns the leading step alone, or the points before the next step. */
  private getNextBatch(): QueueEntry[] {
    const { storage, maxBatchSize } = this.dependencies;
    const entries = storage.queue.getFirst(maxBatchSize);
    const stepIndex = entries.findIndex(entry => 'step' in entry);
    return stepIndex < 0 ? entries : entries.slice(0, Math.max(stepIndex, 1));
  }

  /** Returns false if a refused step holds back the rest of the queue. */
  private async uploadBatch(batch: QueueEntry[]): Promise<boolean> {
    const { appointmentId, api, storage } = this.dependencies;
    const [step] = batch.flatMap(entry => ('step' in entry ? entry.step : []));
    const points = batch.flatMap(entry =>
      'point' in entry ? entry.point : [],
    );
    try {
      const result = step
        ? await api.uploadStep(appointmentId, step)
        : await api.uploadPoints(appointmentId, points);
      await this.dependencies.onAcknowledged(result);
    } catch (error) {
      if (!isPermanentRefusal(error)) {
        throw error;
      }
      const stepType = step?.type ?? null;
      await this.dependencies.onRefused({ code: error.code, stepType });
      if (step) {
        return false;
      }
      // The invoice depends on the steps behind these points, so they move aside.
      await Promise.all(
        batch.map(entry => storage.refusedEntries.append(entry)),
      );
    }
    await storage.queue.removeFirst(batch.length);
    return true;
  }

  private schedule(delayMs: number): void {
    if (!this.isStopped) {
      this.timer = setTimeout(() => this.uploadNow(), delayMs);
    }
  }

  private clearTimer(): void {
    if (this.timer !== null) {
      clearTimeout(this.timer);
      this.timer = null;
    }
  }
}

import type { DeviceClock, KeyValueStorage } from '../platform/adapters';
import { runInBackground } from './runInBackground';
import { readJson, writeJson } from './storage/jsonStorage';

const STORAGE_KEY = 'clock/v1';

/** The server drops points that are further than this in the future. */
const MAX_TIMESTAMP_LEAD_MS = 120_000;

/** Readings of the three clocks, taken at one instant. */
interface StoredClock {
  serverTimeMs: number;
  wallTimeMs: number;
  monotonicTimeMs: number;
  latestTimestampMs: number;
}

/**
 * The server's time, as well as the phone can know it. It advances with the
 * monotonic clock, so changing the phone's clock has no effect until it reboots.
 */
export class ServerClock {
  private monotonicOffsetMs = 0;
  private latestTimestampMs = 0;

  constructor(
    private readonly deviceClock: DeviceClock,
    private readonly storage: KeyValueStorage,
  ) {
    this.setNow(deviceClock.getWallTimeMs());
  }

  /** Restores the last correction, for a start without a connection. */
  async load(): Promise<void> {
    const stored = await readJson<StoredClock>(this.storage, STORAGE_KEY);
    if (stored) {
      const nowMs = stored.serverTimeMs + this.getElapsedMsSince(stored);
      this.latestTimestampMs = stored.latestTimestampMs;
      this.setNow(Math.max(nowMs, stored.latestTimestampMs));
    }
  }

  getNowMs(): number {
    return Math.round(
      this.deviceClock.getMonotonicTimeMs() + this.monotonicOffsetMs,
    );
  }

  /** Returns an ISO 8601 time that is later than every earlier one. */
  createTimestamp(): string {
    this.latestTimestampMs = Math.max(
      this.getNowMs(),
      this.latestTimestampMs + 1,
    );
    this.save();
    return new Date(this.latestTimestampMs).toISOString();
  }

  /**
   * Call it when a request is sent, and call the result with the response's time.
   * The true time is then between `serverTimeMs` and that plus the round trip, so
   * only an estimate outside that range is corrected.
   */
  startMeasurement(): (serverTimeMs: number) => void {
    const sentAtMs = this.deviceClock.getMonotonicTimeMs();

    return serverTimeMs => {
      const roundTripMs = this.deviceClock.getMonotonicTimeMs() - sentAtMs;
      const nowMs = this.getNowMs();
      if (nowMs >= serverTimeMs && nowMs <= serverTimeMs + roundTripMs) {
        return;
      }
      this.setNow(serverTimeMs);
      if (this.latestTimestampMs > serverTimeMs + MAX_TIMESTAMP_LEAD_MS) {
        this.latestTimestampMs = serverTimeMs;
      }
      this.save();
    };
  }

  /** The monotonic clock outlasts the app's process but restarts at a reboot. */
  private getElapsedMsSince(stored: StoredClock): number {
    const wallTimeMs = this.deviceClock.getWallTimeMs();
    const uptimeMs = this.deviceClock.getMonotonicTimeMs();
    const bootTimeMs = wallTimeMs - uptimeMs;
    const hasRebooted =
      uptimeMs < stored.monotonicTimeMs || bootTimeMs > stored.wallTimeMs;
    return hasRebooted
      ? wallTimeMs - stored.wallTimeMs
      : uptimeMs - stored.monotonicTimeMs;
  }

  private setNow(nowMs: number): void {
    this.monotonicOffsetMs = nowMs - this.deviceClock.getMonotonicTimeMs();
  }

  private save(): void {
    const stored: StoredClock = {
      serverTimeMs: this.getNowMs(),
      wallTimeMs: this.deviceClock.getWallTimeMs(),
      monotonicTimeMs: this.deviceClock.getMonotonicTimeMs(),
      latestTimestampMs: this.latestTimestampMs,
    };
    runInBackground(writeJson(this.storage, STORAGE_KEY, stored));
  }
}

import type { KeyValueStorage } from '../../platform/adapters';
import type { LocalTrip, TripStep } from '../../stores/localTrip';
import type { Coordinate } from '../../types/geo';
import { ChunkedList } from '../storage/chunkedList';
import {
  listKeys,
  readJson,
  removeKeys,
  writeJson,
} from '../storage/jsonStorage';

/** docs/tracking.md describes this format. A change needs a new version and a migration. */
const KEY_PREFIX = 'trips/v1/';

export interface QueuedPoint extends Coordinate {
  accuracyM: number;
  recordedAt: string;
}

export type QueuedStep = TripStep & Partial<Coordinate>;

export type QueueEntry = { step: QueuedStep } | { point: QueuedPoint };

/** Everything that the phone stores for one trip of one provider. */
export class TripStorage {
  /** Steps and points awaiting acknowledgement, oldest first. */
  readonly queue: ChunkedList<QueueEntry>;
  /** Points that the server refused, kept until the provider retries or discards. */
  readonly refusedEntries: ChunkedList<QueueEntry>;
  private readonly keyPrefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    providerId: string,
    appointmentId: string,
  ) {
    this.keyPrefix = `${KEY_PREFIX}${providerId}/${appointmentId}/`;
    this.queue = new ChunkedList(storage, `${this.keyPrefix}queue/`);
    this.refusedEntries = new ChunkedList(storage, `${this.keyPrefix}refused/`);
  }

  async load(): Promise<LocalTrip | null> {
    await this.queue.load();
    await this.refusedEntries.load();
    return readJson<LocalTrip>(this.storage, `${this.keyPrefix}trip`);
  }

  getPendingCount(): number {
    return this.queue.length + this.refusedEntries.length;
  }

  saveTrip(trip: LocalTrip): Promise<void> {
    return writeJson(this.storage, `${this.keyPrefix}trip`, trip);
  }

  remove(): Promise<void> {
    return removeKeys(this.storage, this.keyPrefix);
  }
}

export async function listStoredAppointmentIds(
  storage: KeyValueStorage,
  providerId: string,
): Promise<string[]> {
  const prefix = `${KEY_PREFIX}${providerId}/`;
  const keys = await listKeys(storage, prefix);
  const ids = keys.map(key => key.slice(prefix.length).replace(/\/.*/, ''));
  return [...new Set(ids)];
}

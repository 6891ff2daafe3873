import { createServices } from '../../src/services/createServices';
import type { QueueEntry } from '../../src/services/trips/tripStorage';
import type { PointInput, StepInput } from '../../src/types/api';
import { createFakeAdapters } from './fakeAdapters';
import {
  createFailureHandler,
  createRefusalHandler,
  type Handler,
} from './fakeServer';
import { FakeTrip } from './fakeTrip';
import { MemoryStorage } from './memoryStorage';
import { createFakeServer } from './testServices';
import { flushPromises } from './timers';

export const REQUEST_FAULTS = [
  'none',
  'dropRequest',
  'loseResponse',
  'serverError',
  'slowResponse',
  'expireToken',
] as const;

type RequestFault = (typeof REQUEST_FAULTS)[number];

const SLOW_RESPONSE_MS = 12_000;
const RESTART_DURATION_MS = 1_500;

/** One app process's view of the phone's storage. After a crash its calls never return. */
function createProcessStorage(
  storage: MemoryStorage,
  onWrite: (key: string, value: string) => void,
) {
  const state = { remainingWriteCount: Infinity, hasCrashed: false };

  function runUnlessCrashed<Result>(
    operation: () => Promise<Result>,
    writeCount = 0,
  ): Promise<Result> {
    state.remainingWriteCount -= writeCount;
    state.hasCrashed ||= state.remainingWriteCount < 0;
    return state.hasCrashed ? new Promise(() => {}) : operation();
  }

  return {
    state,
    getItem: (key: string) => runUnlessCrashed(() => storage.getItem(key)),
    getAllKeys: () => runUnlessCrashed(() => storage.getAllKeys()),
    removeItem: (key: string) =>
      runUnlessCrashed(() => storage.removeItem(key), 1),
    setItem: (key: string, value: string) =>
      runUnlessCrashed(() => {
        onWrite(key, value);
        return storage.setItem(key, value);
      }, 1),
  };
}

/** The real services on a phone that can crash, and a server whose requests fail as listed. */
export class FaultyTrip {
  readonly adapters = createFakeAdapters();
  readonly server = createFakeServer();
  readonly serverTrip = new FakeTrip(this.server);
  /** Every step and point that reached the phone's queue, in order, keyed by its JSON. */
  readonly recordedEntries = new Map<string, StepInput | PointInput>();
  private tokenNumber = 1;
  process;

  constructor(private readonly faults: RequestFault[]) {
    const { server, serverTrip } = this;
    server.install();
    server.on<StepInput>(
      serverTrip.stepRoute,
      this.addFaults(({ body }) => serverTrip.storeStep(body)),
    );
    server.on<{ points: PointInput[] }>(
      serverTrip.pointRoute,
      this.addFaults(({ body }) => serverTrip.storePoints(body.points)),
    );
    server.on(
      'POST /auth/refresh',
      this.addFaults(() => ({
        accessToken: `access-${this.tokenNumber}`,
        refreshToken: 'refresh',
      })),
    );
    this.process = this.startProcess();
  }

  /** Ends the process now, whatever it is doing, and starts another. */
  async restart(): Promise<void> {
    this.process.storage.state.hasCrashed = true;
    void this.process.services.dispose();
    jest.advanceTimersByTime(RESTART_DURATION_MS);
    this.process = this.startProcess();
    await flushPromises();
  }

  stopFaults(): void {
    this.faults.length = 0;
    this.process.storage.state.remainingWriteCount = Infinity;
    this.server.isReachable = true;
  }

  private startProcess() {
    const storage = createProcessStorage(
      this.adapters.storage,
      (key, value) => {
        const entries: QueueEntry[] = key.includes('/queue/')
          ? JSON.parse(value)
          : [];
        for (const entry of entries) {
          this.recordedEntries.set(
            JSON.stringify(entry),
            'step' in entry ? entry.step : entry.point,
          );
        }
      },
    );
    return { storage, services: createServices({ ...this.adapters, storage }) };
  }

  private addFaults<Body>(handler: Handler<Body>): Handler<Body> {
    return async request => {
      const fault = this.faults.shift();
      if (fault === 'expireToken') {
        this.tokenNumber += 1;
      } else if (fault === 'dropRequest') {
        createFailureHandler('network')();
      } else if (fault === 'serverError') {
        createRefusalHandler(503, 'service_unavailable')();
      }
      if (
        request.accessToken &&
        request.accessToken !== `access-${this.tokenNumber}`
      ) {
        createRefusalHandler(401, 'invalid_token')();
      }
      const response = handler(request);
      if (fault === 'slowResponse') {
        await new Promise<void>(resolve =>
          setTimeout(resolve, SLOW_RESPONSE_MS),
        );
      }
      return fault === 'loseResponse'
        ? createFailureHandler('timeout')()
        : response;
    };
  }
}

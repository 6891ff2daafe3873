import type {
  Adapters,
  LocalNotification,
  Tokens,
} from '../../src/platform/adapters';
import { createSocketPushGateway } from '../../src/services/notifications/socketPushGateway';
import { Emitter } from './emitter';
import { FakeLocation } from './fakeLocation';
import { MemoryStorage } from './memoryStorage';

/** A value that the test sets and the app observes. */
class FakeFlag extends Emitter<boolean> {
  value = true;

  set(value: boolean): void {
    this.value = value;
    this.emit(value);
  }
}

class FakeNetwork extends FakeFlag {
  subscribe(listener: (isOnline: boolean) => void): () => void {
    listener(this.value);
    return super.subscribe(listener);
  }
}

class FakeLifecycle extends FakeFlag {
  isInForeground(): boolean {
    return this.value;
  }
}

class FakeClock {
  /** How far the user has set the phone's clock from the true time. */
  wallErrorMs = 0;
  private bootTimeMs = Date.now();

  getWallTimeMs = () => Date.now() + this.wallErrorMs;
  getMonotonicTimeMs = () => Date.now() - this.bootTimeMs;

  reboot(): void {
    this.bootTimeMs = Date.now();
  }
}

class FakeTokenStorage {
  tokens: Tokens | null = null;

  loadTokens = async () => this.tokens;
  saveTokens = async (tokens: Tokens) => {
    this.tokens = tokens;
  };
  clearTokens = async () => {
    this.tokens = null;
  };
}

class FakeKeepAwake {
  isActive = false;

  activate = async () => {
    this.isActive = true;
  };
  deactivate = async () => {
    this.isActive = false;
  };
}

class FakeLocalNotifications {
  readonly shown: LocalNotification[] = [];
  /** The payload of a tap that launches the app. */
  launchPayload: string | null = null;
  readonly taps = new Emitter<string>();
  isPermitted = true;

  requestPermission = async () => this.isPermitted;
  hasPermission = async () => this.isPermitted;
  show = async (notification: LocalNotification) => {
    this.shown.push(notification);
  };

  onOpen(listener: (payload: string) => void): () => void {
    if (this.launchPayload) {
      listener(this.launchPayload);
    }
    return this.taps.subscribe(listener);
  }
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;

/** One phone. Passing it to `createServices` again restarts the app on that phone. */
export function createFakeAdapters() {
  const lifecycle = new FakeLifecycle();
  const localNotifications = new FakeLocalNotifications();
  let uuidCount = 0;

  return {
    apiUrl: 'https://api.example.com',
    devicePlatform: 'ios',
    deviceLocale: 'en-US',
    clock: new FakeClock(),
    createUuid: () => `uuid-${++uuidCount}`,
    storage: new MemoryStorage(),
    tokenStorage: new FakeTokenStorage(),
    network: new FakeNetwork(),
    lifecycle,
    location: new FakeLocation(),
    keepAwake: new FakeKeepAwake(),
    localNotifications,
    launcher: {
      openAppSettings: jest.fn(async () => {}),
      openLocationSettings: jest.fn(async () => {}),
      openDialer: jest.fn(async () => {}),
      openDirections: jest.fn(async () => {}),
    },
    RouteMap: () => null,
    createPushGateway: source =>
      createSocketPushGateway(source, { lifecycle, localNotifications }),
  } satisfies Adapters;
}

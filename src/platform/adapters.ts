import type { LiveMessageSource, PushGateway } from './pushGateway';
import type { Coordinate } from '../types/geo';
import type { LocationAdapter } from './location';
import type { RouteMapComponent } from './map';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStorage {
  loadTokens(): Promise<Tokens | null>;
  saveTokens(tokens: Tokens): Promise<void>;
  clearTokens(): Promise<void>;
}

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface DeviceClock {
  /** The phone's wall clock in epoch milliseconds. The user can change it. */
  getWallTimeMs(): number;
  /** Milliseconds since the phone booted, unaffected by wall clock changes. */
  getMonotonicTimeMs(): number;
}

export interface NetworkState {
  /** Reports the current state and each change. Unknown counts as online. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface AppLifecycle {
  isInForeground(): boolean;
  subscribe(listener: (isInForeground: boolean) => void): () => void;
}

export interface KeepAwake {
  activate(): Promise<void>;
  deactivate(): Promise<void>;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** Opaque text that `onOpen` receives when the notification is tapped. */
  payload: string;
}

export interface LocalNotifications {
  requestPermission(): Promise<boolean>;
  /** Reads the permission without a prompt. */
  hasPermission(): Promise<boolean>;
  show(notification: LocalNotification): Promise<void>;
  /** Reports each tap, including the one that launched the app. */
  onOpen(listener: (payload: string) => void): () => void;
}

export interface Launcher {
  openAppSettings(): Promise<void>;
  /** Opens the page that resolves the current location problem. */
  openLocationSettings(): Promise<void>;
  openDialer(phoneNumber: string): Promise<void>;
  openDirections(destination: Coordinate): Promise<void>;
}

/** Everything that differs between a phone and the browser preview. */
export interface Adapters {
  /** Origin of the API, without a trailing slash. */
  apiUrl: string;
  devicePlatform: 'ios' | 'android';
  /** The phone's BCP 47 locale, such as `es-MX`. */
  deviceLocale: string;
  clock: DeviceClock;
  createUuid(): string;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  network: NetworkState;
  lifecycle: AppLifecycle;
  location: LocationAdapter;
  keepAwake: KeepAwake;
  localNotifications: LocalNotifications;
  launcher: Launcher;
  RouteMap: RouteMapComponent;
  createPushGateway(source: LiveMessageSource): PushGateway;
}

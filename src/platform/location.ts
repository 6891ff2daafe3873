import type { Coordinate } from '../types/geo';

export type LocationPermission =
  'undetermined' | 'denied' | 'approximate' | 'whileUsing' | 'always';

export interface LocationAccess {
  permission: LocationPermission;
  /** False when location is switched off for the whole phone. */
  isServiceEnabled: boolean;
}

export interface LocationFix extends Coordinate {
  accuracyM: number;
  /** Degrees clockwise from north, or null while stationary. */
  headingDeg: number | null;
}

/** Text of the notification that Android shows while the foreground service runs. */
export interface TrackingNotice {
  title: string;
  body: string;
}

export interface LocationAdapter {
  getAccess(): Promise<LocationAccess>;
  /** Shows the system prompt for precise location while the app is in use. */
  requestAccess(): Promise<LocationAccess>;
  /** Shows the system prompt that upgrades `whileUsing` to `always`. */
  requestBackgroundAccess(): Promise<LocationAccess>;
  /** Delivers unfiltered fixes about once a second. Returns the unsubscribe function. */
  watchFixes(
    onFix: (fix: LocationFix) => void,
    onError: () => void,
  ): () => void;
  /** Requests one fresh fix. Rejects on timeout or without access. */
  getCurrentFix(): Promise<LocationFix>;
  /** Keeps JavaScript running in the background. Call it while the app is visible. */
  startBackgroundService(notice: TrackingNotice): Promise<void>;
  stopBackgroundService(): Promise<void>;
}

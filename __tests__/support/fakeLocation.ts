import type {
  LocationAccess,
  LocationAdapter,
  LocationFix,
  TrackingNotice,
} from '../../src/platform/location';
import { Emitter } from './emitter';

const METERS_PER_DEGREE_OF_LATITUDE = 111_195;

export class FakeLocation implements LocationAdapter {
  access: LocationAccess = { permission: 'always', isServiceEnabled: true };
  /** What the user answers to the next system prompt. */
  promptAnswer: LocationAccess['permission'] = 'whileUsing';
  fix: LocationFix = {
    lat: 33.48,
    lng: -112.1,
    accuracyM: 5,
    headingDeg: null,
  };
  /** The running background service's notice. */
  serviceNotice: TrackingNotice | null = null;
  private readonly fixes = new Emitter<LocationFix>();

  get isWatching(): boolean {
    return this.fixes.listenerCount > 0;
  }

  /** Moves north and delivers the fix to the watchers. */
  move(distanceM: number): void {
    const lat = this.fix.lat + distanceM / METERS_PER_DEGREE_OF_LATITUDE;
    this.fix = { ...this.fix, lat };
    this.fixes.emit(this.fix);
  }

  async getAccess(): Promise<LocationAccess> {
    return { ...this.access };
  }

  async requestAccess(): Promise<LocationAccess> {
    this.access.permission = this.promptAnswer;
    return this.getAccess();
  }

  requestBackgroundAccess(): Promise<LocationAccess> {
    return this.requestAccess();
  }

  watchFixes(onFix: (fix: LocationFix) => void): () => void {
    return this.fixes.subscribe(onFix);
  }

  async getCurrentFix(): Promise<LocationFix> {
    return this.fix;
  }

  async startBackgroundService(notice: TrackingNotice): Promise<void> {
    this.serviceNotice = notice;
  }

  async stopBackgroundService(): Promise<void> {
    this.serviceNotice = null;
  }
}

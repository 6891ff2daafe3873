import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocationAccess, LocationFix } from '../platform/location';
import { isRunningStatus, type LocalTrip } from './localTrip';

export type TrackingStatus = 'on' | 'weakSignal' | 'paused' | 'offline';

export type LocationProblem =
  'undetermined' | 'denied' | 'approximate' | 'serviceDisabled';

export interface TripState {
  /** Running and recently ended trips, by appointment id. */
  trips: Record<string, LocalTrip>;
  /** The latest accurate fix of the running trip. */
  position: LocationFix | null;
  /** Null until it is first read. */
  access: LocationAccess | null;
  /** `weak` until an accurate fix arrives; `paused` while location cannot be read. */
  signal: 'good' | 'weak' | 'paused';
  /** Steps and points that the server has not acknowledged, by appointment id. */
  pendingCounts: Record<string, number>;
  /** True while the running trip's uploads fail, or wait behind a refused step. */
  isUploadFailing: boolean;
}

export type TripStore = StoreApi<TripState>;

export function createTripStore(): TripStore {
  return createStore<TripState>(() => ({
    trips: {},
    position: null,
    access: null,
    signal: 'weak',
    pendingCounts: {},
    isUploadFailing: false,
  }));
}

export function selectActiveTrip(state: TripState): LocalTrip | null {
  const trips = Object.values(state.trips);
  return trips.find(trip => isRunningStatus(trip.status)) ?? null;
}

export function selectPendingCount(state: TripState): number {
  const counts = Object.values(state.pendingCounts);
  return counts.reduce((total, count) => total + count, 0);
}

/** Returns what prevents tracking, or null if nothing does. */
export function getLocationProblem(
  access: LocationAccess,
): LocationProblem | null {
  if (!access.isServiceEnabled) {
    return 'serviceDisabled';
  }
  const { permission } = access;
  return permission === 'always' || permission === 'whileUsing'
    ? null
    : permission;
}

export function getTrackingStatus(
  state: TripState,
  isOnline: boolean,
): TrackingStatus {
  if (state.signal === 'paused') {
    return 'paused';
  }
  if (!isOnline || state.isUploadFailing) {
    return 'offline';
  }
  return state.signal === 'weak' ? 'weakSignal' : 'on';
}

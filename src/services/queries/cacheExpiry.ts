import type { QueryClient } from '@tanstack/react-query';

import type {
  Assignment,
  FullAssignment,
  RedactedAssignment,
} from '../../types/api';
import { DAY_MS } from '../../utils/time';
import {
  getCachedItems,
  updateCachedData,
  updateCachedItems,
} from './listCache';
import { queryKeys } from './queryKeys';

/** Bounds patient data whose expiry the phone never learned, because it stayed offline. */
export const MAX_CACHE_AGE_MS = 7 * DAY_MS;

type PatientDataField = Exclude<keyof FullAssignment, keyof RedactedAssignment>;

/** The type makes a new patient data field in the API a compile error here. */
const NO_PATIENT_DATA: Record<PatientDataField, undefined> = {
  patientFirstName: undefined,
  patientLastInitial: undefined,
  pickupAddress: undefined,
  pickupLat: undefined,
  pickupLng: undefined,
  destAddress: undefined,
  destLat: undefined,
  destLng: undefined,
  routePolyline: undefined,
  driverInstructions: undefined,
  cancelReason: undefined,
  patientDataExpiresAt: undefined,
};

function redactExpiredPatientData(
  queryClient: QueryClient,
  nowMs: number,
): void {
  function isExpired(assignment: Assignment | undefined): boolean {
    return (
      assignment?.visibility === 'full' &&
      assignment.patientDataExpiresAt !== null &&
      Date.parse(assignment.patientDataExpiresAt) <= nowMs
    );
  }

  function redactIfExpired(assignment: Assignment): Assignment {
    return isExpired(assignment)
      ? { ...assignment, ...NO_PATIENT_DATA, visibility: 'redacted' }
      : assignment;
  }

  const { assignmentLists, assignmentDetails } = queryKeys;
  if (
    getCachedItems<Assignment>(queryClient, assignmentLists).some(isExpired)
  ) {
    updateCachedItems<Assignment>(queryClient, assignmentLists, items =>
      items.map(redactIfExpired),
    );
  }
  queryClient
    .getQueriesData<Assignment>({ queryKey: assignmentDetails })
    .filter(([, assignment]) => isExpired(assignment))
    .forEach(([key]) => updateCachedData(queryClient, key, redactIfExpired));
}

/** Needs no connection. `nowMs` is server time; react-query stamps with wall time. */
export function expireCache(queryClient: QueryClient, nowMs: number): void {
  redactExpiredPatientData(queryClient, nowMs);
  queryClient.removeQueries({
    type: 'inactive',
    predicate: ({ state }) =>
      state.data !== undefined &&
      Date.now() - state.dataUpdatedAt > MAX_CACHE_AGE_MS,
  });
}

import {
  getCurrentStatus,
  STATUS_AFTER_STEP,
  type LocalTrip,
  type TripStep,
} from '../../stores/localTrip';
import type { AppointmentStatus } from '../../types/api';

/** What the server, or a step, says about a trip. */
export interface TripProgress {
  status: AppointmentStatus;
  steps?: TripStep[];
  invoiceId?: string | null;
}

export function createUnstartedTrip(appointmentId: string): LocalTrip {
  return {
    appointmentId,
    status: 'awarded',
    steps: [],
    invoiceId: null,
    refusal: null,
  };
}

/** Never moves `trip` backwards, so progress may arrive late or repeatedly. */
export function mergeProgress(
  trip: LocalTrip,
  { status, steps = [], invoiceId }: TripProgress,
): LocalTrip {
  const newSteps = steps.filter(
    step => !trip.steps.some(({ type }) => type === step.type),
  );
  return {
    ...trip,
    status: getCurrentStatus(status, trip),
    steps: [...trip.steps, ...newSteps],
    invoiceId: invoiceId ?? trip.invoiceId,
  };
}

export function addStep(trip: LocalTrip, { type, at }: TripStep): LocalTrip {
  if (trip.steps.some(step => step.type === type)) {
    return trip;
  }
  const status = STATUS_AFTER_STEP[type];
  return mergeProgress(trip, { status, steps: [{ type, at }] });
}

import type { AppointmentStatus, ErrorCode, TripEventType } from '../types/api';

export type StepType = Exclude<TripEventType, 'tracking_gap'>;

export interface TripStep {
  type: StepType;
  /** ISO 8601, on the server-corrected clock. */
  at: string;
}

export interface UploadRefusal {
  code: ErrorCode | null;
  /** Null when the server refused track points. */
  stepType: StepType | null;
}

/** A trip as the phone knows it, including steps that are not uploaded yet. */
export interface LocalTrip {
  appointmentId: string;
  status: AppointmentStatus;
  steps: TripStep[];
  invoiceId: string | null;
  refusal: UploadRefusal | null;
}

export const STATUS_AFTER_STEP: Record<StepType, AppointmentStatus> = {
  en_route: 'en_route',
  at_pickup: 'at_pickup',
  on_board: 'on_board',
  at_destination: 'completed',
  no_show: 'no_show',
};

export const STATUS_BEFORE_STEP: Record<StepType, AppointmentStatus> = {
  en_route: 'awarded',
  at_pickup: 'en_route',
  on_board: 'at_pickup',
  at_destination: 'on_board',
  no_show: 'at_pickup',
};

const OPEN_STATUS_ORDER: AppointmentStatus[] = [
  'offered',
  'awarded',
  'en_route',
  'at_pickup',
  'on_board',
];

export function isFinalStatus(status: AppointmentStatus): boolean {
  return !OPEN_STATUS_ORDER.includes(status);
}

export function isRunningStatus(status: AppointmentStatus): boolean {
  return (
    OPEN_STATUS_ORDER.indexOf(status) > OPEN_STATUS_ORDER.indexOf('awarded')
  );
}

/** Returns the later of the two statuses. A final `serverStatus` always wins. */
export function getCurrentStatus(
  serverStatus: AppointmentStatus,
  localTrip: LocalTrip | undefined,
): AppointmentStatus {
  if (!localTrip || isFinalStatus(serverStatus)) {
    return serverStatus;
  }
  const isLocalTripAhead =
    isFinalStatus(localTrip.status) ||
    OPEN_STATUS_ORDER.indexOf(localTrip.status) >
      OPEN_STATUS_ORDER.indexOf(serverStatus);
  return isLocalTripAhead ? localTrip.status : serverStatus;
}

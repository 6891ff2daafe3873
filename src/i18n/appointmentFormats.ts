import type { TFunction } from 'i18next';

import type { DistanceUnit } from '../stores/settingsStore';
import type {
  AppointmentStatus,
  Assignment,
  Commitment,
  ServiceType,
  Vehicle,
} from '../types/api';
import { type AppointmentFacts, hasRide } from '../utils/appointment';
import { isKeyOf } from '../utils/isKeyOf';
import { formatDateTime } from './dateFormats';
import { formatDistance, formatDuration, joinParts } from './quantityFormats';
import en from './translations/en.json';

/** Hermes has no `Intl.DisplayNames`, so a code without a translation shows as the code. */
export function formatLanguage(t: TFunction, code: string): string {
  return isKeyOf(en.languages, code)
    ? t(`languages.${code}`)
    : code.toUpperCase();
}

/** An interpreting-only job has its own labels for the running statuses. */
export function formatStatus(
  t: TFunction,
  job: { status: AppointmentStatus; serviceType: ServiceType },
): string {
  const { status } = job;
  return !hasRide(job) && isKeyOf(en.statuses.interpreting, status)
    ? t(`statuses.interpreting.${status}`)
    : t(`statuses.transport.${status}`);
}

export function formatPatientName(
  t: TFunction,
  assignment: Assignment,
): string {
  return assignment.visibility === 'full'
    ? `${assignment.patientFirstName} ${assignment.patientLastInitial}.`
    : t('assignment.patientHidden');
}

/** "Wheelchair · Spanish" */
export function formatPatientNeeds(
  t: TFunction,
  facts: AppointmentFacts,
): string {
  return joinParts(
    hasRide(facts) && t(`mobility.${facts.mobility}`),
    facts.languageCode !== null && formatLanguage(t, facts.languageCode),
  );
}

export function formatVehicleName(t: TFunction, vehicle: Vehicle): string {
  const { color, make, model } = vehicle;
  return t('vehicles.name', { color, make, model });
}

export function formatVehicleWithPlate(t: TFunction, vehicle: Vehicle): string {
  return joinParts(formatVehicleName(t, vehicle), vehicle.plate);
}

/** "12 km · 24 min", or null for a job without a ride. */
export function formatRideLength(
  t: TFunction,
  facts: AppointmentFacts,
  unit: DistanceUnit,
): string | null {
  if (!hasRide(facts)) {
    return null;
  }
  const text = joinParts(
    formatDistance(facts.estDistanceKm, unit),
    formatDuration(t, facts.estDurationMin),
  );
  return facts.isRouteEstimated ? t('appointment.estimated', { text }) : text;
}

/** "1 h session", or null for a job without interpreting. */
export function formatSessionLength(
  t: TFunction,
  { sessionDurationMin }: AppointmentFacts,
): string | null {
  return sessionDurationMin === null
    ? null
    : t('appointment.session', {
        duration: formatDuration(t, sessionDurationMin),
      });
}

/** "Assignment on Jan 12, 9:30 AM" */
export function formatCommitment(t: TFunction, commitment: Commitment): string {
  const { kind, scheduledPickupAt, zoneAbbreviations } = commitment;
  return t(`commitment.${kind}`, {
    time: formatDateTime(t, scheduledPickupAt, zoneAbbreviations),
  });
}

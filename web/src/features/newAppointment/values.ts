import type { Appointment, Schemas } from '../../api/types';
import { toStopTexts, type Stop, type StopValues } from '../locations/location';
import { toContactValues, type ContactValues } from '../patient/patientContact';
import {
  DEFAULT_DEADLINE_VALUES,
  EMPTY_RETURN_VALUES,
  toDateAndTimeTexts,
  toReturnValues,
  type DeadlineValues,
  type PickupValues,
  type ReturnValues,
} from '../schedule/schedule';

export interface AppointmentValues
  extends
    ContactValues,
    PickupValues,
    ReturnValues,
    DeadlineValues,
    StopValues<Stop> {
  patientFirstName: string;
  patientLastInitial: string;
  serviceType: Schemas['ServiceType'];
  mobility: Schemas['Mobility'];
  languageCode: string;
  sessionDurationMin: string;
  timeZone: string;
  roundTrip: boolean;
  estDistanceKm: string;
  estDurationMin: string;
}

export function createEmptyValues(timeZone: string): AppointmentValues {
  return {
    ...toContactValues(),
    ...DEFAULT_DEADLINE_VALUES,
    patientFirstName: '',
    patientLastInitial: '',
    serviceType: 'transport',
    mobility: 'ambulatory',
    languageCode: '',
    sessionDurationMin: '',
    timeZone,
    pickupDate: '',
    scheduledPickupAt: '',
    roundTrip: false,
    ...EMPTY_RETURN_VALUES,
    pickupAddress: '',
    pickupArea: '',
    pickupCoordinate: '',
    destAddress: '',
    destArea: '',
    destCoordinate: '',
    estDistanceKm: '',
    estDurationMin: '',
  };
}

function copyStop(source: Appointment, stop: Stop) {
  return toStopTexts({
    address: source[`${stop}Address`],
    area: source[`${stop}Area`],
    lat: source[`${stop}Lat`],
    lng: source[`${stop}Lng`],
  });
}

function copyRoute(
  source: Appointment,
  from: Stop,
  to: Stop,
): StopValues<Stop> {
  const [pickup, destination] = [copyStop(source, from), copyStop(source, to)];
  return {
    pickupAddress: pickup.address,
    pickupArea: pickup.area,
    pickupCoordinate: pickup.coordinate,
    destAddress: destination.address,
    destArea: destination.area,
    destCoordinate: destination.coordinate,
  };
}

/** Copies everything but the date, so that the same ride is not offered twice by accident. */
export function createDuplicateValues(source: Appointment): AppointmentValues {
  return {
    ...createEmptyValues(source.timeZone),
    ...toContactValues(source),
    ...copyRoute(source, 'pickup', 'dest'),
    patientFirstName: source.patientFirstName,
    patientLastInitial: source.patientLastInitial,
    serviceType: source.serviceType,
    mobility: source.mobility,
    languageCode: source.languageCode ?? '',
    sessionDurationMin: source.sessionDurationMin
      ? `${source.sessionDurationMin} min`
      : '',
    scheduledPickupAt: toDateAndTimeTexts(
      source.scheduledPickupAt,
      source.timeZone,
    ).time,
    roundTrip: source.roundTrip,
    ...toReturnValues(source),
  };
}

/** A one-way ride back from the destination of `source`. */
export function createReturnValues(source: Appointment): AppointmentValues {
  return {
    ...createDuplicateValues(source),
    ...copyRoute(source, 'dest', 'pickup'),
    serviceType: 'transport',
    pickupDate: toDateAndTimeTexts(
      source.returnPickupAt ?? source.scheduledPickupAt,
      source.timeZone,
    ).date,
    scheduledPickupAt: toDateAndTimeTexts(
      source.returnPickupAt,
      source.timeZone,
    ).time,
    roundTrip: false,
    ...EMPTY_RETURN_VALUES,
    driverInstructions: '',
  };
}

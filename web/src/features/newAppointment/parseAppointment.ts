import type { Schemas } from '../../api/types';
import {
  combineResults,
  parseIf,
  parseOptional,
  requireValue,
  type FormResult,
} from '../../parsing/result';
import { parseDistance, parseInitial, parseLine } from '../../parsing/text';
import { parseDuration } from '../../parsing/time';
import { parseStop } from '../locations/location';
import { parseContact } from '../patient/patientContact';
import { parseDeadline, parsePickup, parseReturn } from '../schedule/schedule';
import type { AppointmentValues } from './values';

const FIRST_NAME_MAX_LENGTH = 60;
const SESSION_MINUTES = { min: 5, max: 720 };
const DRIVE_MINUTES = { min: 1, max: 2880 };
const MAX_DISTANCE_KM = 5000;

/** Turns the form into a request. Fields that the service type hides are left out. */
export function parseAppointment(
  values: AppointmentValues,
  nowMs: number,
  distanceUnit: 'km' | 'mi',
): FormResult<Schemas['AppointmentCreate']> {
  const { serviceType, timeZone } = values;
  const hasRide = serviceType !== 'interpreting';
  const hasSession = serviceType !== 'transport';
  const roundTrip = hasRide && values.roundTrip;
  const clock = { nowMs, timeZone };
  const pickupTime = parsePickup(values, clock);
  const pickupAt = pickupTime.scheduledPickupAt.value;
  const pickup = parseStop(
    values.pickupAddress,
    values.pickupArea,
    values.pickupCoordinate,
    timeZone,
  );
  const destination = parseStop(
    values.destAddress,
    values.destArea,
    values.destCoordinate,
    timeZone,
  );

  const result = combineResults({
    patientFirstName: parseLine(
      values.patientFirstName,
      'Enter the first name.',
      FIRST_NAME_MAX_LENGTH,
    ),
    patientLastInitial: parseInitial(values.patientLastInitial),
    ...parseContact(values),
    languageCode: parseIf(
      hasSession,
      requireValue(values.languageCode, 'Choose the language.'),
    ),
    sessionDurationMin: parseIf(
      hasSession,
      parseDuration(values.sessionDurationMin, SESSION_MINUTES),
    ),
    ...pickupTime,
    ...parseReturn(values, roundTrip ? pickupAt : undefined, clock),
    ...parseDeadline(values, pickupAt, clock),
    pickupAddress: pickup.address,
    pickupArea: pickup.area,
    pickupCoordinate: pickup.coordinate,
    destAddress: parseIf(hasRide, destination.address),
    destArea: parseIf(hasRide, destination.area),
    destCoordinate: parseIf(hasRide, destination.coordinate),
    estDistanceKm: parseIf(
      hasRide,
      parseOptional(values.estDistanceKm, text =>
        parseDistance(text, distanceUnit, MAX_DISTANCE_KM),
      ),
    ),
    estDurationMin: parseIf(
      hasRide,
      parseOptional(values.estDurationMin, text =>
        parseDuration(text, DRIVE_MINUTES),
      ),
    ),
  });
  if (result.errors) {
    return result;
  }

  const { pickupCoordinate, destCoordinate, ...fields } = result.value;
  return {
    value: {
      ...fields,
      serviceType,
      timeZone,
      roundTrip,
      mobility: hasRide ? values.mobility : 'ambulatory',
      pickupLat: pickupCoordinate.lat,
      pickupLng: pickupCoordinate.lng,
      destLat: destCoordinate?.lat,
      destLng: destCoordinate?.lng,
    },
  };
}

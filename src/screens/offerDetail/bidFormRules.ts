import type { TFunction } from 'i18next';

import type {
  BidInput,
  FullOffer,
  Overlap,
  Rules,
  Vehicle,
} from '../../types/api';
import { getVehicleMismatch, hasRide } from '../../utils/appointment';
import {
  formatDecimalAmount,
  formatUsd,
  parseUsdAmount,
} from '../../utils/money';

export interface BidFormValues {
  amount: string;
  vehicleId: string;
  note: string;
}

interface BidContext {
  offer: FullOffer;
  vehicles: Vehicle[];
  rules: Rules;
}

export function getConflicts(offer: FullOffer, vehicleId: string): Overlap[] {
  return offer.overlaps.filter(
    overlap => overlap.needsSameInterpreter || overlap.vehicleId === vehicleId,
  );
}

/** Prefers the earlier bid's vehicle, then one that fits and is free, then one that fits. */
function getDefaultVehicle(offer: FullOffer, vehicles: Vehicle[]) {
  const fittingVehicles = vehicles.filter(
    vehicle => !getVehicleMismatch(vehicle, offer.mobility),
  );
  return (
    vehicles.find(({ id }) => id === offer.bid?.vehicleId) ??
    fittingVehicles.find(({ id }) => getConflicts(offer, id).length === 0) ??
    fittingVehicles[0] ??
    vehicles[0]
  );
}

export function getInitialValues(
  offer: FullOffer,
  vehicles: Vehicle[],
): BidFormValues {
  const { bid } = offer;
  const vehicle = hasRide(offer) ? getDefaultVehicle(offer, vehicles) : null;
  return {
    amount: bid ? formatDecimalAmount(bid.amountCents) : '',
    vehicleId: vehicle?.id ?? '',
    note: bid?.note ?? '',
  };
}

/** Returns the cents of `amount`, or null unless it is readable and within the limits. */
export function getValidCents(amount: string, rules: Rules): number | null {
  const parsed = parseUsdAmount(amount);
  const isValid =
    'cents' in parsed &&
    parsed.cents >= rules.bidMinCents &&
    parsed.cents <= rules.bidMaxCents;
  return isValid ? parsed.cents : null;
}

/** Counts code points, as the server does, so that an emoji is one character. */
export function getNoteLength(note: string): number {
  return [...note.trim()].length;
}

function validateAmount(t: TFunction, amount: string, rules: Rules) {
  if (getValidCents(amount, rules) !== null) {
    return undefined;
  }
  const parsed = parseUsdAmount(amount);
  return 'error' in parsed
    ? t(`bid.amountErrors.${parsed.error}`)
    : t('bid.amountOutOfRange', {
        min: formatUsd(rules.bidMinCents),
        max: formatUsd(rules.bidMaxCents),
      });
}

function validateVehicle(
  t: TFunction,
  vehicleId: string,
  { offer, vehicles }: BidContext,
) {
  if (!hasRide(offer)) {
    return undefined;
  }
  const vehicle = vehicles.find(({ id }) => id === vehicleId);
  const code = vehicle
    ? getVehicleMismatch(vehicle, offer.mobility)
    : 'vehicle_required';
  return code ? t(`errors.codes.${code}`) : undefined;
}

export function validateBid(
  t: TFunction,
  values: BidFormValues,
  context: BidContext,
) {
  const length = getNoteLength(values.note);
  const max = context.rules.bidNoteMaxLength;
  return {
    amount: validateAmount(t, values.amount, context.rules),
    vehicleId: validateVehicle(t, values.vehicleId, context),
    note: length > max ? t('bid.noteTooLong', { length, max }) : undefined,
  };
}

export function toBidInput(
  values: BidFormValues,
  rules: Rules,
): Required<BidInput> {
  const amountCents = getValidCents(values.amount, rules);
  if (amountCents === null) {
    throw new Error(`amount must pass validateBid, got "${values.amount}"`);
  }
  return {
    amountCents,
    vehicleId: values.vehicleId || null,
    note: values.note.trim(),
  };
}

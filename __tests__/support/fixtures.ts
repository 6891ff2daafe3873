import type {
  Bid,
  DeviceOutput,
  FullAssignment,
  FullOffer,
  InboxNotification,
  InvoiceDetail,
  Overlap,
  ProviderProfile,
  Rules,
  Vehicle,
} from '../../src/types/api';
import { HOUR_MS, MINUTE_MS } from '../../src/utils/time';

export const APPOINTMENT_ID = 'appointment-1';

export const RULES: Rules = {
  bidMinCents: 100,
  bidMaxCents: 500_000,
  bidNoteMaxLength: 300,
  closingSoonMin: 60,
  plateMinLength: 2,
  plateMaxLength: 10,
  vehicleMinCapacity: 1,
  vehicleMaxCapacity: 15,
  vehicleTextMaxLength: 40,
  patientDataVisibilityDays: 30,
  noShowMinWaitMin: 15,
  freeWaitingMin: 15,
  waitingFeeCentsPerMin: 50,
  arrivalRadiusM: 500,
  pointIntervalS: 10,
  pointDistanceM: 50,
  pointMaxAccuracyM: 100,
  pointBatchMaxLength: 500,
  passwordMinLength: 10,
  passwordMaxBytes: 72,
  documentMaxBytes: 10_485_760,
  documentMaxCount: 10,
};

const ITINERARY = {
  pickupAddress: '18 Saguaro Lane, Phoenix, AZ 85015',
  pickupLat: 33.48,
  pickupLng: -112.1,
  destAddress: '400 Mesquite Road, Phoenix, AZ 85020',
  destLat: 33.56,
  destLng: -112.06,
  routePolyline: '_ajkE~`ukT_sN_yF',
};

/** Returns the ISO 8601 time `offsetMs` from now. */
export function getTimeIn(offsetMs: number): string {
  return new Date(Date.now() + offsetMs).toISOString();
}

export function buildPage<Item>(
  items: Item[],
  nextCursor: string | null = null,
) {
  return { items, nextCursor };
}

function buildSchedule(pickupInMs: number) {
  return {
    scheduledPickupAt: getTimeIn(pickupInMs),
    timeZone: 'UTC',
    zoneAbbreviations: { '+00:00': 'UTC' },
  };
}

function buildAppointmentFacts(pickupInMs: number) {
  return {
    ...buildSchedule(pickupInMs),
    serviceType: 'transport',
    languageCode: null,
    sessionDurationMin: null,
    mobility: 'ambulatory',
    roundTrip: false,
    returnPickupAt: null,
    pickupArea: 'Alhambra',
    destArea: 'Sunnyslope',
    estDistanceKm: 12,
    estDurationMin: 20,
    isRouteEstimated: false,
  } as const;
}

export function buildProfile(
  overrides?: Partial<ProviderProfile>,
): ProviderProfile {
  return {
    id: 'provider-1',
    companyName: 'Copper State Rides',
    contactName: 'Dana Ortiz',
    phone: '602-555-0142',
    email: 'dana@example.com',
    serviceTypes: ['transport'],
    languages: [],
    status: 'active',
    createdAt: '2026-01-05T16:00:00Z',
    clientCompany: {
      id: 'company-1',
      name: 'Canyon Care',
      dispatchPhone: '602-555-0100',
      timeZone: 'UTC',
    },
    rules: RULES,
    ...overrides,
  };
}

export function buildDevice(
  prefs?: Partial<DeviceOutput['prefs']>,
): DeviceOutput {
  return {
    id: 'device-1',
    pushHandle: 'socket',
    platform: 'ios',
    prefs: {
      offers: true,
      bidLost: true,
      reminders: true,
      invoices: true,
      language: 'en',
      ...prefs,
    },
  };
}

export function buildVehicle(overrides?: Partial<Vehicle>): Vehicle {
  return {
    id: 'vehicle-1',
    make: 'Toyota',
    model: 'Camry',
    color: 'Silver',
    plate: 'CSR1042',
    capacity: 4,
    wheelchairAccessible: false,
    stretcherCapable: false,
    ...overrides,
  };
}

export function buildOffer(overrides?: Partial<FullOffer>): FullOffer {
  return {
    ...buildAppointmentFacts(24 * HOUR_MS),
    ...ITINERARY,
    visibility: 'full',
    appointmentId: APPOINTMENT_ID,
    status: 'offered',
    bidDeadline: getTimeIn(3 * HOUR_MS),
    bidStatus: null,
    bidAmountCents: null,
    bid: null,
    overlaps: [],
    ...overrides,
  };
}

export function buildOverlap(overrides: Partial<Overlap>): Overlap {
  return {
    ...buildOffer(),
    kind: 'assignment',
    vehicleId: null,
    needsSameInterpreter: false,
    ...overrides,
  };
}

export function buildBid(overrides?: Partial<Bid>): Bid {
  return {
    id: 'bid-1',
    appointmentId: APPOINTMENT_ID,
    vehicleId: 'vehicle-1',
    amountCents: 10_000,
    note: '',
    status: 'placed',
    updatedAt: getTimeIn(0),
    ...overrides,
  };
}

/** An assignment whose pickup is in 30 minutes, so its trip can start. */
export function buildAssignment(
  overrides?: Partial<FullAssignment>,
): FullAssignment {
  return {
    ...buildAppointmentFacts(30 * MINUTE_MS),
    ...ITINERARY,
    visibility: 'full',
    id: APPOINTMENT_ID,
    status: 'awarded',
    patientFirstName: 'Marisol',
    patientLastInitial: 'Q',
    amountCents: 10_000,
    noShowFeeCents: 5_000,
    vehicle: buildVehicle(),
    awardedAt: getTimeIn(-3 * HOUR_MS),
    patientNotifiedAt: null,
    events: [],
    endedAt: null,
    invoiceId: null,
    tripStartAllowedAt: getTimeIn(-30 * MINUTE_MS),
    vehicleChangeAllowedUntil: getTimeIn(-90 * MINUTE_MS),
    driverInstructions: null,
    cancelReason: null,
    patientDataExpiresAt: null,
    ...overrides,
  };
}

export function buildInvoice(
  overrides?: Partial<InvoiceDetail>,
): InvoiceDetail {
  return {
    ...buildSchedule(-2 * HOUR_MS),
    id: 'invoice-1',
    number: 'INV-2027-00001',
    appointmentId: APPOINTMENT_ID,
    serviceType: 'transport',
    lines: [{ kind: 'service', label: 'Transport', qty: 1, unitCents: 10_000 }],
    totalCents: 10_000,
    status: 'submitted',
    submittedAt: getTimeIn(-HOUR_MS),
    decidedAt: null,
    disputeReason: null,
    clientCompanyName: 'Canyon Care',
    bidAmountCents: 10_000,
    waitingStartedAt: getTimeIn(-120 * MINUTE_MS),
    waitingEndedAt: getTimeIn(-115 * MINUTE_MS),
    ...overrides,
  };
}

export function buildNotification(
  overrides?: Partial<InboxNotification>,
): InboxNotification {
  return {
    ...buildSchedule(24 * HOUR_MS),
    id: 'notification-1',
    type: 'offer',
    appointmentId: APPOINTMENT_ID,
    serviceType: 'transport',
    estDistanceKm: 12,
    invoiceId: null,
    invoiceNumber: null,
    invoiceTotalCents: null,
    createdAt: getTimeIn(0),
    readAt: null,
    ...overrides,
  };
}

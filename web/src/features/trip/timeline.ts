import {
  mdiAccountOutline,
  mdiCheck,
  mdiEyeOutline,
  mdiFileDocumentOutline,
  mdiSignalOff,
  mdiTimerSandComplete,
} from '@mdi/js';
import type { Appointment, Schemas } from '../../api/types';
import type { Tone } from '../../components/Badge';
import { AUDIT_ACTIONS } from '../../labels/audit';
import { formatDistance } from '../../utils/distance';
import { formatInterval, joinParts } from '../../utils/format';
import { getEventLabel } from './steps';

type TripEvent = Schemas['StaffTripEvent'];

interface TimelineEntry {
  at: string;
  title: string;
  icon: string;
  tone?: Tone;
  caption?: string;
  warnings?: string[];
}

function describeFlag(
  flag: Schemas['TripEventFlag'],
  event: TripEvent,
  appointment: Appointment,
  distanceUnit: 'km' | 'mi',
): string {
  const atMs = Date.parse(event.at);
  switch (flag) {
    case 'early_arrival':
      return `${formatInterval(Date.parse(appointment.scheduledPickupAt) - atMs)} early`;
    case 'far_from_pin':
      return `${formatDistance((event.distanceFromPinM ?? 0) / 1000, distanceUnit)} from the pin`;
    case 'uploaded_late':
      return `Uploaded ${formatInterval(Date.parse(event.receivedAt) - atMs)} later`;
    case 'clock_skew':
      return 'Phone clock was off';
    case 'after_cancellation':
      return 'After cancellation';
    case 'recorded_by_staff':
      return 'Recorded by staff';
  }
}

function toEventEntry(
  event: TripEvent,
  appointment: Appointment,
  distanceUnit: 'km' | 'mi',
): TimelineEntry {
  const { at, endedAt, type } = event;
  const title = getEventLabel(type, appointment.serviceType);
  if (type === 'tracking_gap') {
    const caption = endedAt
      ? `No signal for ${formatInterval(Date.parse(endedAt) - Date.parse(at))}`
      : 'Still no signal';
    return { at, title, caption, icon: mdiSignalOff, tone: 'danger' };
  }
  const warnings = event.flags.map(flag =>
    describeFlag(flag, event, appointment, distanceUnit),
  );
  return {
    at,
    title,
    warnings,
    icon: mdiCheck,
    tone: type === 'no_show' ? 'warning' : 'success',
  };
}

/** Merges the staff's actions and the trip's events, oldest first. */
export function buildTimeline(
  appointment: Appointment,
  distanceUnit: 'km' | 'mi',
): TimelineEntry[] {
  const { auditEntries, events, awardOpenedAt, endedAt, invoice } = appointment;
  const entries: TimelineEntry[] = [
    ...auditEntries.map(entry => ({
      at: entry.createdAt,
      title: AUDIT_ACTIONS[entry.action].label,
      caption: joinParts(entry.staffName, entry.reason),
      icon: mdiAccountOutline,
    })),
    ...events.map(event => toEventEntry(event, appointment, distanceUnit)),
  ];
  if (awardOpenedAt) {
    entries.push({
      at: awardOpenedAt,
      title: 'Provider opened the assignment',
      icon: mdiEyeOutline,
    });
  }
  if (appointment.status === 'expired' && endedAt) {
    entries.push({
      at: endedAt,
      title: 'Offer expired',
      icon: mdiTimerSandComplete,
      tone: 'warning',
    });
  }
  if (invoice) {
    entries.push({
      at: invoice.submittedAt,
      title: 'Invoice submitted',
      caption: invoice.number,
      icon: mdiFileDocumentOutline,
      tone: 'primary',
    });
  }
  return entries.sort(
    (first, second) => Date.parse(first.at) - Date.parse(second.at),
  );
}

import {
  mdiAccountCheckOutline,
  mdiAccountOffOutline,
  mdiAccountVoice,
  mdiBedOutline,
  mdiCar,
  mdiCheck,
  mdiCloseCircleOutline,
  mdiMapMarkerOutline,
  mdiNavigationVariant,
  mdiTagOutline,
  mdiTimerSandComplete,
  mdiTranslate,
  mdiTrophyOutline,
  mdiWalk,
  mdiWheelchairAccessibility,
} from '@mdi/js';
import type { Schemas } from '../api/types';
import type { BadgeProps } from '../components/Badge';
import { joinParts } from '../utils/format';
import { getLanguageName } from './languages';

type Status = Schemas['AppointmentStatus'];
type BoardAppointment = Schemas['BoardAppointment'];

export const RUNNING_STATUSES: Status[] = ['en_route', 'at_pickup', 'on_board'];

export const SERVICE_TYPES = {
  transport: { label: 'Transport', icon: mdiCar },
  interpreting: { label: 'Interpreting', icon: mdiTranslate },
  both: { label: 'Transport + interpreting', icon: mdiAccountVoice },
} satisfies Record<Schemas['ServiceType'], BadgeProps>;

export const MOBILITIES = {
  ambulatory: { label: 'Ambulatory', icon: mdiWalk },
  wheelchair: { label: 'Wheelchair', icon: mdiWheelchairAccessibility },
  stretcher: { label: 'Stretcher', icon: mdiBedOutline },
} satisfies Record<Schemas['Mobility'], BadgeProps>;

const STATUSES: Record<Status, BadgeProps> = {
  offered: { label: 'Offered', icon: mdiTagOutline, tone: 'neutral' },
  awarded: { label: 'Awarded', icon: mdiTrophyOutline, tone: 'primary' },
  en_route: { label: 'En route', icon: mdiNavigationVariant, tone: 'success' },
  at_pickup: { label: 'At pickup', icon: mdiMapMarkerOutline, tone: 'success' },
  on_board: {
    label: 'On board',
    icon: mdiAccountCheckOutline,
    tone: 'success',
  },
  completed: { label: 'Completed', icon: mdiCheck, tone: 'neutral' },
  no_show: { label: 'No-show', icon: mdiAccountOffOutline, tone: 'warning' },
  cancelled: {
    label: 'Cancelled',
    icon: mdiCloseCircleOutline,
    tone: 'danger',
  },
  expired: { label: 'Expired', icon: mdiTimerSandComplete, tone: 'warning' },
};

const INTERPRETING_STATUS_LABELS: Partial<Record<Status, string>> = {
  en_route: 'On the way',
  at_pickup: 'Arrived',
  on_board: 'In session',
};

export function getStatusBadge({
  status,
  serviceType,
}: BoardAppointment): BadgeProps {
  const label =
    serviceType === 'interpreting'
      ? INTERPRETING_STATUS_LABELS[status]
      : undefined;
  return { ...STATUSES[status], label: label ?? STATUSES[status].label };
}

export function formatPatientName(
  patient: Pick<BoardAppointment, 'patientFirstName' | 'patientLastInitial'>,
): string {
  return `${patient.patientFirstName} ${patient.patientLastInitial}.`;
}

/** "Wheelchair · Spanish · Round trip" */
export function describeNeeds({
  serviceType,
  mobility,
  languageCode,
  roundTrip,
}: BoardAppointment): string {
  return joinParts(
    serviceType !== 'interpreting' && MOBILITIES[mobility].label,
    languageCode && getLanguageName(languageCode),
    roundTrip && 'Round trip',
  );
}

import type { Appointment, Schemas } from '../../api/types';

type EventType = Schemas['TripEventType'];
type StepType = Schemas['StaffStepInput']['type'];

const EVENT_LABELS: Record<EventType, string> = {
  en_route: 'En route',
  at_pickup: 'Arrived at pickup',
  on_board: 'Patient on board',
  at_destination: 'Arrived at destination',
  no_show: 'No-show',
  tracking_gap: 'Tracking gap',
};

const INTERPRETING_LABELS: Partial<Record<EventType, string>> = {
  en_route: 'On the way',
  at_pickup: 'Arrived',
  on_board: 'Session started',
  at_destination: 'Session finished',
};

export const NEXT_STEPS: Partial<Record<Appointment['status'], StepType[]>> = {
  awarded: ['en_route'],
  en_route: ['at_pickup'],
  at_pickup: ['on_board', 'no_show'],
  on_board: ['at_destination'],
};

export function getEventLabel(
  type: EventType,
  serviceType: Schemas['ServiceType'],
): string {
  return (
    (serviceType === 'interpreting' && INTERPRETING_LABELS[type]) ||
    EVENT_LABELS[type]
  );
}

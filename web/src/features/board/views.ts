import type { Schemas } from '../../api/types';
import { RUNNING_STATUSES } from '../../labels/appointments';

interface BoardView {
  label: string;
  /** The statuses that the view lists; undefined means all. */
  statuses?: Schemas['AppointmentStatus'][];
}

export type BoardViewName =
  | 'attention'
  | 'all'
  | 'offered'
  | 'awarded'
  | 'running'
  | 'finished'
  | 'cancelled';

export const BOARD_VIEWS: Record<BoardViewName, BoardView> = {
  attention: { label: 'Needs attention' },
  all: { label: 'All' },
  offered: { label: 'Offered', statuses: ['offered'] },
  awarded: { label: 'Awarded', statuses: ['awarded'] },
  running: { label: 'In progress', statuses: RUNNING_STATUSES },
  finished: { label: 'Finished', statuses: ['completed', 'no_show'] },
  cancelled: {
    label: 'Not run',
    statuses: ['cancelled', 'expired'],
  },
};

export function countAppointments(
  { statuses }: BoardView,
  { statusCounts }: Schemas['BoardCounts'],
): number {
  const counts =
    statuses?.map(status => statusCounts[status] ?? 0) ??
    Object.values(statusCounts);
  return counts.reduce((total, count) => total + count, 0);
}

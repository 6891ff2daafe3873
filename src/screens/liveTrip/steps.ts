import type { IconName } from '../../components/Icon';
import type { StepType } from '../../stores/localTrip';
import type { FullAssignment } from '../../types/api';

export const STEP_COUNT = 4;

/** The step that each running status offers, and how many steps are done by then. */
export const NEXT_STEPS = {
  en_route: { type: 'at_pickup', icon: 'map-marker-check', doneCount: 1 },
  at_pickup: { type: 'on_board', icon: 'account-check', doneCount: 2 },
  on_board: { type: 'at_destination', icon: 'flag-checkered', doneCount: 3 },
} as const satisfies Record<
  string,
  { type: StepType; icon: IconName; doneCount: number }
>;

export interface RunningTripProps {
  assignment: FullAssignment;
  status: keyof typeof NEXT_STEPS;
}

import { useTranslation } from 'react-i18next';

import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useAssignment } from '../../hooks/useAssignments';
import { useTripProgress } from '../../hooks/useTrip';
import type { RouteProps } from '../../navigation/routes';
import type { Assignment } from '../../types/api';
import { isKeyOf } from '../../utils/isKeyOf';
import { RunningTrip } from './RunningTrip';
import { NEXT_STEPS } from './steps';
import { TripResult } from './TripResult';

function Trip({ assignment }: { assignment: Assignment }) {
  const { status, isOnThisPhone } = useTripProgress(assignment);
  return isKeyOf(NEXT_STEPS, status) &&
    isOnThisPhone &&
    assignment.visibility === 'full' ? (
    <RunningTrip assignment={assignment} status={status} />
  ) : (
    <TripResult assignment={assignment} />
  );
}

export function LiveTripScreen({ route }: RouteProps<'LiveTrip'>) {
  const { t } = useTranslation();
  const query = useAssignment(route.params.appointmentId);
  return query.data ? (
    <Trip assignment={query.data} />
  ) : (
    <Screen title={t('trip.title')}>
      <ScrollBody>
        <QueryFallback query={query} />
      </ScrollBody>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { PendingUploadNotice } from '../../components/PendingUploadNotice';
import { QueryScreen } from '../../components/QueryScreen';
import { RefusalNotice } from '../../components/RefusalNotice';
import { ReturnRideRow } from '../../components/ReturnRideRow';
import { ScrollBody } from '../../components/ScrollBody';
import { SupportActions } from '../../components/SupportActions';
import { useAssignment } from '../../hooks/useAssignments';
import { useProvider } from '../../hooks/useServices';
import { useTripProgress } from '../../hooks/useTrip';
import type { RouteProps } from '../../navigation/routes';
import { isFinalStatus } from '../../stores/localTrip';
import type { Assignment } from '../../types/api';
import { getNextStop, hasReturnRide } from '../../utils/appointment';
import { AssignmentDock } from './AssignmentDock';
import { AssignmentSummary } from './AssignmentSummary';
import { StatusHistory } from './StatusHistory';
import { VehicleCard } from './VehicleCard';

function AssignmentDetail({ assignment }: { assignment: Assignment }) {
  const { t } = useTranslation();
  const { rules } = useProvider();
  const { status } = useTripProgress(assignment);
  const details = assignment.visibility === 'full' ? assignment : null;
  const hasEnded = isFinalStatus(status);
  const isCancelledOrNoShow = status === 'cancelled' || status === 'no_show';

  return (
    <>
      <ScrollBody>
        <RefusalNotice appointmentId={assignment.id} />
        {hasEnded && <PendingUploadNotice appointmentId={assignment.id} />}
        {status === 'cancelled' && (
          <Notice
            tone="danger"
            title={t('assignment.cancelledTitle')}
            message={details?.cancelReason ?? t('assignment.cancelledMessage')}
          />
        )}
        {!details && (
          <Notice
            tone="neutral"
            icon="shield-lock-outline"
            message={t('assignment.redacted', {
              count: rules.patientDataVisibilityDays,
            })}
          />
        )}
        <AssignmentSummary assignment={assignment} status={status} />
        <SupportActions
          destination={
            details && !hasEnded
              ? getNextStop(details, status).coordinate
              : undefined
          }
        />
        {details?.driverInstructions ? (
          <Card title={t('assignment.instructions')}>
            <AppText selectable>{details.driverInstructions}</AppText>
          </Card>
        ) : null}
        {hasReturnRide(assignment) && !isCancelledOrNoShow && (
          <Card>
            <ReturnRideRow facts={assignment} />
          </Card>
        )}
        <VehicleCard assignment={assignment} status={status} />
        <StatusHistory assignment={assignment} />
      </ScrollBody>
      <AssignmentDock assignment={assignment} />
    </>
  );
}

export function AssignmentDetailScreen({
  route,
}: RouteProps<'AssignmentDetail'>) {
  const { t } = useTranslation();
  const query = useAssignment(route.params.appointmentId);
  return (
    <QueryScreen title={t('assignment.title')} query={query}>
      {assignment => <AssignmentDetail assignment={assignment} />}
    </QueryScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { AreaStops } from '../../components/AppointmentStops';
import { AppText } from '../../components/AppText';
import { AssignmentAmount } from '../../components/AssignmentAmount';
import { ListCard } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { FactChips } from '../../components/FactChips';
import { ReturnRideRow } from '../../components/ReturnRideRow';
import { ScheduleHeader } from '../../components/ScheduleHeader';
import { SplitRow } from '../../components/SplitRow';
import { StatusChip } from '../../components/StatusChip';
import { useClockValue } from '../../hooks/useClockValue';
import { useTripProgress } from '../../hooks/useTrip';
import { formatPatientName } from '../../i18n/appointmentFormats';
import type { Assignment } from '../../types/api';
import { hasReturnRide } from '../../utils/appointment';
import { getDayOffset } from '../../utils/time';

export const AssignmentCard = memo(function AssignmentCardContent({
  assignment,
}: {
  assignment: Assignment;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status } = useTripProgress(assignment);
  const isToday = useClockValue(
    nowMs => getDayOffset(assignment.scheduledPickupAt, nowMs) === 0,
  );
  const isReturnRideNext =
    hasReturnRide(assignment) && status === 'completed' && isToday;

  return (
    <ListCard
      testID={`assignment-${assignment.id}`}
      onPress={() =>
        navigation.navigate('AssignmentDetail', {
          appointmentId: assignment.id,
        })
      }
    >
      <ScheduleHeader appointment={assignment}>
        <StatusChip status={status} serviceType={assignment.serviceType} />
      </ScheduleHeader>
      <FactChips facts={assignment} />
      <AreaStops facts={assignment} />
      {isReturnRideNext && <ReturnRideRow facts={assignment} />}
      <Divider />
      <SplitRow>
        <AppText variant="detail" color="textSecondary">
          {formatPatientName(t, assignment)}
        </AppText>
        <AssignmentAmount assignment={assignment} status={status} />
      </SplitRow>
    </ListCard>
  );
});

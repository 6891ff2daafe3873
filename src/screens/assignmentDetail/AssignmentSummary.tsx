import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddressStops, AreaStops } from '../../components/AppointmentStops';
import { AppText } from '../../components/AppText';
import { AssignmentAmount } from '../../components/AssignmentAmount';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { InfoRow } from '../../components/InfoRow';
import { ScheduleHeader } from '../../components/ScheduleHeader';
import { StatusChip } from '../../components/StatusChip';
import { useSettings } from '../../hooks/useServices';
import {
  formatPatientName,
  formatPatientNeeds,
  formatRideLength,
  formatSessionLength,
} from '../../i18n/appointmentFormats';
import { joinParts } from '../../i18n/quantityFormats';
import { spacing } from '../../theme/tokens';
import type { AppointmentStatus, Assignment } from '../../types/api';
import { hasRide } from '../../utils/appointment';

interface AssignmentSummaryProps {
  assignment: Assignment;
  status: AppointmentStatus;
}

export function AssignmentSummary({
  assignment,
  status,
}: AssignmentSummaryProps) {
  const { t } = useTranslation();
  const { distanceUnit } = useSettings();
  return (
    <Card>
      <ScheduleHeader appointment={assignment}>
        <StatusChip status={status} serviceType={assignment.serviceType} />
      </ScheduleHeader>
      <InfoRow
        icon="account"
        title={formatPatientName(t, assignment)}
        subtitle={formatPatientNeeds(t, assignment)}
      />
      {assignment.visibility === 'full' ? (
        <AddressStops facts={assignment} />
      ) : (
        <AreaStops facts={assignment} />
      )}
      <Divider />
      <View style={styles.footer}>
        <View style={styles.facts}>
          <AppText variant="detail" color="textSecondary">
            {joinParts(
              t(`services.${assignment.serviceType}`),
              hasRide(assignment) &&
                t(
                  assignment.roundTrip
                    ? 'appointment.roundTrip'
                    : 'appointment.oneWay',
                ),
            )}
          </AppText>
          <AppText variant="detail" color="textSecondary">
            {joinParts(
              formatRideLength(t, assignment, distanceUnit),
              formatSessionLength(t, assignment),
            )}
          </AppText>
        </View>
        <AssignmentAmount assignment={assignment} status={status} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  facts: { flex: 1 },
});

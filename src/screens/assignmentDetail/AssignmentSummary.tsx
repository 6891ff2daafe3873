import { useTranslation } from 'react-i18next';

import { AddressStops, AreaStops } from '../../components/AppointmentStops';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { FactChips } from '../../components/FactChips';
import { InfoRow } from '../../components/InfoRow';
import { ScheduleHeader } from '../../components/ScheduleHeader';
import { SplitRow } from '../../components/SplitRow';
import { StatusChip } from '../../components/StatusChip';
import { formatPatientName } from '../../i18n/appointmentFormats';
import type { AppointmentStatus, Assignment } from '../../types/api';
import { formatUsd } from '../../utils/money';

interface AssignmentSummaryProps {
  assignment: Assignment;
  status: AppointmentStatus;
}

export function AssignmentSummary({
  assignment,
  status,
}: AssignmentSummaryProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <ScheduleHeader appointment={assignment}>
        <StatusChip status={status} serviceType={assignment.serviceType} />
      </ScheduleHeader>
      <InfoRow icon="account" title={formatPatientName(t, assignment)} />
      <FactChips facts={assignment} isComplete />
      {assignment.visibility === 'full' ? (
        <AddressStops facts={assignment} />
      ) : (
        <AreaStops facts={assignment} />
      )}
      <Divider />
      <SplitRow>
        <AppText variant="detail" color="textSecondary">
          {t('invoice.winningBid')}
        </AppText>
        <AppText variant="title" isNumeric>
          {formatUsd(assignment.amountCents)}
        </AppText>
      </SplitRow>
    </Card>
  );
}

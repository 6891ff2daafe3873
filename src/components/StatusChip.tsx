import { useTranslation } from 'react-i18next';

import { formatStatus } from '../i18n/appointmentFormats';
import type { AppointmentStatus, ServiceType } from '../types/api';
import { STATUS_APPEARANCES } from './appearances';
import { Chip } from './Chip';

interface StatusChipProps {
  status: AppointmentStatus;
  serviceType: ServiceType;
}

export function StatusChip(job: StatusChipProps) {
  const { t } = useTranslation();
  return (
    <Chip {...STATUS_APPEARANCES[job.status]} label={formatStatus(t, job)} />
  );
}

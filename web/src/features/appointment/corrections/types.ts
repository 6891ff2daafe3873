import type { Appointment } from '../../../api/types';

export interface CorrectionProps {
  appointment: Appointment;
  onClose: () => void;
}

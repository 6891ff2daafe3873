import {
  cancelAppointment,
  recordPatientCall,
  reviewLateSteps,
} from '../../../api/appointments';
import { DetailList } from '../../../components/DetailList';
import {
  ConfirmDialog,
  ReasonDialog,
} from '../../../components/form/ConfirmDialog';
import { PhoneLink } from '../../../components/PhoneLink';
import { formatPatientName } from '../../../labels/appointments';
import type { CorrectionProps } from './types';

export function CancelDialog({
  appointment: { id, providerCompanyName },
  onClose,
}: CorrectionProps) {
  return (
    <ReasonDialog
      title="Cancel this appointment?"
      description={
        providerCompanyName
          ? `${providerCompanyName} is told at once, and so is the patient if they had a notice. This can’t be undone.`
          : 'The offer is withdrawn and every bidder is told. This can’t be undone.'
      }
      reasonHint={providerCompanyName ? 'The provider sees this.' : undefined}
      submitLabel="Cancel appointment"
      isDestructive
      submit={reason => cancelAppointment(id, reason)}
      successMessage="Appointment cancelled."
      onClose={onClose}
    />
  );
}

export function CallPatientDialog({ appointment, onClose }: CorrectionProps) {
  const { patientPhone, patientNotices } = appointment;
  return (
    <ConfirmDialog
      title={`Call ${formatPatientName(appointment)}`}
      submitLabel="I told the patient"
      submit={() => recordPatientCall(appointment.id)}
      successMessage="Call recorded."
      onClose={onClose}
    >
      <DetailList
        details={{
          Phone: patientPhone ? (
            <PhoneLink phone={patientPhone} />
          ) : (
            'None on this appointment'
          ),
        }}
      />
      {patientNotices
        .filter(notice => notice.status === 'needs_call')
        .map(notice => (
          <p key={notice.id} className="quotation user-text">
            {notice.text}
          </p>
        ))}
    </ConfirmDialog>
  );
}

export function ReviewLateStepsDialog({
  appointment,
  onClose,
}: CorrectionProps) {
  return (
    <ConfirmDialog
      title="Mark the late steps as reviewed?"
      description="The appointment stays cancelled and no invoice is created. Settle any payment with the provider directly."
      submitLabel="Mark as reviewed"
      submit={() => reviewLateSteps(appointment.id)}
      successMessage="Marked as reviewed."
      onClose={onClose}
    />
  );
}

import type { Schemas } from '../api/types';

export const AUDIT_ACTIONS: Record<Schemas['AuditAction'], { label: string }> =
  {
    appointment_created: { label: 'Offer sent' },
    appointment_edited: { label: 'Details edited' },
    appointment_awarded: { label: 'Bid awarded' },
    appointment_cancelled: { label: 'Appointment cancelled' },
    appointment_rescheduled: { label: 'Appointment rescheduled' },
    provider_replaced: { label: 'Provider replaced' },
    vehicle_changed: { label: 'Vehicle changed' },
    step_recorded: { label: 'Step recorded' },
    late_steps_reviewed: { label: 'Late steps reviewed' },
    patient_called: { label: 'Patient called' },
    invoice_accepted: { label: 'Invoice accepted' },
    invoice_disputed: { label: 'Invoice disputed' },
    provider_invited: { label: 'Provider invited' },
    invitation_revoked: { label: 'Invitation revoked' },
    provider_approved: { label: 'Provider approved' },
    provider_edited: { label: 'Provider edited' },
    provider_suspended: { label: 'Provider suspended' },
    provider_reinstated: { label: 'Provider reinstated' },
    provider_erased: { label: 'Provider data erased' },
    staff_invited: { label: 'Colleague invited' },
    staff_removed: { label: 'Colleague removed' },
  };

import { Link } from 'react-router';
import type { Appointment, Schemas } from '../../api/types';
import { Banner } from '../../components/Banner';
import { Button, ButtonLink } from '../../components/Button';
import { rankAttentionReasons } from '../../labels/attention';
import { CORRECTIONS, type Correction } from './corrections/corrections';

const CORRECTIONS_BY_REASON: Partial<
  Record<Schemas['AttentionReason'], Correction>
> = {
  not_started_near_pickup: CORRECTIONS.replaceProvider,
  provider_suspended: CORRECTIONS.replaceProvider,
  tracking_gap: CORRECTIONS.recordStep,
  patient_not_notified: CORRECTIONS.callPatient,
  steps_after_cancellation: CORRECTIONS.reviewLateSteps,
};

interface AppointmentBannersProps {
  appointment: Appointment;
  onCorrect: (correction: Correction) => void;
}

/** What needs attention, with the correction for it, and how the appointment ended or began. */
export function AppointmentBanners({
  appointment,
  onCorrect,
}: AppointmentBannersProps) {
  const {
    id,
    status,
    cancelReason,
    replacedByAppointmentId,
    replacesAppointmentId,
  } = appointment;
  return (
    <div className="stack stack--tight">
      {rankAttentionReasons(appointment.attentionReasons).map(
        ({ value, label, tone, advice }) => {
          const correction = CORRECTIONS_BY_REASON[value];
          return (
            <Banner
              key={value}
              tone={tone}
              title={`${label}.`}
              action={
                correction?.isAvailable(appointment) && (
                  <Button size="small" onClick={() => onCorrect(correction)}>
                    {correction.label}
                  </Button>
                )
              }
            >
              {advice}
            </Banner>
          );
        },
      )}
      {status === 'cancelled' && (
        <Banner
          tone="neutral"
          title="Cancelled."
          action={
            replacedByAppointmentId && (
              <ButtonLink
                size="small"
                to={`/appointments/${replacedByAppointmentId}`}
              >
                Open the new offer
              </ButtonLink>
            )
          }
        >
          {cancelReason}
        </Banner>
      )}
      {status === 'expired' && (
        <Banner
          tone="warning"
          title="Expired."
          action={
            <ButtonLink size="small" to={`/appointments/new?copyOf=${id}`}>
              Offer again
            </ButtonLink>
          }
        >
          No bid was awarded, so nobody is booked for this patient.
        </Banner>
      )}
      {replacesAppointmentId && (
        <Banner tone="neutral">
          This replaces{' '}
          <Link to={`/appointments/${replacesAppointmentId}`}>
            an earlier appointment
          </Link>
          .
        </Banner>
      )}
    </div>
  );
}

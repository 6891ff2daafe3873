import { FormProvider } from 'react-hook-form';
import { useNavigate } from 'react-router';
import {
  replaceProvider,
  rescheduleAppointment,
} from '../../../api/appointments';
import { getServerNow } from '../../../api/serverClock';
import type { Appointment } from '../../../api/types';
import { ReasonField } from '../../../components/form/fields';
import { FormDialog } from '../../../components/form/FormDialog';
import { useApiForm } from '../../../components/form/useApiForm';
import { useShowToast } from '../../../components/Toast';
import { combineResults } from '../../../parsing/result';
import { parseReason } from '../../../parsing/text';
import { formatCount } from '../../../utils/format';
import {
  DateTimeFields,
  DeadlineFields,
  ReturnFields,
} from '../../schedule/DateTimeFields';
import {
  DEFAULT_DEADLINE_VALUES,
  parseDeadline,
  parsePickup,
  parseReturn,
  toDateAndTimeTexts,
} from '../../schedule/schedule';
import type { CorrectionProps } from './types';

const REOFFER_EFFECT =
  'This cancels the appointment and sends a linked offer for new bids. A patient who had a notice is told that the ride is being rearranged.';

function useOpenNewOffer() {
  const navigate = useNavigate();
  const showToast = useShowToast();
  return ({ id, offerCount }: Appointment) => {
    showToast({
      message: `New offer sent to ${formatCount(offerCount, 'provider')}.`,
    });
    void navigate(`/appointments/${id}`);
  };
}

export function RescheduleDialog({
  appointment,
  onClose,
  description = REOFFER_EFFECT,
}: CorrectionProps & { description?: string }) {
  const { timeZone } = appointment;
  const getClock = () => ({ nowMs: getServerNow(), timeZone });
  const pickupTexts = toDateAndTimeTexts(
    appointment.scheduledPickupAt,
    timeZone,
  );
  const form = useApiForm({
    defaultValues: {
      pickupDate: pickupTexts.date,
      scheduledPickupAt: pickupTexts.time,
      returnDate: '',
      returnPickupAt: toDateAndTimeTexts(appointment.returnPickupAt, timeZone)
        .time,
      ...DEFAULT_DEADLINE_VALUES,
      reason: '',
    },
    parse(values) {
      const pickup = parsePickup(values, getClock());
      const pickupAt = pickup.scheduledPickupAt.value;
      return combineResults({
        ...pickup,
        ...parseReturn(values, pickupAt, getClock()),
        ...parseDeadline(values, pickupAt, getClock()),
        reason: parseReason(values.reason),
      });
    },
    submit: body => rescheduleAppointment(appointment.id, body),
    onSuccess: useOpenNewOffer(),
  });

  return (
    <FormProvider {...form}>
      <FormDialog
        title="Reschedule"
        description={description}
        submitLabel="Send new offer"
        form={form}
        onClose={onClose}
      >
        <div className="field-grid">
          <DateTimeFields
            dateName="pickupDate"
            timeName="scheduledPickupAt"
            label="Pickup"
            timeZone={timeZone}
          />
        </div>
        {appointment.roundTrip && <ReturnFields timeZone={timeZone} />}
        <DeadlineFields
          pickupAt={
            parsePickup(form.watch(), getClock()).scheduledPickupAt.value
          }
          timeZone={timeZone}
        />
        <ReasonField
          form={form}
          name="reason"
          hint={appointment.providerId ? 'The provider sees this.' : undefined}
        />
      </FormDialog>
    </FormProvider>
  );
}

export function ReplaceProviderDialog({
  appointment,
  onClose,
}: CorrectionProps) {
  const { timeZone, scheduledPickupAt } = appointment;
  const form = useApiForm({
    defaultValues: { ...DEFAULT_DEADLINE_VALUES, reason: '' },
    parse: values =>
      combineResults({
        ...parseDeadline(values, scheduledPickupAt, {
          nowMs: getServerNow(),
          timeZone,
        }),
        reason: parseReason(values.reason),
      }),
    submit: body => replaceProvider(appointment.id, body),
    onSuccess: useOpenNewOffer(),
  });

  if (Date.parse(scheduledPickupAt) <= getServerNow()) {
    return (
      <RescheduleDialog
        appointment={appointment}
        onClose={onClose}
        description={`The pickup time has passed, so a new provider needs a new time. ${REOFFER_EFFECT}`}
      />
    );
  }
  return (
    <FormProvider {...form}>
      <FormDialog
        title={`Replace ${appointment.providerCompanyName}?`}
        description={REOFFER_EFFECT}
        submitLabel="Send new offer"
        form={form}
        onClose={onClose}
      >
        <DeadlineFields pickupAt={scheduledPickupAt} timeZone={timeZone} />
        <ReasonField form={form} name="reason" hint="The provider sees this." />
      </FormDialog>
    </FormProvider>
  );
}

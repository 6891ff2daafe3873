import { FormProvider } from 'react-hook-form';
import { useNavigate } from 'react-router';
import {
  replaceProvider,
  rescheduleAppointment,
} from '../../../api/appointments';
import { getServerNow } from '../../../api/serverClock';
import type { Appointment, Schemas } from '../../../api/types';
import { ReasonField } from '../../../components/form/fields';
import { FormDialog } from '../../../components/form/FormDialog';
import { SAVED_STATE } from '../../../components/form/UnsavedChangesGuard';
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
  EMPTY_RETURN_VALUES,
  parseDeadline,
  parsePickup,
  parseReturn,
  toDateAndTimeTexts,
  toReturnValues,
} from '../../schedule/schedule';
import type { CorrectionProps } from './types';

interface ReofferDialogProps extends CorrectionProps {
  title: string;
  /** Who gets the new offer, in the user's words. */
  recipients: string;
  isReturnEditable: boolean;
  submit: (body: Schemas['RescheduleInput']) => Promise<Appointment>;
}

/** Cancels the appointment, sends a linked offer, and opens that offer. */
function ReofferDialog({
  appointment,
  title,
  recipients,
  isReturnEditable,
  submit,
  onClose,
}: ReofferDialogProps) {
  const navigate = useNavigate();
  const showToast = useShowToast();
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
      ...(isReturnEditable ? toReturnValues(appointment) : EMPTY_RETURN_VALUES),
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
    submit,
    onSuccess({ id, offerCount }) {
      showToast({
        message: `New offer sent to ${formatCount(offerCount, 'provider')}.`,
      });
      void navigate(`/appointments/${id}`, { state: SAVED_STATE });
    },
  });

  return (
    <FormProvider {...form}>
      <FormDialog
        title={title}
        description={`This cancels the appointment and sends a linked offer to ${recipients}. A patient who had a notice is told that the ride is being rearranged.`}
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
        {isReturnEditable && <ReturnFields timeZone={timeZone} />}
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

export function RescheduleDialog(props: CorrectionProps) {
  const { id, roundTrip } = props.appointment;
  return (
    <ReofferDialog
      {...props}
      title="Reschedule"
      recipients="every eligible provider"
      isReturnEditable={roundTrip}
      submit={body => rescheduleAppointment(id, body)}
    />
  );
}

export function ReplaceProviderDialog(props: CorrectionProps) {
  const { id, providerCompanyName } = props.appointment;
  return (
    <ReofferDialog
      {...props}
      title={`Replace ${providerCompanyName}?`}
      recipients="the other eligible providers"
      isReturnEditable={false}
      submit={({ scheduledPickupAt, bidDeadline, reason }) =>
        replaceProvider(id, { scheduledPickupAt, bidDeadline, reason })
      }
    />
  );
}

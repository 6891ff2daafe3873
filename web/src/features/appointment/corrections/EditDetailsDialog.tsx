import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { updateAppointment } from '../../../api/appointments';
import { getServerNow } from '../../../api/serverClock';
import { ReasonField } from '../../../components/form/fields';
import { FormDialog } from '../../../components/form/FormDialog';
import { useDialogForm } from '../../../components/form/useDialogForm';
import { combineResults, pickChangedValues } from '../../../parsing/result';
import { parseReason } from '../../../parsing/text';
import { ContactFields } from '../../patient/ContactFields';
import { parseContact, toContactValues } from '../../patient/patientContact';
import { ReturnFields } from '../../schedule/DateTimeFields';
import { parseReturn, toDateAndTimeTexts } from '../../schedule/schedule';
import type { CorrectionProps } from './types';

export function EditDetailsDialog({ appointment, onClose }: CorrectionProps) {
  const { timeZone, scheduledPickupAt } = appointment;
  const returnTexts = toDateAndTimeTexts(appointment.returnPickupAt, timeZone);
  const [initialValues] = useState({
    ...toContactValues(appointment),
    returnDate: returnTexts.date,
    returnPickupAt: returnTexts.time,
    reason: '',
  });

  function parseValues(values: typeof initialValues) {
    return {
      ...parseContact(values),
      ...parseReturn(values, scheduledPickupAt, {
        nowMs: getServerNow(),
        timeZone,
      }),
      reason: parseReason(values.reason),
    };
  }

  const form = useDialogForm({
    defaultValues: initialValues,
    parse: values => combineResults(parseValues(values)),
    // Sending an untouched field would undo a colleague's edit since this dialog opened.
    submit: parsed =>
      updateAppointment(appointment.id, {
        ...pickChangedValues(parsed, parseValues(initialValues)),
        reason: parsed.reason,
      }),
    successMessage: 'Details saved.',
    onClose,
  });

  return (
    <FormProvider {...form}>
      <FormDialog
        title="Edit details"
        description="To change the pickup time, reschedule instead."
        submitLabel="Save changes"
        form={form}
        onClose={onClose}
      >
        <ContactFields />
        {appointment.roundTrip && <ReturnFields timeZone={timeZone} />}
        <ReasonField form={form} name="reason" />
      </FormDialog>
    </FormProvider>
  );
}

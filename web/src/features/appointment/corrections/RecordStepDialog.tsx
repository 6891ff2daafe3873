import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { recordStep } from '../../../api/appointments';
import { getServerNow } from '../../../api/serverClock';
import { RadioField } from '../../../components/form/choices';
import { ReasonField } from '../../../components/form/fields';
import { FormDialog } from '../../../components/form/FormDialog';
import { useDialogForm } from '../../../components/form/useDialogForm';
import { combineResults } from '../../../parsing/result';
import { parseReason } from '../../../parsing/text';
import { DateTimeFields } from '../../schedule/DateTimeFields';
import { parseDateAndTime, toDateAndTimeTexts } from '../../schedule/schedule';
import { getEventLabel, NEXT_STEPS } from '../../trip/steps';
import type { CorrectionProps } from './types';

export function RecordStepDialog({ appointment, onClose }: CorrectionProps) {
  const { timeZone, serviceType } = appointment;
  // Fixed on opening, so that a step arriving from the phone does not change the choice.
  const [steps] = useState(NEXT_STEPS[appointment.status] ?? []);

  const nowTexts = toDateAndTimeTexts(getServerNow(), timeZone);

  const form = useDialogForm({
    defaultValues: {
      type: steps[0] ?? 'en_route',
      stepDate: nowTexts.date,
      at: nowTexts.time,
      reason:
        appointment.auditEntries.findLast(
          entry => entry.action === 'step_recorded',
        )?.reason ?? '',
    },
    parse(values) {
      const { date, time } = parseDateAndTime(values.stepDate, values.at, {
        nowMs: getServerNow(),
        timeZone,
      });
      return combineResults({
        type: { value: values.type },
        stepDate: date,
        at: time,
        reason: parseReason(values.reason),
      });
    },
    submit: step => recordStep(appointment.id, step),
    successMessage: 'Step recorded.',
    onClose,
  });

  return (
    <FormProvider {...form}>
      <FormDialog
        title="Record a step"
        description="For when the provider’s phone can’t. Use the time they report: it sets the waiting fee, and the last step creates the invoice."
        submitLabel="Record step"
        form={form}
        onClose={onClose}
      >
        <RadioField
          form={form}
          name="type"
          label="Step"
          options={steps.map(step => ({
            value: step,
            label: getEventLabel(step, serviceType),
          }))}
        />
        <div className="field-grid">
          <DateTimeFields
            dateName="stepDate"
            timeName="at"
            label="Step"
            timeZone={timeZone}
          />
        </div>
        <ReasonField form={form} name="reason" />
      </FormDialog>
    </FormProvider>
  );
}

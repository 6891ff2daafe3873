import { useFormContext } from 'react-hook-form';
import { useProfile } from '../../api/profile';
import { useServerNow } from '../../api/serverClock';
import { Card } from '../../components/Card';
import { CheckboxField, RadioField } from '../../components/form/choices';
import { SelectField, TextField } from '../../components/form/fields';
import { MOBILITIES, SERVICE_TYPES } from '../../labels/appointments';
import { LANGUAGE_OPTIONS } from '../../labels/languages';
import { toOptions } from '../../labels/options';
import {
  DateTimeFields,
  DeadlineFields,
  ReturnFields,
} from '../schedule/DateTimeFields';
import { parsePickup } from '../schedule/schedule';
import { getTimeZoneOptions } from '../schedule/timeZones';
import type { AppointmentValues } from './values';

export function ServiceCard() {
  const form = useFormContext<AppointmentValues>();
  const serviceType = form.watch('serviceType');
  return (
    <Card title="Service">
      <RadioField
        form={form}
        name="serviceType"
        label="Type"
        options={toOptions(SERVICE_TYPES)}
      />
      {serviceType !== 'interpreting' && (
        <RadioField
          form={form}
          name="mobility"
          label="Mobility"
          options={toOptions(MOBILITIES)}
        />
      )}
      {serviceType !== 'transport' && (
        <div className="field-grid">
          <SelectField
            form={form}
            name="languageCode"
            label="Language to interpret"
            placeholder="Choose a language"
            options={LANGUAGE_OPTIONS}
          />
          <TextField
            form={form}
            name="sessionDurationMin"
            label="Session length"
            hint="Like 45 min or 1.5 h"
          />
        </div>
      )}
    </Card>
  );
}

export function ScheduleCard() {
  const form = useFormContext<AppointmentValues>();
  const { company } = useProfile();
  const values = form.watch();
  const { timeZone } = values;
  const hasRide = values.serviceType !== 'interpreting';
  const pickupAt = parsePickup(values, { nowMs: useServerNow(), timeZone })
    .scheduledPickupAt.value;

  return (
    <Card title="Schedule">
      <div className="field-grid">
        <DateTimeFields
          dateName="pickupDate"
          timeName="scheduledPickupAt"
          label={hasRide ? 'Pickup' : 'Session'}
          timeZone={timeZone}
        />
        <SelectField
          form={form}
          name="timeZone"
          label="Time zone"
          options={getTimeZoneOptions(company.timeZone, timeZone)}
        />
      </div>
      {hasRide && (
        <CheckboxField
          form={form}
          name="roundTrip"
          label="Round trip, in one bid"
        />
      )}
      {hasRide && values.roundTrip && <ReturnFields timeZone={timeZone} />}
      <DeadlineFields pickupAt={pickupAt} timeZone={timeZone} />
    </Card>
  );
}

import { useFormContext } from 'react-hook-form';
import { useProfile } from '../../api/profile';
import { useServerNow } from '../../api/serverClock';
import { Card } from '../../components/Card';
import { CheckboxField } from '../../components/form/choices';
import { SelectField } from '../../components/form/fields';
import {
  DateTimeFields,
  DeadlineFields,
  ReturnFields,
} from '../schedule/DateTimeFields';
import { parsePickup } from '../schedule/schedule';
import { getTimeZoneOptions } from '../schedule/timeZones';
import type { AppointmentValues } from './values';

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

import { useFormContext } from 'react-hook-form';
import { Card } from '../../components/Card';
import { RadioField } from '../../components/form/choices';
import { SelectField, TextField } from '../../components/form/fields';
import { MOBILITIES, SERVICE_TYPES } from '../../labels/appointments';
import { LANGUAGE_OPTIONS } from '../../labels/languages';
import { toOptions } from '../../labels/options';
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

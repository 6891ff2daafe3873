import { useFormContext } from 'react-hook-form';
import {
  SelectField,
  TextAreaField,
  TextField,
} from '../../components/form/fields';
import { LANGUAGE_OPTIONS } from '../../labels/languages';
import type { ContactValues } from './patientContact';

export function ContactFields() {
  const form = useFormContext<ContactValues>();
  return (
    <>
      <div className="field-grid">
        <TextField
          form={form}
          name="patientPhone"
          label="Phone"
          type="tel"
          isOptional
        />
        <TextField
          form={form}
          name="patientEmail"
          label="E-mail"
          inputMode="email"
          isOptional
          hint="Without one, you’ll be asked to call the patient."
        />
      </div>
      <div className="field-grid">
        <TextField
          form={form}
          name="claimNumber"
          label="Claim number"
          isOptional
        />
        <SelectField
          form={form}
          name="patientLanguage"
          label="Patient’s language"
          options={LANGUAGE_OPTIONS}
          hint="Notices are in English or Spanish."
        />
      </div>
      <TextAreaField
        form={form}
        name="driverInstructions"
        label="Instructions for the provider"
        isOptional
        hint="Only the winner sees these."
      />
    </>
  );
}

import { useFormContext } from 'react-hook-form';
import { CheckboxGroupField } from '../../components/form/choices';
import { TextField } from '../../components/form/fields';
import { LanguagesField } from './LanguagesField';
import type { ProviderValues } from './providerValues';

const SERVICE_OPTIONS = [
  { value: 'transport', label: 'Transport' },
  { value: 'interpreting', label: 'Interpreting' },
];

/** `isOwnProfile` lets the browser fill in the user's own details. */
export function ProviderFields({ isOwnProfile }: { isOwnProfile?: boolean }) {
  const form = useFormContext<ProviderValues>();
  const getAutoComplete = (token: string) => (isOwnProfile ? token : 'off');
  return (
    <>
      <TextField
        form={form}
        name="companyName"
        label="Company name"
        autoComplete={getAutoComplete('organization')}
      />
      <div className="field-grid">
        <TextField
          form={form}
          name="contactName"
          label="Contact name"
          autoComplete={getAutoComplete('name')}
        />
        <TextField
          form={form}
          name="phone"
          label="Phone"
          type="tel"
          autoComplete={getAutoComplete('tel')}
        />
      </div>
      <CheckboxGroupField
        form={form}
        name="serviceTypes"
        label="Services"
        options={SERVICE_OPTIONS}
      />
      <LanguagesField
        isOptional={!form.watch('serviceTypes').includes('interpreting')}
      />
    </>
  );
}

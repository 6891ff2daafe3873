import { useFormContext } from 'react-hook-form';
import type { Schemas } from '../../api/types';
import { CheckboxGroupField } from '../../components/form/choices';
import { TextField } from '../../components/form/fields';
import { parsePhone } from '../../parsing/contact';
import { combineResults, requireItems } from '../../parsing/result';
import { parseLine } from '../../parsing/text';
import { LanguagesField } from './LanguagesField';

type ProviderValues = Schemas['ProviderInput'];

const SERVICE_OPTIONS = [
  { value: 'transport', label: 'Transport' },
  { value: 'interpreting', label: 'Interpreting' },
];

export function toProviderValues(
  profile: Schemas['StaffProviderDetail'] | Schemas['InvitationDetail'],
): ProviderValues {
  const { companyName, contactName, phone, serviceTypes, languages } = profile;
  return {
    companyName: companyName ?? '',
    contactName: contactName ?? '',
    phone: phone ?? '',
    serviceTypes,
    languages,
  };
}

export function parseProvider(values: ProviderValues) {
  const isInterpreter = values.serviceTypes.includes('interpreting');
  return combineResults({
    companyName: parseLine(
      values.companyName,
      'Enter the company’s name, or your own if you work alone.',
    ),
    contactName: parseLine(values.contactName, 'Enter the contact’s name.'),
    phone: parsePhone(values.phone),
    serviceTypes: requireItems(
      values.serviceTypes,
      'Choose at least one service.',
    ),
    languages: isInterpreter
      ? requireItems(
          values.languages,
          'Add at least one language to interpret.',
        )
      : { value: values.languages },
  });
}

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

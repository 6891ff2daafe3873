import type { Schemas } from '../../api/types';
import { parsePhone } from '../../parsing/contact';
import { combineResults, requireItems } from '../../parsing/result';
import { parseLine } from '../../parsing/text';

export type ProviderValues = Schemas['ProviderInput'];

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

export function parseProviderFields(values: ProviderValues) {
  const isInterpreter = values.serviceTypes.includes('interpreting');
  return {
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
  };
}

export function parseProvider(values: ProviderValues) {
  return combineResults(parseProviderFields(values));
}

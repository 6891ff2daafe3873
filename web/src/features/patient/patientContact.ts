import type { Appointment } from '../../api/types';
import { parseEmail, parsePhone } from '../../parsing/contact';
import { parseOptional } from '../../parsing/result';
import { parseLine, parseText } from '../../parsing/text';

const CLAIM_NUMBER_MAX_LENGTH = 60;
const INSTRUCTIONS_MAX_LENGTH = 1000;

/** The fields that stay editable after the offer is sent. */
export function toContactValues(appointment?: Appointment) {
  return {
    claimNumber: appointment?.claimNumber ?? '',
    patientPhone: appointment?.patientPhone ?? '',
    patientEmail: appointment?.patientEmail ?? '',
    patientLanguage: appointment?.patientLanguage ?? 'en',
    driverInstructions: appointment?.driverInstructions ?? '',
  };
}

export type ContactValues = ReturnType<typeof toContactValues>;

export function parseContact(values: ContactValues) {
  return {
    claimNumber: parseOptional(values.claimNumber, text =>
      parseLine(text, 'Enter the claim number.', CLAIM_NUMBER_MAX_LENGTH),
    ),
    patientPhone: parseOptional(values.patientPhone, parsePhone),
    patientEmail: parseOptional(values.patientEmail, parseEmail),
    patientLanguage: { value: values.patientLanguage },
    driverInstructions: parseOptional(values.driverInstructions, text =>
      parseText(text, 'Enter the instructions.', INSTRUCTIONS_MAX_LENGTH),
    ),
  };
}

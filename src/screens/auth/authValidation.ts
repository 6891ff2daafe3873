import type { TFunction } from 'i18next';

import type { Credentials } from '../../hooks/useSession';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@.]+$/;

export interface NewPasswordValues {
  newPassword: string;
  repeatedPassword: string;
}

export function validateEmail(t: TFunction, email: string) {
  if (email.trim() === '') {
    return t('auth.emailRequired');
  }
  return EMAIL_PATTERN.test(email.trim()) ? undefined : t('auth.emailInvalid');
}

export function validateCredentials(t: TFunction, values: Credentials) {
  return {
    email: validateEmail(t, values.email),
    password: values.password === '' ? t('auth.passwordRequired') : undefined,
  };
}

/** While `minLength` is not loaded, only the server checks the length. */
export function validateNewPassword(
  t: TFunction,
  { newPassword, repeatedPassword }: NewPasswordValues,
  minLength: number | undefined,
) {
  if (minLength !== undefined && newPassword.length < minLength) {
    return { newPassword: t('auth.passwordTooShort', { count: minLength }) };
  }
  if (newPassword === '') {
    return { newPassword: t('auth.passwordRequired') };
  }
  return newPassword === repeatedPassword
    ? {}
    : { repeatedPassword: t('auth.passwordMismatch') };
}

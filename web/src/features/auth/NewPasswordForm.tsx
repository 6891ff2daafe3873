import { useRules } from '../../api/profile';
import { session } from '../../api/session';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { PasswordField } from '../../components/form/fields';
import { Form, FormError } from '../../components/form/Form';
import { useApiForm } from '../../components/form/useApiForm';
import {
  combineResults,
  requireValue,
  type ParseResult,
} from '../../parsing/result';

/** Without `rules`, the server alone checks the length. */
function parseNewPassword(
  password: string,
  rules?: Schemas['Rules'],
): ParseResult<string> {
  if (rules && [...password].length < rules.passwordMinLength) {
    return { error: `Use at least ${rules.passwordMinLength} characters.` };
  }
  return requireValue(password, 'Enter a new password.');
}

interface NewPasswordFormProps {
  email: string;
  /** When given, the form does not ask for the current password. */
  temporaryPassword?: string;
  onChanged?: () => void;
}

export function NewPasswordForm({
  email,
  temporaryPassword,
  onChanged,
}: NewPasswordFormProps) {
  const rules = useRules().data;
  const form = useApiForm({
    defaultValues: {
      currentPassword: temporaryPassword ?? '',
      newPassword: '',
    },
    parse: values =>
      combineResults({
        currentPassword: requireValue(
          values.currentPassword,
          'Enter your current password.',
        ),
        newPassword: parseNewPassword(values.newPassword, rules),
      }),
    submit: passwords => session.changePassword({ email, ...passwords }),
    onSuccess: onChanged,
  });

  return (
    <Form form={form}>
      {/* Tells a password manager which login to update. */}
      <input hidden readOnly autoComplete="username" value={email} />
      {!temporaryPassword && (
        <PasswordField
          form={form}
          name="currentPassword"
          label="Current password"
          autoComplete="current-password"
        />
      )}
      <PasswordField
        form={form}
        name="newPassword"
        label="New password"
        autoComplete="new-password"
        hint={rules && `At least ${rules.passwordMinLength} characters.`}
      />
      <FormError form={form} />
      <Button type="submit" variant="primary" isPending={form.isPending}>
        Save password
      </Button>
    </Form>
  );
}

import { hasErrorCode } from '../../api/errors';
import { session } from '../../api/session';
import type { Schemas } from '../../api/types';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { PasswordField, TextField } from '../../components/form/fields';
import { Form, FormError } from '../../components/form/Form';
import { useApiForm } from '../../components/form/useApiForm';
import { parseEmail } from '../../parsing/contact';
import { combineResults, requireValue } from '../../parsing/result';

interface SignInFormProps {
  initialEmail: string;
  notice?: string;
  onSignedIn?: () => void;
  onPasswordChangeRequired: (login: Schemas['LoginInput']) => void;
  onForgotPassword: (email: string) => void;
}

export function SignInForm({
  initialEmail,
  notice,
  onSignedIn,
  onPasswordChangeRequired,
  onForgotPassword,
}: SignInFormProps) {
  const form = useApiForm({
    defaultValues: { email: initialEmail, password: '' },
    parse: values =>
      combineResults({
        email: parseEmail(values.email),
        password: requireValue(values.password, 'Enter your password.'),
      }),
    async submit(login) {
      try {
        await session.signIn(login);
        onSignedIn?.();
      } catch (error) {
        if (!hasErrorCode(error, 'password_change_required')) {
          throw error;
        }
        onPasswordChangeRequired(login);
      }
    },
  });

  return (
    <Form form={form}>
      {notice && <Banner tone="primary">{notice}</Banner>}
      <TextField
        form={form}
        name="email"
        label="E-mail"
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoFocus
      />
      <PasswordField
        form={form}
        name="password"
        label="Password"
        autoComplete="current-password"
      />
      <FormError form={form} />
      <Button type="submit" variant="primary" isPending={form.isPending}>
        Sign in
      </Button>
      <Button
        variant="quiet"
        onClick={() => onForgotPassword(form.getValues('email'))}
      >
        Forgot password?
      </Button>
    </Form>
  );
}

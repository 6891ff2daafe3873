import { requestPasswordReset } from '../../api/session';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/fields';
import { Form, FormError } from '../../components/form/Form';
import { useApiForm } from '../../components/form/useApiForm';
import { parseEmail } from '../../parsing/contact';
import { combineResults } from '../../parsing/result';

interface ResetPasswordFormProps {
  initialEmail: string;
  onSent: (email: string) => void;
  onBack: () => void;
}

export function ResetPasswordForm({
  initialEmail,
  onSent,
  onBack,
}: ResetPasswordFormProps) {
  const form = useApiForm({
    defaultValues: { email: initialEmail },
    parse: values => combineResults({ email: parseEmail(values.email) }),
    submit: requestPasswordReset,
    onSuccess: (_response, { email }) => onSent(email),
  });

  return (
    <Form form={form}>
      <TextField
        form={form}
        name="email"
        label="E-mail"
        inputMode="email"
        autoComplete="username"
        autoFocus
      />
      <FormError form={form} />
      <Button type="submit" variant="primary" isPending={form.isPending}>
        Send temporary password
      </Button>
      <Button variant="quiet" onClick={onBack}>
        Back to sign-in
      </Button>
    </Form>
  );
}

import { useState } from 'react';
import type { Schemas } from '../../api/types';
import { PublicLayout } from '../../components/PublicLayout';
import { NewPasswordForm } from './NewPasswordForm';
import { ResetPasswordForm } from './ResetPasswordForm';
import { SignInForm } from './SignInForm';

type Step =
  | { name: 'signIn'; email: string; notice?: string }
  | { name: 'reset'; email: string }
  | ({ name: 'newPassword' } & Schemas['LoginInput']);

interface SignInFlowProps {
  initialEmail?: string;
  notice?: string;
  onSignedIn?: () => void;
}

export function SignInFlow({
  initialEmail = '',
  notice,
  onSignedIn,
}: SignInFlowProps) {
  const [step, setStep] = useState<Step>({
    name: 'signIn',
    email: initialEmail,
    notice,
  });

  switch (step.name) {
    case 'signIn':
      return (
        <PublicLayout
          title="Sign in"
          subtitle="Tenderway for managed care staff"
          footer="Drivers and interpreters sign in with the Tenderway app."
        >
          <SignInForm
            initialEmail={step.email}
            notice={step.notice}
            onSignedIn={onSignedIn}
            onPasswordChangeRequired={login =>
              setStep({ name: 'newPassword', ...login })
            }
            onForgotPassword={email => setStep({ name: 'reset', email })}
          />
        </PublicLayout>
      );
    case 'reset':
      return (
        <PublicLayout
          title="Reset your password"
          subtitle="We’ll e-mail you a temporary one."
        >
          <ResetPasswordForm
            initialEmail={step.email}
            onSent={email =>
              setStep({
                name: 'signIn',
                email,
                notice: `If ${email} has an account, a temporary password is on its way.`,
              })
            }
            onBack={() => setStep({ name: 'signIn', email: step.email })}
          />
        </PublicLayout>
      );
    case 'newPassword':
      return (
        <PublicLayout
          title="Choose a password"
          subtitle="It replaces your temporary one."
        >
          <NewPasswordForm
            email={step.email}
            temporaryPassword={step.password}
            onChanged={onSignedIn}
          />
        </PublicLayout>
      );
  }
}

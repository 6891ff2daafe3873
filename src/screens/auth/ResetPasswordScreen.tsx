import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { MessageState } from '../../components/MessageState';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { usePasswordReset } from '../../hooks/useSession';
import type { RouteProps } from '../../navigation/routes';
import { AuthCard, AuthIntro } from './AuthCard';
import { validateEmail } from './authValidation';
import { EmailField } from './EmailField';

export function ResetPasswordScreen({
  route,
  navigation,
}: RouteProps<'ResetPassword'>) {
  const { t } = useTranslation();
  const reset = usePasswordReset();

  return (
    <Screen title={t('auth.resetTitle')}>
      {reset.isSuccess ? (
        <ScrollBody>
          <MessageState
            icon="email-check-outline"
            tone="success"
            title={t('auth.resetSentTitle')}
            message={t('auth.resetSentMessage', { email: reset.variables })}
          >
            <Button
              label={t('auth.backToSignIn')}
              onPress={navigation.goBack}
            />
          </MessageState>
        </ScrollBody>
      ) : (
        <ScrollBody>
          <AuthIntro
            heading={t('auth.resetHeading')}
            message={t('auth.resetMessage')}
          />
          <Form<{ email: string }>
            initialValues={route.params}
            validate={({ email }) => ({ email: validateEmail(t, email) })}
            onSubmit={({ email }) => reset.mutate(email.trim())}
          >
            {({ form }) => (
              <AuthCard>
                <ErrorNotice error={reset.error} />
                <EmailField enterKeyHint="send" onSubmitEditing={form.submit} />
                <Button
                  label={t('auth.sendReset')}
                  isLoading={reset.isPending}
                  onPress={form.submit}
                />
              </AuthCard>
            )}
          </Form>
        </ScrollBody>
      )}
    </Screen>
  );
}

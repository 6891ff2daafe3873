import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { PasswordField } from '../../components/PasswordField';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useChangePassword, usePublicRules } from '../../hooks/useSession';
import type { RouteProps } from '../../navigation/routes';
import { submitOrFocusError } from '../../utils/formField';
import { AuthCard, AuthIntro } from './AuthCard';
import { type NewPasswordValues, validateNewPassword } from './authValidation';

const EMPTY_VALUES: NewPasswordValues = {
  newPassword: '',
  repeatedPassword: '',
};

export function NewPasswordScreen({ route }: RouteProps<'NewPassword'>) {
  const { t } = useTranslation();
  const changePassword = useChangePassword(route.params);
  const minLength = usePublicRules().data?.passwordMinLength;

  return (
    <Screen title={t('auth.newPasswordTitle')}>
      <ScrollBody>
        <AuthIntro
          heading={t('auth.newPasswordHeading')}
          message={t('auth.newPasswordMessage', { email: route.params.email })}
        />
        <Form<NewPasswordValues>
          initialValues={EMPTY_VALUES}
          validate={values => validateNewPassword(t, values, minLength)}
          onSubmit={values => changePassword.mutate(values.newPassword)}
        >
          {({ form }) => (
            <AuthCard>
              <ErrorNotice error={changePassword.error} />
              <PasswordField
                name="newPassword"
                label={t('auth.newPassword')}
                hint={
                  minLength
                    ? t('auth.passwordHint', { count: minLength })
                    : undefined
                }
                autoComplete="new-password"
                nextName="repeatedPassword"
              />
              <PasswordField
                name="repeatedPassword"
                label={t('auth.repeatPassword')}
                autoComplete="new-password"
                enterKeyHint="go"
                onSubmitEditing={() => submitOrFocusError(form)}
              />
              <Button
                label={t('auth.savePassword')}
                isLoading={changePassword.isPending}
                onPress={() => submitOrFocusError(form)}
              />
            </AuthCard>
          )}
        </Form>
      </ScrollBody>
    </Screen>
  );
}

import { useRef } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { PasswordField } from '../../components/PasswordField';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useChangePassword, usePublicRules } from '../../hooks/useSession';
import type { RouteProps } from '../../navigation/routes';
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
  const repeatRef = useRef<TextInput>(null);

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
                enterKeyHint="next"
                submitBehavior="submit"
                onSubmitEditing={() => repeatRef.current?.focus()}
              />
              <PasswordField
                ref={repeatRef}
                name="repeatedPassword"
                label={t('auth.repeatPassword')}
                autoComplete="new-password"
                enterKeyHint="go"
                onSubmitEditing={form.submit}
              />
              <Button
                label={t('auth.savePassword')}
                isLoading={changePassword.isPending}
                onPress={form.submit}
              />
            </AuthCard>
          )}
        </Form>
      </ScrollBody>
    </Screen>
  );
}

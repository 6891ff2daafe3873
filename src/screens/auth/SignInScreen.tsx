import { useNavigation } from '@react-navigation/native';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { PasswordField } from '../../components/PasswordField';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { hasErrorCode } from '../../hooks/useErrorText';
import { type Credentials, useSignIn } from '../../hooks/useSession';
import { spacing } from '../../theme/tokens';
import { submitOrFocusError } from '../../utils/formField';
import { AuthCard } from './AuthCard';
import { validateCredentials } from './authValidation';
import { EmailField } from './EmailField';
import { SignOutNotice } from './SignOutNotice';

const EMPTY_CREDENTIALS: Credentials = { email: '', password: '' };

export function SignInScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signIn = useSignIn();

  function submitCredentials({ email, password }: Credentials) {
    const credentials = { email: email.trim(), password };
    signIn.mutate(credentials, {
      onError(error) {
        if (hasErrorCode(error, 'password_change_required')) {
          signIn.reset();
          navigation.navigate('NewPassword', credentials);
        }
      },
    });
  }

  return (
    <Screen>
      <ScrollBody contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <BrandMark />
          <AppText variant="display" role="heading" style={styles.name}>
            {t('common.appName')}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {t('auth.tagline')}
          </AppText>
        </View>
        <Form<Credentials>
          initialValues={EMPTY_CREDENTIALS}
          validate={values => validateCredentials(t, values)}
          onSubmit={submitCredentials}
        >
          {({ form }) => (
            <AuthCard>
              {signIn.isIdle && <SignOutNotice />}
              <ErrorNotice error={signIn.error} />
              <EmailField nextName="password" />
              <PasswordField
                name="password"
                label={t('auth.password')}
                autoComplete="current-password"
                enterKeyHint="go"
                onSubmitEditing={() => submitOrFocusError(form)}
              />
              <View style={styles.actions}>
                <Button
                  label={t('auth.signIn')}
                  isLoading={signIn.isPending}
                  onPress={() => submitOrFocusError(form)}
                />
                <Button
                  variant="text"
                  label={t('auth.forgotPassword')}
                  onPress={() =>
                    navigation.navigate('ResetPassword', {
                      email: form.getState().values.email,
                    })
                  }
                />
              </View>
            </AuthCard>
          )}
        </Form>
        <AppText variant="detail" color="textSecondary" isCentered>
          {t('auth.footer')}
        </AppText>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: 24 },
  brand: { alignItems: 'center', gap: spacing.xs },
  name: { marginTop: spacing.sm },
  actions: { gap: spacing.xs, marginTop: spacing.xs, marginBottom: -10 },
});

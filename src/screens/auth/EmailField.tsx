import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '../../components/TextField';

export function EmailField(props: Partial<TextFieldProps>) {
  const { t } = useTranslation();
  return (
    <TextField
      name="email"
      label={t('auth.email')}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

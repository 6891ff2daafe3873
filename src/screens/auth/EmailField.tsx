import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { TextField } from '../../components/TextField';

export function EmailField(props: TextInputProps) {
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

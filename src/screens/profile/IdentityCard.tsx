import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SERVICE_ICONS } from '../../components/appearances';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip, ChipRow } from '../../components/Chip';
import { DetailRow } from '../../components/DetailRow';
import { Divider } from '../../components/Divider';
import { useProvider } from '../../hooks/useServices';
import { formatLanguage } from '../../i18n/appointmentFormats';
import { createStylesHook } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';

function getInitials(name: string): string {
  const initials = name.split(/\s+/).map(([firstCharacter]) => firstCharacter);
  return initials.slice(0, 2).join('').toUpperCase();
}

export function IdentityCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const provider = useProvider();
  const languageNames = provider.languages.map(code => formatLanguage(t, code));
  return (
    <Card>
      <View style={styles.identity}>
        <View aria-hidden style={styles.avatar}>
          <AppText variant="title" color="onPrimary" maxFontSizeMultiplier={1}>
            {getInitials(provider.contactName)}
          </AppText>
        </View>
        <View style={styles.names}>
          <AppText variant="title">{provider.contactName}</AppText>
          <AppText variant="detail" color="textSecondary">
            {provider.companyName}
          </AppText>
        </View>
      </View>
      <ChipRow>
        {provider.serviceTypes.map(service => (
          <Chip
            key={service}
            tone="primary"
            icon={SERVICE_ICONS[service]}
            label={t(`services.${service}`)}
          />
        ))}
      </ChipRow>
      <Divider />
      {languageNames.length > 0 && (
        <DetailRow
          label={t('profile.languages')}
          value={languageNames.join(', ')}
        />
      )}
      <DetailRow label={t('auth.email')} value={provider.email} />
      <DetailRow label={t('profile.phone')} value={provider.phone} />
      <AppText variant="caption" color="textSecondary">
        {t('profile.readOnly', { company: provider.clientCompany.name })}
      </AppText>
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  names: { flex: 1 },
}));

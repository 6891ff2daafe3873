import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ErrorNotice } from '../../components/ErrorNotice';
import type { IconName } from '../../components/Icon';
import { MenuRow } from '../../components/MenuRow';
import { QueryFallback } from '../../components/QueryFallback';
import { ToggleRow } from '../../components/ToggleRow';
import {
  type ToggleName,
  useDevice,
  useUpdateToggle,
} from '../../hooks/useDevice';
import { spacing } from '../../theme/tokens';

interface Toggle {
  name: ToggleName;
  icon: IconName;
}

const TOGGLES: Toggle[] = [
  { name: 'offers', icon: 'tag-outline' },
  { name: 'bidLost', icon: 'tag-off-outline' },
  { name: 'reminders', icon: 'alarm' },
  { name: 'invoices', icon: 'file-document-outline' },
];

/** Shows the requested value while it saves, and the stored value again after a failure. */
function NotificationToggle({ name, icon, isOn }: Toggle & { isOn: boolean }) {
  const { t } = useTranslation();
  const update = useUpdateToggle(name);
  return (
    <>
      <ToggleRow
        icon={icon}
        title={t(`profile.toggles.${name}`)}
        isOn={update.isPending ? update.variables : isOn}
        onChange={value => update.mutate(value)}
      />
      <ErrorNotice error={update.error} />
    </>
  );
}

export function NotificationSettings() {
  const { t } = useTranslation();
  const device = useDevice();
  const prefs = device.data?.prefs;
  if (!prefs) {
    return <QueryFallback query={device} skeletonCardCount={1} />;
  }
  return (
    <Card title={t('profile.notifications')} hasRows>
      {TOGGLES.map(toggle => (
        <NotificationToggle
          key={toggle.name}
          {...toggle}
          isOn={prefs[toggle.name]}
        />
      ))}
      <MenuRow
        icon="trophy-outline"
        title={t('profile.awarded')}
        subtitle={t('profile.alwaysOn')}
      />
      <MenuRow
        icon="close-circle-outline"
        title={t('profile.cancelled')}
        subtitle={t('profile.alwaysOn')}
      />
      <AppText variant="caption" color="textSecondary" style={styles.note}>
        {t('profile.notificationsNote')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { marginVertical: spacing.sm },
});

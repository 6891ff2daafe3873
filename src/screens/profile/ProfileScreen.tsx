import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { MenuRow } from '../../components/MenuRow';
import { PageHeading } from '../../components/PageHeading';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useProvider, useSettings } from '../../hooks/useServices';
import { useVehicles } from '../../hooks/useVehicles';
import { formatLanguage } from '../../i18n/appointmentFormats';
import { joinParts } from '../../i18n/quantityFormats';
import { spacing } from '../../theme/tokens';
import { DeletionRow } from './DeletionRow';
import { IdentityCard } from './IdentityCard';
import { NotificationPermissionNotice } from './NotificationPermissionNotice';
import { NotificationSettings } from './NotificationSettings';
import { SignOutRow } from './SignOutRow';

export function ProfileScreen() {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { serviceTypes } = useProvider();
  const { theme, distanceUnit } = useSettings();
  const vehicles = useVehicles().data;

  return (
    <Screen>
      <PageHeading title={t('tabs.Profile')} subtitle={t('profile.subtitle')} />
      <Divider />
      <ScrollBody contentContainerStyle={styles.content}>
        <NotificationPermissionNotice />
        <IdentityCard />
        <Card hasRows>
          {(serviceTypes.includes('transport') ||
            Boolean(vehicles?.length)) && (
            <MenuRow
              icon="van-passenger"
              title={t('vehicles.title')}
              subtitle={
                vehicles && t('vehicles.count', { count: vehicles.length })
              }
              onPress={() => navigation.navigate('Vehicles')}
            />
          )}
          <MenuRow
            icon="theme-light-dark"
            title={t('display.title')}
            subtitle={joinParts(
              t(`display.themes.${theme}`),
              formatLanguage(t, i18n.language),
              distanceUnit,
            )}
            onPress={() => navigation.navigate('Display')}
          />
        </Card>
        <NotificationSettings />
        <Card hasRows>
          <DeletionRow />
          <SignOutRow />
        </Card>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The tab bar already clears the home bar.
  content: { paddingBottom: spacing.lg },
});

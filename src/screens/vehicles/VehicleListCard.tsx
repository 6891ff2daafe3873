import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getVehicleIcon, MOBILITY_ICONS } from '../../components/appearances';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { Chip, ChipRow } from '../../components/Chip';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { formatVehicleName } from '../../i18n/appointmentFormats';
import { createStylesHook } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import type { Mobility, Vehicle } from '../../types/api';
import { getVehicleMismatch } from '../../utils/appointment';

const MOBILITIES: Mobility[] = ['ambulatory', 'wheelchair', 'stretcher'];

/** A vehicle as the patient recognizes it, over the mobility needs that it serves. */
export function VehicleListCard({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const servedMobilities = MOBILITIES.filter(
    mobility => !getVehicleMismatch(vehicle, mobility),
  );
  return (
    <ListCard
      testID={`vehicle-${vehicle.id}`}
      onPress={() => navigation.navigate('VehicleForm', { vehicle })}
    >
      <View style={styles.header}>
        <View style={styles.picture}>
          <Icon name={getVehicleIcon(vehicle)} size={40} color="primary" />
        </View>
        <View style={styles.text}>
          <AppText variant="bodyStrong">
            {formatVehicleName(t, vehicle)}
          </AppText>
          <View style={styles.details}>
            <View style={styles.plate}>
              <AppText variant="label" style={styles.plateText}>
                {vehicle.plate}
              </AppText>
            </View>
            <AppText variant="detail" color="textSecondary">
              {t('vehicles.seats', { count: vehicle.capacity })}
            </AppText>
          </View>
        </View>
        <Icon name="chevron-right" />
      </View>
      <Divider />
      <ChipRow>
        {servedMobilities.map(mobility => (
          <Chip
            key={mobility}
            icon={MOBILITY_ICONS[mobility]}
            label={t(`mobility.${mobility}`)}
          />
        ))}
      </ChipRow>
    </ListCard>
  );
}

const useStyles = createStylesHook(colors => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  picture: {
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
  text: { flex: 1, gap: 6 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  plate: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderWidth: 1.5,
    borderRadius: 6,
    borderColor: colors.textSecondary,
  },
  plateText: { letterSpacing: 1 },
}));

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { createStylesHook } from '../../theme/theme';
import {
  COMPACT_FONT_SCALE,
  radius,
  shadows,
  spacing,
} from '../../theme/tokens';
import type { Coordinate } from '../../types/geo';
import { splitAddress } from '../../utils/address';
import { getNextStop, hasRide } from '../../utils/appointment';
import type { RunningTripProps } from './steps';

interface NextStopCardProps extends RunningTripProps {
  onOpenDirections(destination: Coordinate): void;
}

/** The address to drive to, or to wait at, over the top of the map. */
export function NextStopCard({
  assignment,
  status,
  onOpenDirections,
}: NextStopCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const stop = getNextStop(assignment, status);
  const { title, subtitle } = splitAddress(stop.address);
  const rideStop = status === 'on_board' ? 'destination' : 'pickup';

  return (
    <View style={styles.card}>
      <View accessible style={styles.address}>
        <AppText
          variant="chip"
          color="primary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {t(`trip.stops.${hasRide(assignment) ? rideStop : 'session'}`)}
        </AppText>
        <AppText variant="title" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <IconButton
        variant="tinted"
        icon="directions"
        label={t('common.directions')}
        onPress={() => onOpenDirections(stop.coordinate)}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: 6,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  address: { flex: 1 },
}));

import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { RefusalNotice } from '../../components/RefusalNotice';
import { useLauncher } from '../../hooks/useLauncher';
import { createStylesHook } from '../../theme/theme';
import { radius, shadows, spacing } from '../../theme/tokens';
import { getRouteGeometry } from '../../utils/appointment';
import { LocationNotice } from './LocationNotice';
import { NextStopCard } from './NextStopCard';
import { PatientRow } from './PatientRow';
import { StepActions } from './StepActions';
import { StepProgress } from './StepProgress';
import type { RunningTripProps } from './steps';
import { TrackingIndicator } from './TrackingIndicator';
import { TripFigures } from './TripFigures';
import { TripMap } from './TripMap';

/** The share of the window that stays uncovered between the address and the panel. */
const MIN_MAP_HEIGHT_RATIO = 0.16;

/** The map over a panel. The panel's text scrolls; its buttons never leave the screen. */
export function RunningTrip(trip: RunningTripProps) {
  const { assignment, status } = trip;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const launcher = useLauncher();
  const geometry = useMemo(() => getRouteGeometry(assignment), [assignment]);
  const minMapHeight = useWindowDimensions().height * MIN_MAP_HEIGHT_RATIO;
  const [overlayHeight, setOverlayHeight] = useState(0);

  return (
    <View style={styles.screen}>
      <View
        style={[styles.map, { paddingBottom: minMapHeight + radius.sheet }]}
      >
        <TripMap {...trip} geometry={geometry} topInset={overlayHeight} />
        <View
          onLayout={event => setOverlayHeight(event.nativeEvent.layout.height)}
          style={[styles.overlay, { paddingTop: insets.top }]}
        >
          <View style={styles.controls}>
            <IconButton
              variant="floating"
              icon="chevron-down"
              label={t('trip.minimize')}
              onPress={navigation.goBack}
            />
            <TrackingIndicator />
          </View>
          <NextStopCard {...trip} onOpenDirections={launcher.openDirections} />
        </View>
      </View>
      <View
        style={[
          styles.panel,
          { paddingBottom: Math.max(insets.bottom, spacing.md) },
        ]}
      >
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <StepProgress status={status} />
          <TripFigures {...trip} geometry={geometry} />
          <RefusalNotice appointmentId={assignment.id} />
          <LocationNotice />
          {launcher.failureText !== null && (
            <Notice tone="warning" message={launcher.failureText} />
          )}
          <PatientRow {...trip} onCallCoordinator={launcher.callCoordinator} />
        </ScrollView>
        <StepActions {...trip} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  map: {
    flexGrow: 1,
    marginBottom: -radius.sheet,
  },
  overlay: { paddingHorizontal: 6, pointerEvents: 'box-none' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: 6,
    pointerEvents: 'box-none',
  },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.gutter,
    paddingBottom: spacing.xs,
  },
}));

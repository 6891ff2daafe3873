import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TRACKING_APPEARANCES } from '../components/appearances';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useAssignment } from '../hooks/useAssignments';
import { useTripState } from '../hooks/useServices';
import { useTrackingStatus } from '../hooks/useTrackingStatus';
import { formatPatientName, formatStatus } from '../i18n/appointmentFormats';
import { joinParts } from '../i18n/quantityFormats';
import type { LocalTrip } from '../stores/localTrip';
import { selectActiveTrip } from '../stores/tripStore';
import { useTheme } from '../theme/theme';
import { COMPACT_FONT_SCALE, spacing, touchTarget } from '../theme/tokens';

interface BarProps {
  testID: string;
  fill: 'primary' | 'danger';
  icon: IconName;
  title: string;
  subtitle: string;
  onPress(): void;
}

function Bar({ fill, icon, title, subtitle, ...touchableProps }: BarProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      style={[styles.bar, { backgroundColor: colors[fill] }]}
      {...touchableProps}
    >
      <Icon name={icon} size={24} color="onPrimary" />
      <View style={styles.text}>
        <AppText
          variant="bodyStrong"
          color="onPrimary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {title}
        </AppText>
        <AppText
          variant="caption"
          color="onPrimary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {subtitle}
        </AppText>
      </View>
      <Icon name="chevron-up" size={26} color="onPrimary" />
    </Touchable>
  );
}

function RunningTripBar({ trip }: { trip: LocalTrip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appointmentId, status } = trip;
  const assignment = useAssignment(appointmentId).data;
  const tracking = useTrackingStatus();
  const title = assignment
    ? joinParts(
        formatStatus(t, { status, serviceType: assignment.serviceType }),
        formatPatientName(t, assignment),
      )
    : t('trip.title');
  return (
    <Bar
      testID="running-trip-bar"
      fill={trip.refusal || tracking.status === 'paused' ? 'danger' : 'primary'}
      icon={TRACKING_APPEARANCES[tracking.status].icon}
      title={title}
      subtitle={trip.refusal ? t('trip.refusedTitle') : tracking.label}
      onPress={() => navigation.navigate('LiveTrip', { appointmentId })}
    />
  );
}

/** Leads from every tab to the running trip, or else to an ended trip whose upload was refused. */
export function TripBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runningTrip = useTripState(selectActiveTrip);
  const refusedTrip = useTripState(state =>
    Object.values(state.trips).find(trip => trip.refusal !== null),
  );

  if (runningTrip) {
    return <RunningTripBar trip={runningTrip} />;
  }
  if (!refusedTrip) {
    return null;
  }
  const { appointmentId } = refusedTrip;
  return (
    <Bar
      testID="refused-trip-bar"
      fill="danger"
      icon="cloud-alert-outline"
      title={t('trip.refusedTitle')}
      subtitle={t('trip.refusedKept')}
      onPress={() => navigation.navigate('AssignmentDetail', { appointmentId })}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: touchTarget.trip,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});

import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRelativeDay } from '../hooks/useRelativeDay';
import { formatTime, type ZoneAbbreviations } from '../i18n/dateFormats';
import { AppText } from './AppText';
import { SplitRow } from './SplitRow';

interface ScheduleHeaderProps extends PropsWithChildren {
  appointment: {
    scheduledPickupAt: string;
    zoneAbbreviations: ZoneAbbreviations;
  };
}

/** An appointment's day over its time. `children` is the chip at the trailing edge. */
export function ScheduleHeader({ appointment, children }: ScheduleHeaderProps) {
  const { t } = useTranslation();
  const { scheduledPickupAt, zoneAbbreviations } = appointment;
  const day = useRelativeDay(scheduledPickupAt);
  return (
    <SplitRow align="flex-start">
      <View style={styles.schedule}>
        <AppText variant="caption" color="textSecondary">
          {day}
        </AppText>
        <AppText variant="figure">
          {formatTime(t, scheduledPickupAt, zoneAbbreviations)}
        </AppText>
      </View>
      {children}
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  schedule: { maxWidth: '100%' },
});

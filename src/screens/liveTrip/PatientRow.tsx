import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { InfoRow } from '../../components/InfoRow';
import { Notice } from '../../components/Notice';
import {
  formatPatientNeeds,
  formatPatientName,
} from '../../i18n/appointmentFormats';
import { formatTime } from '../../i18n/dateFormats';
import { joinParts } from '../../i18n/quantityFormats';
import type { RunningTripProps } from './steps';

interface PatientRowProps extends RunningTripProps {
  onCallCoordinator(): void;
}

/** The patient and their needs, with the scheduled time and instructions until boarding. */
export function PatientRow({
  assignment,
  status,
  onCallCoordinator,
}: PatientRowProps) {
  const { t } = useTranslation();
  const { scheduledPickupAt, zoneAbbreviations } = assignment;
  const time = formatTime(t, scheduledPickupAt, zoneAbbreviations);
  const isBeforeBoarding = status !== 'on_board';

  return (
    <>
      <InfoRow
        icon="account"
        title={formatPatientName(t, assignment)}
        subtitle={joinParts(
          isBeforeBoarding && t('trip.scheduledFor', { time }),
          formatPatientNeeds(t, assignment),
        )}
        trailing={
          <View style={styles.call}>
            <IconButton
              variant="tinted"
              icon="headset"
              label={t('common.callCoordinator')}
              onPress={onCallCoordinator}
            />
          </View>
        }
      />
      {isBeforeBoarding && assignment.driverInstructions ? (
        <Notice
          tone="neutral"
          icon="note-text-outline"
          message={assignment.driverInstructions}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  call: { margin: -6 },
});

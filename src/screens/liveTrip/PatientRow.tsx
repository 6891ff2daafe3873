import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { InfoRow } from '../../components/InfoRow';
import { Notice } from '../../components/Notice';
import { formatPatientName } from '../../i18n/appointmentFormats';
import { formatTime } from '../../i18n/dateFormats';
import { joinParts } from '../../i18n/quantityFormats';
import type { Coordinate } from '../../types/geo';
import { splitAddress } from '../../utils/address';
import { getNextStop, hasRide } from '../../utils/appointment';
import type { RunningTripProps } from './steps';

interface PatientRowProps extends RunningTripProps {
  onOpenDirections(destination: Coordinate): void;
}

/** The patient and the next stop, with the coordinator's instructions until boarding. */
export function PatientRow({
  assignment,
  status,
  onOpenDirections,
}: PatientRowProps) {
  const { t } = useTranslation();
  const { scheduledPickupAt, zoneAbbreviations, driverInstructions } =
    assignment;
  const isDestinationNext = status === 'at_pickup' && hasRide(assignment);
  const stop = getNextStop(assignment, isDestinationNext ? 'on_board' : status);
  const isBeforeBoarding = status !== 'on_board';

  return (
    <>
      <InfoRow
        icon="account"
        title={joinParts(
          formatPatientName(t, assignment),
          isBeforeBoarding &&
            formatTime(t, scheduledPickupAt, zoneAbbreviations),
        )}
        subtitle={
          isDestinationNext
            ? t('trip.next', { address: splitAddress(stop.address).title })
            : stop.address
        }
        trailing={
          <View style={styles.directions}>
            <IconButton
              variant="tinted"
              icon="directions"
              label={t('common.directions')}
              onPress={() => onOpenDirections(stop.coordinate)}
            />
          </View>
        }
      />
      {isBeforeBoarding && driverInstructions ? (
        <Notice
          tone="neutral"
          icon="note-text-outline"
          message={driverInstructions}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  directions: { marginHorizontal: -6 },
});

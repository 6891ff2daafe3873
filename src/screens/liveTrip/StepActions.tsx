import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { STEP_COOLDOWN_MS } from '../../config/ui';
import { useCooldown } from '../../hooks/useCooldown';
import { useProvider, useServices, useSettings } from '../../hooks/useServices';
import { useRecordStep } from '../../hooks/useTrip';
import { formatDistance } from '../../i18n/quantityFormats';
import { spacing } from '../../theme/tokens';
import { splitAddress } from '../../utils/address';
import { getJobKind, getNextStop, hasRide } from '../../utils/appointment';
import { getDistanceM } from '../../utils/geo';
import { NoShowAction } from './NoShowAction';
import { NEXT_STEPS, type RunningTripProps } from './steps';

export function StepActions({ assignment, status }: RunningTripProps) {
  const { t } = useTranslation();
  const { rules } = useProvider();
  const { distanceUnit } = useSettings();
  const tripStore = useServices().stores.trip;
  const recordStep = useRecordStep(assignment.id);
  const isCoolingDown = useCooldown(status, STEP_COOLDOWN_MS);
  const [farDistanceM, setFarDistanceM] = useState<number | null>(null);
  const step = NEXT_STEPS[status];
  const stop = getNextStop(assignment, status);
  const isArrival =
    status === 'en_route' || (status === 'on_board' && hasRide(assignment));

  function submitStep() {
    setFarDistanceM(null);
    recordStep.mutate(step.type);
  }

  function confirmOrSubmitStep() {
    // Read on press, so that a fix does not re-render the buttons.
    const { position } = tripStore.getState();
    const distanceM = position ? getDistanceM(position, stop.coordinate) : 0;
    if (isArrival && distanceM > rules.arrivalRadiusM) {
      setFarDistanceM(distanceM);
    } else {
      submitStep();
    }
  }

  return (
    <View style={styles.actions}>
      {recordStep.isError && (
        <Notice tone="danger" message={t('trip.saveFailed')} />
      )}
      <Button
        isLarge
        icon={step.icon}
        label={t(`trip.${getJobKind(assignment)}.steps.${step.type}`)}
        isInert={isCoolingDown}
        onPress={confirmOrSubmitStep}
      />
      {status === 'at_pickup' && (
        <NoShowAction
          assignment={assignment}
          onConfirm={() => recordStep.mutate('no_show')}
        />
      )}
      {farDistanceM !== null && (
        <ConfirmSheet
          icon="map-marker-question"
          tone="warning"
          title={t('trip.farTitle')}
          message={t('trip.farMessage', {
            distance: formatDistance(farDistanceM / 1000, distanceUnit),
            address: splitAddress(stop.address).title,
          })}
          action={{
            isLarge: true,
            label: t('trip.farConfirm'),
            onPress: submitStep,
          }}
          secondaryAction={{
            isLarge: true,
            label: t('trip.notYet'),
            onPress: () => setFarDistanceM(null),
          }}
          onClose={() => setFarDistanceM(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useLocationActions } from '../../hooks/useLocationActions';
import { useTripState } from '../../hooks/useServices';
import { type LocationProblem, selectActiveTrip } from '../../stores/tripStore';

interface StartBlockerSheetProps {
  blocker: LocationProblem | 'anotherTripRunning';
  onRequestAccess(): void;
  onClose(): void;
}

/** Explains what keeps a trip from starting, and offers the way to resolve it. */
export function StartBlockerSheet({
  blocker,
  onRequestAccess,
  onClose,
}: StartBlockerSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSettings } = useLocationActions();
  const runningTrip = useTripState(selectActiveTrip);

  function openRunningTrip() {
    onClose();
    if (runningTrip) {
      navigation.navigate('LiveTrip', {
        appointmentId: runningTrip.appointmentId,
      });
    }
  }

  function closeAndOpenSettings() {
    onClose();
    openSettings();
  }

  if (blocker === 'anotherTripRunning') {
    return (
      <ConfirmSheet
        icon="navigation-variant"
        tone="warning"
        title={t('trip.anotherRunningTitle')}
        message={t('trip.anotherRunningMessage')}
        action={{ label: t('trip.openRunning'), onPress: openRunningTrip }}
        onClose={onClose}
      />
    );
  }

  // App Review requires an explanation before the system prompt to lead to that prompt.
  const isFirstRequest = blocker === 'undetermined';
  return (
    <ConfirmSheet
      icon={isFirstRequest ? 'map-marker-radius' : 'map-marker-off'}
      tone={isFirstRequest ? 'primary' : 'warning'}
      title={t(`location.${blocker}.title`)}
      message={t(`location.${blocker}.message`)}
      action={
        isFirstRequest
          ? { label: t('location.continue'), onPress: onRequestAccess }
          : { label: t('common.openSettings'), onPress: closeAndOpenSettings }
      }
      secondaryAction={
        isFirstRequest
          ? null
          : { label: t('location.notNow'), onPress: onClose }
      }
      onClose={isFirstRequest ? onRequestAccess : onClose}
    />
  );
}

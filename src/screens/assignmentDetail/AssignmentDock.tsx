import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionDock } from '../../components/ActionDock';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useHasPassed } from '../../hooks/useClockValue';
import { useNearTime } from '../../hooks/useNearTime';
import { useTripProgress } from '../../hooks/useTrip';
import { useTripStart } from '../../hooks/useTripStart';
import { isFinalStatus, isRunningStatus } from '../../stores/localTrip';
import type { Assignment } from '../../types/api';
import { getJobKind } from '../../utils/appointment';
import { StartBlockerSheet } from './StartBlockerSheet';

export function AssignmentDock({ assignment }: { assignment: Assignment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, isOnThisPhone, invoiceId } = useTripProgress(assignment);
  const { tripStartAllowedAt, zoneAbbreviations } = assignment;
  const isStartOpen = useHasPassed(tripStartAllowedAt);
  const time = useNearTime(tripStartAllowedAt, zoneAbbreviations);
  const openTrip = () =>
    navigation.navigate('LiveTrip', { appointmentId: assignment.id });
  const start = useTripStart(assignment, openTrip);
  const kind = getJobKind(assignment);
  const isRunning = isRunningStatus(status);

  if (isFinalStatus(status)) {
    return invoiceId === null ? null : (
      <ActionDock>
        <Button
          icon="file-document-outline"
          label={t('assignment.viewInvoice')}
          onPress={() => navigation.navigate('InvoiceDetail', { invoiceId })}
        />
      </ActionDock>
    );
  }

  if (isRunning && isOnThisPhone) {
    return (
      <ActionDock>
        <Button
          icon="navigation-variant"
          label={t(`trip.${kind}.open`)}
          onPress={openTrip}
        />
      </ActionDock>
    );
  }

  const isTooEarly = !isRunning && !isStartOpen;
  const earlyHint = isTooEarly
    ? t('assignment.startOpensAt', { time })
    : undefined;
  return (
    <ActionDock hint={isRunning ? t('assignment.runningElsewhere') : earlyHint}>
      {start.hasFailed && (
        <Notice tone="danger" message={t('trip.saveFailed')} />
      )}
      <Button
        icon="navigation-variant"
        label={t(`trip.${kind}.${isRunning ? 'resume' : 'start'}`)}
        isDisabled={isTooEarly}
        isLoading={start.isPending}
        onPress={start.startTrip}
      />
      {start.blocker && (
        <StartBlockerSheet
          blocker={start.blocker}
          onRequestAccess={start.requestAccessAndStart}
          onClose={start.clearBlocker}
        />
      )}
    </ActionDock>
  );
}

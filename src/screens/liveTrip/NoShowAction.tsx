import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { useElapsedMs, useHasPassed } from '../../hooks/useClockValue';
import { useProvider } from '../../hooks/useServices';
import { useTripProgress } from '../../hooks/useTrip';
import { formatTime } from '../../i18n/dateFormats';
import type { FullAssignment } from '../../types/api';
import { formatUsd } from '../../utils/money';
import { formatTimer, MINUTE_MS } from '../../utils/time';

interface NoShowActionProps {
  assignment: FullAssignment;
  onConfirm(): void;
}

export function NoShowAction({ assignment, onConfirm }: NoShowActionProps) {
  const { t } = useTranslation();
  const { rules } = useProvider();
  const { scheduledPickupAt, zoneAbbreviations } = assignment;
  const { getStepTime } = useTripProgress(assignment);
  const waitedMs = useElapsedMs(getStepTime('at_pickup'));
  const isDue = useHasPassed(scheduledPickupAt);
  const [isConfirming, setIsConfirming] = useState(false);
  const remainingMs = rules.noShowMinWaitMin * MINUTE_MS - waitedMs;
  const closeSheet = () => setIsConfirming(false);

  function confirmNoShow() {
    closeSheet();
    onConfirm();
  }

  return (
    <>
      <Button
        isLarge
        variant="dangerText"
        label={
          remainingMs > 0
            ? t('trip.noShowOpensIn', { time: formatTimer(remainingMs) })
            : t('trip.reportNoShow')
        }
        isDisabled={remainingMs > 0}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          icon="account-off-outline"
          tone="danger"
          title={t('trip.noShowTitle')}
          message={t('trip.noShowMessage', {
            amount: formatUsd(assignment.noShowFeeCents),
          })}
          action={{
            isLarge: true,
            label: t('trip.noShowConfirm'),
            onPress: confirmNoShow,
          }}
          secondaryAction={{
            isLarge: true,
            label: t('trip.keepWaiting'),
            onPress: closeSheet,
          }}
          onClose={closeSheet}
        >
          {!isDue && (
            <Notice
              tone="warning"
              message={t('trip.noShowEarly', {
                time: formatTime(t, scheduledPickupAt, zoneAbbreviations),
              })}
            />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getRefusalText } from '../hooks/useErrorText';
import { useTripState } from '../hooks/useServices';
import { useDiscardTrip, useRetryUpload } from '../hooks/useTrip';
import { ConfirmSheet } from './ConfirmSheet';
import { ErrorNotice } from './ErrorNotice';
import { Notice } from './Notice';

interface RefusalSheetProps {
  appointmentId: string;
  reason: string;
  onClose(): void;
}

function RefusalSheet({ appointmentId, reason, onClose }: RefusalSheetProps) {
  const { t } = useTranslation();
  const retry = useRetryUpload(appointmentId);
  const discard = useDiscardTrip(appointmentId);
  const [isDiscarding, setIsDiscarding] = useState(false);

  return isDiscarding ? (
    <ConfirmSheet
      icon="delete-outline"
      tone="danger"
      title={t('trip.discardTitle')}
      message={t('trip.discardMessage')}
      action={{
        label: t('discard.confirm'),
        isLoading: discard.isPending,
        onPress: discard.mutate,
      }}
      onClose={onClose}
    >
      <ErrorNotice error={discard.error} />
    </ConfirmSheet>
  ) : (
    <ConfirmSheet
      icon="cloud-alert-outline"
      tone="warning"
      title={t('trip.refusedTitle')}
      message={reason}
      action={{
        label: t('common.retry'),
        isLoading: retry.isPending,
        onPress: () => retry.mutate(undefined, { onSuccess: onClose }),
      }}
      secondaryAction={{
        variant: 'dangerText',
        label: t('trip.discard'),
        onPress: () => setIsDiscarding(true),
      }}
      onClose={onClose}
    >
      <ErrorNotice error={retry.error} />
    </ConfirmSheet>
  );
}

/** Shows that the server refused a trip's upload, with the choice to retry or discard it. */
export function RefusalNotice({ appointmentId }: { appointmentId: string }) {
  const { t } = useTranslation();
  const refusal = useTripState(state => state.trips[appointmentId]?.refusal);
  const [isReviewing, setIsReviewing] = useState(false);
  if (!refusal) {
    return null;
  }
  const reason = `${getRefusalText(t, refusal.code)} ${t('trip.refusedKept')}`;
  return (
    <>
      <Notice
        tone="danger"
        title={t('trip.refusedTitle')}
        message={reason}
        action={{
          label: t('trip.refusedAction'),
          onPress: () => setIsReviewing(true),
        }}
      />
      {isReviewing && (
        <RefusalSheet
          appointmentId={appointmentId}
          reason={reason}
          onClose={() => setIsReviewing(false)}
        />
      )}
    </>
  );
}

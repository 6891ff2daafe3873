import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorNotice } from '../../components/ErrorNotice';
import { MenuRow } from '../../components/MenuRow';
import { Notice } from '../../components/Notice';
import { useTripState } from '../../hooks/useServices';
import { useSignOut } from '../../hooks/useSession';
import { selectActiveTrip, selectPendingCount } from '../../stores/tripStore';

function SignOutSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const runningTrip = useTripState(selectActiveTrip);
  const count = useTripState(selectPendingCount);
  return (
    <ConfirmSheet
      icon="logout"
      tone="danger"
      title={t('profile.signOutTitle')}
      message={t('profile.signOutMessage')}
      action={{
        label: t('profile.signOut'),
        isLoading: signOut.isPending,
        onPress: signOut.mutate,
      }}
      onClose={onClose}
    >
      {runningTrip && (
        <Notice tone="warning" message={t('profile.signOutRunning')} />
      )}
      {count > 0 && (
        <Notice
          tone="warning"
          message={t('profile.signOutPending', { count })}
        />
      )}
      <ErrorNotice error={signOut.error} />
    </ConfirmSheet>
  );
}

export function SignOutRow() {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <MenuRow
        icon="logout"
        tone="danger"
        title={t('profile.signOut')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <SignOutSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}

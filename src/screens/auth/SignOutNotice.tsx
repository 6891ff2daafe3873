import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { useSessionState } from '../../hooks/useSession';

/** Explains why the server ended the last session. */
export function SignOutNotice() {
  const { t } = useTranslation();
  switch (useSessionState().signOutReason) {
    case 'expired':
      return (
        <Notice
          tone="warning"
          title={t('auth.sessionExpired')}
          message={t('auth.queuedTripData')}
        />
      );
    case 'suspended':
      return (
        <Notice tone="danger" message={t('errors.codes.account_suspended')} />
      );
    case 'notOnboarded':
      return (
        <Notice
          tone="danger"
          message={t('errors.codes.provider_not_onboarded')}
        />
      );
    case null:
      return null;
  }
}

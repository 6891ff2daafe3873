import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Coordinate } from '../types/geo';
import { useProvider, useServices } from './useServices';

/** Opens the phone's dialer and maps app. `failureText` explains the last failed launch. */
export function useLauncher() {
  const { t } = useTranslation();
  const { launcher } = useServices().adapters;
  const phone = useProvider().clientCompany.dispatchPhone;
  const [failureText, setFailureText] = useState<string | null>(null);

  function trackLaunch(launch: Promise<void>, textOnFailure: string) {
    setFailureText(null);
    launch.catch(() => setFailureText(textOnFailure));
  }

  return {
    failureText,
    callCoordinator: () =>
      trackLaunch(
        launcher.openDialer(phone),
        t('common.callFailed', { phone }),
      ),
    openDirections: (destination: Coordinate) =>
      trackLaunch(
        launcher.openDirections(destination),
        t('common.directionsFailed'),
      ),
  };
}

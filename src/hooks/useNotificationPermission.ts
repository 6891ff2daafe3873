import { useEffect, useState } from 'react';

import { runInBackground } from '../services/runInBackground';
import { useServices } from './useServices';

/** The phone's notification permission, and the action that lets the provider change it. */
export function useNotificationPermission() {
  const { launcher, lifecycle, localNotifications } = useServices().adapters;
  const [isGranted, setIsGranted] = useState(true);

  // The system reports no change, so the permission is read again on return from the settings.
  useEffect(() => {
    const readPermission = () =>
      runInBackground(localNotifications.hasPermission().then(setIsGranted));
    readPermission();
    return lifecycle.subscribe(readPermission);
  }, [lifecycle, localNotifications]);

  return {
    isDenied: !isGranted,
    openSettings: () => runInBackground(launcher.openAppSettings()),
  };
}

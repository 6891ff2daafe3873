import { useRef } from 'react';

import { runInBackground } from '../services/runInBackground';
import { useServices } from './useServices';

/** Each action's result reaches the screen through the trip store's `access`. */
export function useLocationActions() {
  const { trips, adapters } = useServices();
  const hasRequestedBackgroundAccess = useRef(false);
  const openSettings = () =>
    runInBackground(adapters.launcher.openLocationSettings());

  // The system shows its upgrade prompt only once, so a repeated request opens the settings.
  function requestBackgroundAccess() {
    if (hasRequestedBackgroundAccess.current) {
      openSettings();
      return;
    }
    hasRequestedBackgroundAccess.current = true;
    runInBackground(trips.requestBackgroundAccess());
  }

  return {
    openSettings,
    requestAccess: () => runInBackground(trips.requestAccess()),
    requestBackgroundAccess,
  };
}

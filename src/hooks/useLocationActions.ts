import { runInBackground } from '../services/runInBackground';
import { useServices } from './useServices';

/** Each action's result reaches the screen through the trip store's `access`. */
export function useLocationActions() {
  const { trips, adapters } = useServices();

  async function requestBackgroundAccess() {
    const { permission } = await trips.requestBackgroundAccess();
    // The system shows its upgrade prompt only once; afterwards only the settings can change it.
    if (permission !== 'always') {
      await adapters.launcher.openSettings();
    }
  }

  return {
    openSettings: () => runInBackground(adapters.launcher.openSettings()),
    requestAccess: () => runInBackground(trips.requestAccess()),
    requestBackgroundAccess: () => runInBackground(requestBackgroundAccess()),
  };
}

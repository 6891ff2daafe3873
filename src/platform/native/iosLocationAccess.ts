import { AppState } from 'react-native';
import Geolocation from 'react-native-geolocation-service';

import { TenderwayDevice } from '../../../modules/tenderway-device';
import type { LocationAccess } from '../location';

/** A system prompt makes the app inactive within this time. */
const PROMPT_TIMEOUT_MS = 1500;

/**
 * Resolves when the system prompt has closed or has failed to appear. iOS shows
 * the "always" prompt only once, and calls no delegate if nothing changes.
 */
function waitForPromptToClose(): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(resolveIfActive, PROMPT_TIMEOUT_MS);
    const subscription = AppState.addEventListener('change', resolveIfActive);

    function resolveIfActive() {
      if (AppState.currentState === 'active') {
        clearTimeout(timer);
        subscription.remove();
        resolve();
      }
    }
  });
}

async function getAccess(): Promise<LocationAccess> {
  return {
    permission: await TenderwayDevice.getLocationPermission(),
    isServiceEnabled: await TenderwayDevice.isLocationServiceEnabled(),
  };
}

export const iosLocationAccess = {
  getAccess,
  async requestAccess() {
    // The result is unused: it reports "always" and approximate alike as granted.
    await Geolocation.requestAuthorization('whenInUse');
    return getAccess();
  },
  async requestBackgroundAccess() {
    await TenderwayDevice.showAlwaysLocationPrompt();
    await waitForPromptToClose();
    return getAccess();
  },
};

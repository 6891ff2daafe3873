import { PermissionsAndroid, Platform } from 'react-native';

import { TenderwayDevice } from '../../../modules/tenderway-device';
import type { LocationAccess, LocationPermission } from '../location';

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const BACKGROUND = 'android.permission.ACCESS_BACKGROUND_LOCATION';

/** Before this API level, the location permission includes the background. */
const BACKGROUND_PERMISSION_API_LEVEL = 29;

async function hasBackgroundPermission(): Promise<boolean> {
  return (
    Number(Platform.Version) < BACKGROUND_PERMISSION_API_LEVEL ||
    PermissionsAndroid.check(BACKGROUND)
  );
}

export function createAndroidLocationAccess() {
  // Android does not tell "never asked" from "denied". After a restart the app
  // asks again, and a permanent denial answers at once without a prompt.
  let hasRequested = false;

  async function getPermission(): Promise<LocationPermission> {
    if (await PermissionsAndroid.check(FINE)) {
      return (await hasBackgroundPermission()) ? 'always' : 'whileUsing';
    }
    if (await PermissionsAndroid.check(COARSE)) {
      return 'approximate';
    }
    return hasRequested ? 'denied' : 'undetermined';
  }

  async function getAccess(): Promise<LocationAccess> {
    return {
      permission: await getPermission(),
      isServiceEnabled: await TenderwayDevice.isLocationServiceEnabled(),
    };
  }

  return {
    getAccess,
    async requestAccess() {
      // Android 12 ignores a request for FINE that does not include COARSE.
      await PermissionsAndroid.requestMultiple([FINE, COARSE]);
      hasRequested = true;
      return getAccess();
    },
    async requestBackgroundAccess() {
      if ((await getPermission()) === 'whileUsing') {
        await PermissionsAndroid.request(BACKGROUND);
      }
      return getAccess();
    },
  };
}

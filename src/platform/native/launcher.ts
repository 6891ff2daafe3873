import { Linking, Platform } from 'react-native';

import { TenderwayDevice } from '../../../modules/tenderway-device';
import type { Launcher } from '../adapters';

export const launcher: Launcher = {
  openAppSettings: () => Linking.openSettings(),

  async openLocationSettings() {
    // The app's own settings page has no switch for the phone's location.
    if (
      Platform.OS === 'android' &&
      !(await TenderwayDevice.isLocationServiceEnabled())
    ) {
      await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    } else {
      await Linking.openSettings();
    }
  },
  async openDialer(phoneNumber) {
    // A comma makes the dialer pause before it sends an extension.
    const digits = phoneNumber.replace(/ext|x/i, ',').replace(/[^\d+,]/g, '');
    await Linking.openURL(`tel:${digits}`);
  },
  async openDirections({ lat, lng }) {
    await Linking.openURL(
      Platform.OS === 'ios'
        ? `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`
        : `geo:${lat},${lng}?q=${lat},${lng}`,
    );
  },
};

import { Linking, Platform } from 'react-native';

import type { Launcher } from '../adapters';

export const launcher: Launcher = {
  openSettings: () => Linking.openSettings(),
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

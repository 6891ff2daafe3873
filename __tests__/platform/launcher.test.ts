import { Linking, Platform } from 'react-native';

import { launcher } from '../../src/platform/native/launcher';

let mockIsLocationServiceEnabled: boolean;
let openedUrl: string;

jest.mock('../../modules/tenderway-device', () => ({
  TenderwayDevice: {
    isLocationServiceEnabled: async () => mockIsLocationServiceEnabled,
  },
}));

beforeEach(() => {
  const recordUrl = async (url: string) => {
    openedUrl = url;
  };
  jest.spyOn(Linking, 'openURL').mockImplementation(recordUrl);
  jest.spyOn(Linking, 'sendIntent').mockImplementation(recordUrl);
  jest
    .spyOn(Linking, 'openSettings')
    .mockImplementation(() => recordUrl('app-settings:'));
});

test.each([
  ['+1 (602) 555-0142', 'tel:+16025550142'],
  ['602-555-0142 ext. 12', 'tel:6025550142,12'],
])('dials %s as %s', async (phoneNumber, expectedUrl) => {
  await launcher.openDialer(phoneNumber);

  expect(openedUrl).toBe(expectedUrl);
});

test.each([
  ['ios', 'https://maps.apple.com/?daddr=33.5,-112.1&dirflg=d'],
  ['android', 'geo:33.5,-112.1?q=33.5,-112.1'],
] as const)('opens the maps app of %s', async (platform, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await launcher.openDirections({ lat: 33.5, lng: -112.1 });

  expect(openedUrl).toBe(expectedUrl);
});

test.each([
  [true, 'app-settings:'],
  [false, 'android.settings.LOCATION_SOURCE_SETTINGS'],
])(
  'with isLocationServiceEnabled %s, Android opens %s',
  async (isEnabled, expectedUrl) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    mockIsLocationServiceEnabled = isEnabled;

    await launcher.openLocationSettings();

    expect(openedUrl).toBe(expectedUrl);
  },
);

import { Linking, Platform } from 'react-native';

import { launcher } from '../../src/platform/native/launcher';

let openedUrl: string;

beforeEach(() => {
  jest.spyOn(Linking, 'openURL').mockImplementation(async url => {
    openedUrl = url;
  });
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

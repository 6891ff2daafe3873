import moment from 'moment';

import { formatLanguage } from '../../src/i18n/appointmentFormats';
import { createI18n } from '../../src/i18n/createI18n';
import { formatRelativeDay, formatTime } from '../../src/i18n/dateFormats';
import { formatNotification } from '../../src/i18n/notificationText';
import {
  formatCountdown,
  formatDistance,
} from '../../src/i18n/quantityFormats';
import { DAY_MS, HOUR_MS } from '../../src/utils/time';
import { buildNotification } from '../support/fixtures';

const { t } = createI18n('en');
const TUESDAY_MORNING = '2027-01-12T09:30:00-07:00';

// No phone that runs these tests is in the Chatham Islands' zone.
const CHATHAM_ZONES = { '+13:45': 'CHADT', '+12:45': 'CHAST' };

test.each([
  ['2027-04-03T09:30:00+13:45', '9:30\u00a0AM CHADT'],
  ['2027-04-04T09:30:00+12:45', '9:30\u00a0AM CHAST'],
])(
  '%s keeps its wall time and names its zone across a daylight-saving change',
  (time, expected) => {
    expect(formatTime(t, time, CHATHAM_ZONES)).toBe(expected);
  },
);

test("a time in the phone's own offset names no zone", () => {
  const localTime = moment('2027-01-12T13:15:00').format();

  expect(formatTime(t, localTime, CHATHAM_ZONES)).toBe('1:15\u00a0PM');
});

test.each([
  ['en', 1, 'Tomorrow, Tue Jan 12'],
  ['es', 1, 'Mañana, mar 12 ene'],
  ['es', 2, 'Mar 12 ene'],
] as const)(
  'in %s, a day %i days ahead reads %s',
  (language, dayOffset, expected) => {
    const i18n = createI18n(language);

    expect(formatRelativeDay(i18n.t, TUESDAY_MORNING, dayOffset)).toBe(
      expected,
    );
  },
);

test.each([
  [1, '0:01'],
  [522_000, '8:42'],
  [5.9 * HOUR_MS, '5\u00a0h'],
  [DAY_MS, '1\u00a0d'],
])('a countdown of %i ms reads %s', (remainingMs, expected) => {
  expect(formatCountdown(t, remainingMs)).toBe(expected);
});

test.each([
  [12.4, 'km', '12 km'],
  [12.4, 'mi', '7.7 mi'],
  [3, 'km', '3 km'],
] as const)('%d km in %s reads %s', (distanceKm, unit, expected) => {
  expect(formatDistance(distanceKm, unit)).toBe(expected);
});

test('a language without a translation shows its code', () => {
  expect(formatLanguage(t, 'zza')).toBe('ZZA');
});

test('an offer notification names the day, time and distance', () => {
  const notification = buildNotification({
    scheduledPickupAt: TUESDAY_MORNING,
  });

  expect(formatNotification(t, notification, 'km').title).toBe(
    'New offer: Tue 9:30, 12 km',
  );
});

import {
  formatInterval,
  formatRelativeDate,
  formatTime,
} from '../../web/src/utils/format';
import { toWallTime } from '../../web/src/utils/timeZone';

test.each([
  ['2027-01-12T00:05:00-07:00', '12:05 AM'],
  ['2027-01-12T12:00:00-05:00', '12:00 PM'],
  ['2027-01-12T23:30:00+09:00', '11:30 PM'],
])('formatTime shows %s in its own offset', (time, expected) => {
  expect(formatTime(time)).toBe(expected);
});

test.each([
  ['2027-01-11T23:30:00-07:00', 'Today'],
  ['2027-01-12', 'Tomorrow'],
  ['2027-01-13', 'Wed, Jan 13'],
])('formatRelativeDate names %s', (time, expected) => {
  expect(formatRelativeDate(time, '2027-01-11')).toBe(expected);
});

test.each([
  [-500, '0 s'],
  [59_999, '59 s'],
  [3_600_000, '1 h'],
])(
  'formatInterval rounds %d ms down to its largest unit',
  (intervalMs, expected) => {
    expect(formatInterval(intervalMs)).toBe(expected);
  },
);

test('toWallTime moves an instant to the previous day in a western zone', () => {
  expect(toWallTime('2027-01-12T03:00:00Z', 'America/Phoenix')).toBe(
    '2027-01-11T20:00',
  );
});

import { formatTimer, getDayOffset } from '../../src/utils/time';

test.each([
  [-500, '0:00'],
  [522_000, '8:42'],
  [3_599_999, '59:59'],
  [4_122_000, '1:08:42'],
])('formatTimer formats %i ms as %s', (durationMs, expected) => {
  expect(formatTimer(durationMs)).toBe(expected);
});

test("getDayOffset counts days in the pickup's offset, not in UTC", () => {
  const lateEveningMs = Date.parse('2027-01-11T23:30:00-07:00');

  expect(getDayOffset('2027-01-12T00:15:00-07:00', lateEveningMs)).toBe(1);
});

import {
  DEFAULT_DEADLINE_VALUES,
  parseDateAndTime,
  parseDeadline,
  parsePickup,
  parseReturn,
  toDateAndTimeTexts,
  toReturnValues,
} from '../../web/src/features/schedule/schedule';

/** 9:00 PM on January 10 in Phoenix. */
const CLOCK = {
  nowMs: Date.parse('2027-01-11T04:00:00Z'),
  timeZone: 'America/Phoenix',
};
const PICKUP_AT = '2027-01-11T16:00:00.000Z';

test('"tomorrow" is relative to the date in the pickup’s zone', () => {
  const result = parsePickup(
    { pickupDate: 'tomorrow', scheduledPickupAt: '9a' },
    CLOCK,
  );
  expect(result.scheduledPickupAt.value).toBe(PICKUP_AT);
});

test('a pickup in the past is rejected', () => {
  const result = parsePickup(
    { pickupDate: 'today', scheduledPickupAt: '8p' },
    CLOCK,
  );
  expect(result.scheduledPickupAt.error).toContain('passed');
});

test('a return without a date is on the day of the pickup', () => {
  const result = parseReturn(
    { returnDate: '', returnPickupAt: '6p' },
    PICKUP_AT,
    CLOCK,
  );
  expect(result.returnPickupAt.value).toBe('2027-01-12T01:00:00.000Z');
});

test('a return before the pickup is rejected', () => {
  const result = parseReturn(
    { returnDate: '', returnPickupAt: '8a' },
    PICKUP_AT,
    CLOCK,
  );
  expect(result.returnPickupAt.error).toContain('after the pickup');
});

test.each([
  [PICKUP_AT, '2027-01-11T10:00:00.000Z'],
  ['2027-01-20T16:00:00Z', '2027-01-12T04:00:00.000Z'],
])(
  'the default deadline for %s is halfway, within a day',
  (pickupAt, expected) => {
    expect(
      parseDeadline(DEFAULT_DEADLINE_VALUES, pickupAt, CLOCK).bidDeadline.value,
    ).toBe(expected);
  },
);

test('a preset that ends after the pickup is rejected', () => {
  const values = { ...DEFAULT_DEADLINE_VALUES, deadlinePreset: '240' };
  expect(
    parseDeadline(values, '2027-01-11T05:00:00Z', CLOCK).deadlinePreset.error,
  ).toContain('before the pickup');
});

test('a prefilled time in the repeated hour parses back to the same instant', () => {
  const instant = '2027-11-07T08:30:00.000Z';
  const clock = { ...CLOCK, timeZone: 'America/Denver' };
  const { date, time } = toDateAndTimeTexts(instant, clock.timeZone);
  expect(parseDateAndTime(date, time, clock).time.value).toBe(instant);
});

describe('toReturnValues', () => {
  const appointment = {
    scheduledPickupAt: PICKUP_AT,
    timeZone: CLOCK.timeZone,
  };

  test('leaves out the date of a return on the pickup’s day', () => {
    const values = toReturnValues({
      ...appointment,
      returnPickupAt: '2027-01-11T18:00:00-07:00',
    });
    expect(values).toEqual({ returnDate: '', returnPickupAt: '6:00 PM' });
  });

  test('keeps the date of a return on a later day', () => {
    const values = toReturnValues({
      ...appointment,
      returnPickupAt: '2027-01-12T18:00:00-07:00',
    });
    expect(values).toEqual({
      returnDate: 'Jan 12, 2027',
      returnPickupAt: '6:00 PM',
    });
  });
});

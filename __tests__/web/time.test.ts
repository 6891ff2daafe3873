import { parseDuration, parseTime } from '../../web/src/parsing/time';

const PHOENIX = 'America/Phoenix';
const DENVER = 'America/Denver';

describe('parseTime', () => {
  test.each([
    ['9:30 AM', '16:30'],
    ['930a', '16:30'],
    ['9.30 a.m.', '16:30'],
    ['9:30:00\u202fAM', '16:30'],
    ['0930', '16:30'],
    ['2p', '21:00'],
    ['14:00', '21:00'],
    ['1400 MST', '21:00'],
    ['noon', '19:00'],
    ['12:15 am', '07:15'],
  ])('reads %j in the given zone', (text, expectedUtcTime) => {
    expect(parseTime(text, '2027-01-12', PHOENIX).value).toBe(
      `2027-01-12T${expectedUtcTime}:00.000Z`,
    );
  });

  test.each([
    ['2:30', 'AM or PM'],
    ['25:00', 'no such time'],
    ['14:00 am', 'no such time'],
    ['morning', 'Enter a time'],
    ['9am EST', 'MST that day, not EST'],
  ])('rejects %j and names the cause', (text, expectedCause) => {
    expect(parseTime(text, '2027-01-12', PHOENIX).error).toContain(
      expectedCause,
    );
  });

  test('rejects a time in the daylight-saving gap', () => {
    expect(parseTime('2:30 AM', '2027-03-14', DENVER).error).toContain(
      'Clocks skip',
    );
  });

  test('uses the new offset just after the gap', () => {
    expect(parseTime('3 AM', '2027-03-14', DENVER).value).toBe(
      '2027-03-14T09:00:00.000Z',
    );
  });

  test('asks which occurrence of a repeated time is meant', () => {
    expect(parseTime('1:30 AM', '2027-11-07', DENVER).error).toContain(
      'MDT for the first or MST for the second',
    );
  });

  test.each([
    ['MDT', '07:30'],
    ['MST', '08:30'],
  ])(
    'resolves a repeated time by the abbreviation %s',
    (abbreviation, expectedUtcTime) => {
      expect(
        parseTime(`1:30 AM ${abbreviation}`, '2027-11-07', DENVER).value,
      ).toBe(`2027-11-07T${expectedUtcTime}:00.000Z`);
    },
  );
});

describe('parseDuration', () => {
  test.each([
    '90',
    '90 min',
    '1.5 h',
    '1h30',
    '1 h 30 min',
    '1:30',
    '1.5 hours',
  ])('reads %j', text => {
    expect(parseDuration(text, { min: 1, max: 480 })).toEqual({ value: 90 });
  });

  test.each(['0', '9 h'])('rejects %j and names the range', text => {
    expect(parseDuration(text, { min: 1, max: 480 }).error).toContain(
      '1 to 480 minutes',
    );
  });
});

import { parseDate } from '../../web/src/parsing/date';

const MONDAY = '2027-01-11';

describe('parseDate', () => {
  test.each([
    '1/15',
    '01/15/2027',
    '1-15-27',
    '2027-01-15',
    'Jan 15',
    'january 15th, 2027',
    '15 Jan 2027',
    '15-Jan',
    'fri',
    'Friday',
    'Fri, Jan 15',
  ])('reads %j', text => {
    expect(parseDate(text, MONDAY)).toEqual({ value: '2027-01-15' });
  });

  test('reads tomorrow across the end of a year', () => {
    expect(parseDate('Tomorrow', '2026-12-31').value).toBe('2027-01-01');
  });

  test('reads the current weekday as next week', () => {
    expect(parseDate('mon', MONDAY).value).toBe('2027-01-18');
  });

  test('reads a January date typed in December as next year', () => {
    expect(parseDate('1/4', '2026-12-20').value).toBe('2027-01-04');
  });

  test('keeps a recent past date in the past', () => {
    expect(parseDate('12/31', MONDAY).value).toBe('2026-12-31');
  });

  test.each([
    ['', 'Enter a date'],
    ['soon', 'Enter a date'],
    ['15/1', 'month first'],
    ['2/29/2027', 'no day 29'],
    ['Thu Jan 15', 'weekday'],
  ])('rejects %j and names the cause', (text, expectedCause) => {
    expect(parseDate(text, MONDAY).error).toContain(expectedCause);
  });
});

import { parseEmail, parsePhone } from '../../web/src/parsing/contact';

describe('parsePhone', () => {
  test.each([
    '6025550142',
    '602.555.0142',
    '+1 (602) 555-0142',
    '1-602-555-0142',
    'tel:+16025550142',
    '\u202a602\u2011555\u20110142\u202c',
  ])('reads %j', text => {
    expect(parsePhone(text)).toEqual({ value: '(602) 555-0142' });
  });

  test('keeps an extension', () => {
    expect(parsePhone('602-555-0142 x12').value).toBe('(602) 555-0142 ext. 12');
  });

  test('reads its own output again', () => {
    expect(parsePhone('(602) 555-0142 ext. 12').value).toBe(
      '(602) 555-0142 ext. 12',
    );
  });

  test('keeps the country code of an international number', () => {
    expect(parsePhone('+44 (0)20 7946 0958').value).toBe('+442079460958');
  });

  test.each([
    ['555-0142', 'This has 7'],
    ['602-555-0142 or 602-555-0143', 'one phone number'],
    ['+52 55', '8 to 15 digits'],
  ])('rejects %j and names the cause', (text, expectedCause) => {
    expect(parsePhone(text).error).toContain(expectedCause);
  });
});

describe('parseEmail', () => {
  test.each([
    ' Dana@Rides.example ',
    'Reyes, Dana <dana@rides.example>;',
    'mailto:dana@rides.example',
    'dana@rides.example.',
  ])('reads %j', text => {
    expect(parseEmail(text)).toEqual({ value: 'dana@rides.example' });
  });

  test.each([
    ['dana@rides', 'like name@company.com'],
    ['dana@rides.example, kit@rides.example', 'one e-mail address'],
  ])('rejects %j and names the cause', (text, expectedCause) => {
    expect(parseEmail(text).error).toContain(expectedCause);
  });
});

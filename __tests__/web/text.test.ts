import {
  parseDistance,
  parseInitial,
  parseLine,
} from '../../web/src/parsing/text';

test('parseLine joins pasted lines', () => {
  expect(parseLine(' 12 Elm St\r\nMesa\tAZ ', 'Required').value).toBe(
    '12 Elm St Mesa AZ',
  );
});

test('parseLine names the limit and the length', () => {
  expect(parseLine('abcdef', 'Required', 5).error).toBe(
    'Use at most 5 characters. This has 6.',
  );
});

test.each([
  ['Quintero', 'Q'],
  ['ñ.', 'Ñ'],
  ['’t Hart', 'T'],
])('parseInitial reduces %j to %s', (text, expected) => {
  expect(parseInitial(text).value).toBe(expected);
});

test.each([
  ['10', 16.09],
  ['10 miles', 16.09],
  ['12,5 km', 12.5],
])(
  'parseDistance reads %j when the default unit is miles',
  (text, expectedKm) => {
    expect(parseDistance(text, 'mi', 5000).value).toBe(expectedKm);
  },
);

test('parseDistance does not read a thousands separator as a decimal point', () => {
  expect(parseDistance('1,250', 'km', 5000).error).toContain(
    'Enter a distance',
  );
});

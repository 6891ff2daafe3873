import { formatUsd, parseUsdAmount } from '../../src/utils/money';

describe('parseUsdAmount', () => {
  test.each([
    ['100', 10000],
    ['100.5', 10050],
    ['100,50', 10050],
    ['100.', 10000],
    ['.5', 50],
    ['19.99', 1999],
    ['$1,250.00', 125000],
    ['1,250', 125000],
    ['1.250,00', 125000],
    ['1 250,5', 125050],
    [' $ 85 ', 8500],
    ['85 USD', 8500],
  ])('parses %j as %i cents', (text, expectedCents) => {
    expect(parseUsdAmount(text)).toEqual({ cents: expectedCents });
  });

  test.each(['1.250', '100.505', '12,34,56', '0,500', '1.2.3', '10 50'])(
    'rejects %j as ambiguous',
    text => {
      expect(parseUsdAmount(text)).toEqual({ error: 'ambiguous' });
    },
  );

  test.each(['abc', '-5', '1e3', '€20', '.', '1$0'])(
    'rejects %j as invalid',
    text => {
      expect(parseUsdAmount(text)).toEqual({ error: 'invalid' });
    },
  );

  test.each(['', '  ', '$'])('rejects %j as empty', text => {
    expect(parseUsdAmount(text)).toEqual({ error: 'empty' });
  });
});

test.each([
  [5, '$0.05'],
  [10500, '$105.00'],
  [123456789, '$1,234,567.89'],
  [-250, '-$2.50'],
])('formatUsd formats %i cents as %s', (cents, expected) => {
  expect(formatUsd(cents)).toBe(expected);
});

type AmountError = 'empty' | 'invalid' | 'ambiguous';
type ParsedAmount = { cents: number } | { error: AmountError };

const CURRENCY_AFFIX = /^(us\$|usd|\$)|(usd|\$)$/gi;

/** Each pattern captures the dollars and the optional 1 or 2 decimal digits. */
const AMOUNT_PATTERNS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/, // 100, 100.5, 100,50
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/, // 1,250.00
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/, // 1.250,00
  /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d{0,2}))?$/, // 1 250,00
];

/** Formats integer cents without a symbol or grouping: 125000 is "1250.00". */
export function formatDecimalAmount(cents: number): string {
  return (cents / 100).toFixed(2);
}

/** Formats integer cents as US dollars: 125000 is "$1,250.00". */
export function formatUsd(cents: number): string {
  const grouped = formatDecimalAmount(Math.abs(cents)).replace(
    /\B(?=(\d{3})+\.)/g,
    ',',
  );
  return `${cents < 0 ? '-' : ''}$${grouped}`;
}

/**
 * Parses a typed dollar amount into integer cents. Digits and separators that
 * match no pattern are `ambiguous`: "1.250" may mean 1.25 or 1250.
 */
export function parseUsdAmount(text: string): ParsedAmount {
  const amount = text.trim().replace(CURRENCY_AFFIX, '').trim();
  if (amount === '') {
    return { error: 'empty' };
  }
  if (!/\d/.test(amount) || /[^\d.,\s]/.test(amount)) {
    return { error: 'invalid' };
  }
  for (const pattern of AMOUNT_PATTERNS) {
    const match = pattern.exec(amount);
    if (match) {
      const [, dollars = '', decimals = ''] = match;
      return {
        cents: Number(dollars.replace(/\D/g, '') + decimals.padEnd(2, '0')),
      };
    }
  }
  return { error: 'ambiguous' };
}

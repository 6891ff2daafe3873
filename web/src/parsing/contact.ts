import type { ParseResult } from './result';
import { normalizeText } from './text';

/** Reads an address, also as copied from a mail program: `Dana <dana@example.com>`. */
export function parseEmail(input: string): ParseResult<string> {
  const text = normalizeText(input).toLowerCase();
  if (text.split('@').length > 2) {
    return { error: 'Enter one e-mail address only.' };
  }
  const email = (/<(.+)>/.exec(text)?.[1] ?? text)
    .replace(/^mailto:|[.,;]$/g, '')
    .trim();
  return /^[^\s@,;]+@[^\s@,;.]+(\.[^\s@,;.]+)+$/.test(email)
    ? { value: email }
    : { error: 'Enter an e-mail address like name@company.com.' };
}

/** Reads a US number as "(602) 555-0142", or an international one as "+52…". */
export function parsePhone(input: string): ParseResult<string> {
  const text = normalizeText(input)
    .toLowerCase()
    .replace(/^tel:\s*/, '');
  const match =
    /^(\(?\+?[\d\s()./-]*?)(?:,? ?(?:ext\.?|extension|x|#) ?(\d{1,6}))?$/.exec(
      text,
    );
  if (!match?.[1]) {
    return { error: 'Enter one phone number, like (602) 555-0142.' };
  }
  const digits = match[1].replace('(0)', '').replace(/\D/g, '');
  const extension = match[2] ? ` ext. ${match[2]}` : '';
  if (text.includes('+') && !digits.startsWith('1')) {
    return digits.length >= 8 && digits.length <= 15
      ? { value: `+${digits}${extension}` }
      : { error: 'An international number has 8 to 15 digits.' };
  }
  const nationalDigits = digits.replace(/^1/, '');
  if (nationalDigits.length !== 10) {
    return {
      error: `A US number has 10 digits with its area code. This has ${nationalDigits.length}.`,
    };
  }
  return {
    value:
      nationalDigits.replace(/(\d{3})(\d{3})(\d{4})/, '($1) $2-$3') + extension,
  };
}

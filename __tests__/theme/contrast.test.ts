import { type Colors, darkColors, lightColors } from '../../src/theme/colors';
import { TONES } from '../../src/theme/tones';

const MINIMUM_TEXT_CONTRAST = 4.5;

const TEXT_PAIRS: [keyof Colors, keyof Colors][] = [
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ...Object.values(TONES).flatMap(
    ({ color, tint }): [keyof Colors, keyof Colors][] => [
      [color, tint],
      [color, 'surface'],
      [color, 'background'],
      ['text', tint],
    ],
  ),
];

/** The relative luminance that WCAG defines. */
function getLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const start = 1 + 2 * index;
    const channel = parseInt(hexColor.slice(start, start + 2), 16) / 255;
    const linear =
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linear;
  }, 0);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  test.each(TEXT_PAIRS)('%s is readable on %s', (text, background) => {
    const levels = [text, background].map(
      name => getLuminance(colors[name]) + 0.05,
    );

    expect(Math.max(...levels) / Math.min(...levels)).toBeGreaterThanOrEqual(
      MINIMUM_TEXT_CONTRAST,
    );
  });
});

import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 32 };
export const radius = { control: 12, card: 16, sheet: 20, pill: 999 };
export const touchTarget = { regular: 48, field: 52, trip: 60 };

/** Content follows the system text size up to 200%. */
export const MAX_FONT_SCALE = 2;
/** Text that does not scroll away (headers, bars, buttons) grows less, to leave room for content. */
export const COMPACT_FONT_SCALE = 1.35;
/** The limit for text in a box of fixed size, such as a tab or a badge. */
export const FIXED_FONT_SCALE = 1.2;

export const PRESSED_OPACITY = 0.7;
export const TRANSITION_DURATION_MS = 200;
export const SCRIM_COLOR = 'rgba(8, 12, 18, 0.55)';

export const shadows = {
  card: '0 1px 4px rgba(16, 24, 40, 0.08)',
  floating: '0 4px 18px rgba(16, 24, 40, 0.2)',
};

/** Android resolves only regular and bold within a family, so each weight is its own family. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const typography = {
  hero: { fontFamily: fonts.bold, fontSize: 40, lineHeight: 48 },
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 38 },
  heading: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  figure: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28 },
  title: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  action: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

import type { Colors } from './colors';

/** The text color and the tint behind it, by meaning. */
export const TONES = {
  neutral: { color: 'textSecondary', tint: 'neutralTint' },
  primary: { color: 'primary', tint: 'primaryTint' },
  success: { color: 'success', tint: 'successTint' },
  warning: { color: 'warning', tint: 'warningTint' },
  danger: { color: 'danger', tint: 'dangerTint' },
} satisfies Record<string, { color: keyof Colors; tint: keyof Colors }>;

export type Tone = keyof typeof TONES;

/** Semantic color tokens. The app and the website both read them. */
export const lightColors = {
  background: '#F5F7FA',
  surface: '#FFFFFF',
  border: '#E1E5EB',
  text: '#17202C',
  textSecondary: '#5A6575',
  neutralTint: '#ECEFF4',
  primary: '#1663D6',
  primaryTint: '#E7EFFC',
  onPrimary: '#FFFFFF',
  success: '#14733F',
  successTint: '#E3F5EA',
  warning: '#9A4F00',
  warningTint: '#FFF1DC',
  danger: '#BE2A32',
  dangerTint: '#FDEBEC',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  background: '#11151B',
  surface: '#1B2028',
  border: '#303845',
  text: '#F3F5F8',
  textSecondary: '#A3ADBB',
  neutralTint: '#272E39',
  primary: '#7DB2FF',
  primaryTint: '#1A2F4D',
  onPrimary: '#0A1A33',
  success: '#5FD394',
  successTint: '#15321F',
  warning: '#FFB95C',
  warningTint: '#3A2A10',
  danger: '#FF8F95',
  dangerTint: '#3D1A1D',
};

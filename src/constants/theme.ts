import type { TextStyle } from 'react-native';

export const colors = {
  primary: '#0277B8',
  link: '#0369A1',
  tint: '#E0F2FE',
  paleTint: '#F0F9FF',
  /** For graphics only: its contrast is too low for text. */
  accent: '#0EA5E9',
  page: '#F5F8FB',
  surface: '#FFFFFF',
  muted: '#E9EEF3',
  border: '#E5E7EB',
  inputBorder: '#CBD2DA',
  text: '#1F2937',
  secondaryText: '#5B6472',
  onPrimary: '#FFFFFF',
  onPrimaryOverlay: 'rgba(255, 255, 255, 0.16)',
  inverseSurface: '#111827',
  backdrop: 'rgba(17, 24, 39, 0.5)',
  star: '#F59E0B',
  success: '#047857',
  warning: '#92400E',
  danger: '#B91C1C',
  violet: '#6D28D9',
  chartLow: '#7C3AED',
  chartNormal: '#10B981',
  chartHigh: '#E98A0B',
  chartVeryHigh: '#DC2626',
  chartBand: '#E7F9F0',
};

export type ColorName = keyof typeof colors;

/** Pairs of a foreground and a background with a contrast of at least 4.5:1. */
export const tones = {
  info: { color: 'link', backgroundColor: colors.tint },
  success: { color: 'success', backgroundColor: '#D1FAE5' },
  warning: { color: 'warning', backgroundColor: '#FEF3C7' },
  danger: { color: 'danger', backgroundColor: '#FEE2E2' },
  violet: { color: 'violet', backgroundColor: '#EDE9FE' },
  neutral: { color: 'secondaryText', backgroundColor: '#F3F4F6' },
} satisfies Record<string, { color: ColorName; backgroundColor: string }>;

export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radius = { control: 12, card: 16, sheet: 20, header: 28, pill: 999 };

export const shadows = {
  card: '0 1px 3px rgba(15, 23, 42, 0.08)',
  floating: '0 6px 18px rgba(15, 23, 42, 0.16)',
};

export const MIN_TOUCH_SIZE = 44;
/** Without the bottom safe-area inset. */
export const TAB_BAR_HEIGHT = 60;

// Each weight is its own family, since Android ignores fontWeight for fonts loaded at run time.
export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const typography = {
  value: { fontFamily: fonts.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  title: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  headline: { fontFamily: fonts.semiBold, fontSize: 21, lineHeight: 28, letterSpacing: -0.2 },
  heading: { fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 24 },
  item: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

import type { TextStyle } from 'react-native';

const sharedColors = {
  accent: '#FFD21F',
  onAccent: '#0B2545',
  onHero: '#FFFFFF',
  onHeroSecondary: '#CBDAF0',
  heroTrack: '#FFFFFF29',
  highlight: '#FFE766',
  onHighlight: '#11181C',
  scrim: '#00000099',
  transparent: 'transparent',
};

export const LIGHT_COLORS = {
  ...sharedColors,
  background: '#F5F7FA',
  surface: '#FFFFFF',
  border: '#E0E3E8',
  text: '#11181C',
  textSecondary: '#5B6570',
  primary: '#0066D6',
  onPrimary: '#FFFFFF',
  primarySurface: '#E3F0FF',
  success: '#15773A',
  successSurface: '#E4F6EA',
  error: '#C62828',
  errorSurface: '#FFEBEE',
  warning: '#8F5200',
  warningSurface: '#FFF3D6',
  warningFill: '#D97706',
  heroSurface: '#0B2545',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...sharedColors,
  background: '#151718',
  surface: '#202427',
  border: '#33393E',
  text: '#ECEDEE',
  textSecondary: '#A3ABB2',
  primary: '#62ACFF',
  onPrimary: '#06182E',
  primarySurface: '#152C47',
  success: '#5BD584',
  successSurface: '#14301E',
  error: '#FF8A80',
  errorSurface: '#3B1B1B',
  warning: '#FFC24D',
  warningSurface: '#382B0E',
  warningFill: '#FFC24D',
  heroSurface: '#12305A',
};

export interface ColorPair {
  foreground: ColorName;
  background: ColorName;
}

/** Pairs with a contrast of 4.5:1 or more in both themes. */
export const TONES = {
  primary: { foreground: 'primary', background: 'primarySurface' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  error: { foreground: 'error', background: 'errorSurface' },
  neutral: { foreground: 'textSecondary', background: 'background' },
  solid: { foreground: 'onPrimary', background: 'primary' },
  accent: { foreground: 'onAccent', background: 'accent' },
} as const satisfies Record<string, ColorPair>;

export type Tone = keyof typeof TONES;

export const FONTS = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: 'SpaceMono_700Bold',
} as const;

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.bold, fontSize: 44, lineHeight: 52, letterSpacing: -1 },
  title: { fontFamily: FONTS.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  flashcard: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 31, letterSpacing: -0.4 },
  question: { fontFamily: FONTS.bold, fontSize: 20, lineHeight: 27, letterSpacing: -0.3 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  reader: { fontFamily: FONTS.regular, fontSize: 18, lineHeight: 29 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
  smallStrong: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  timer: { fontFamily: FONTS.mono, fontSize: 20, lineHeight: 28 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** The font scale limit for text in bars and rings, whose size is fixed. */
export const FIXED_AREA_FONT_SCALE = 1.3;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;
export const RADIUS = { sm: 8, md: 12, lg: 16, full: 999 } as const;
export const MIN_TOUCH_SIZE = 48;
export const PRESSED_OPACITY = 0.65;
export const MOTION_DURATION_MS = 220;

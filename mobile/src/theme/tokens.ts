import type { TextStyle } from 'react-native';

const lightColors = {
  background: '#F6F8F8',
  surface: '#FFFFFF',
  surfaceVariant: '#ECF0F0',
  /** The selected segment on a `surfaceVariant` track. */
  surfaceRaised: '#FFFFFF',
  /** Controls that float over the map. */
  surfaceTranslucent: 'rgba(255, 255, 255, 0.92)',
  textPrimary: '#151A1B',
  textSecondary: '#5C6669',
  divider: '#E1E7E7',
  outline: '#838E90',
  primary: '#17685F',
  primaryContainer: '#E0F0ED',
  onPrimary: '#FFFFFF',
  warning: '#7A5410',
  warningContainer: '#FAEFD7',
  /** Error text. `emergency` lacks the contrast for text in the dark scheme. */
  error: '#A3262B',
  errorContainer: '#FBE7E6',
  /** Solid red: SOS and destructive confirmation only. */
  emergency: '#C1272D',
  onEmergency: '#FFFFFF',
  scrim: 'rgba(12, 18, 19, 0.5)',
  cardShadow: '0 1px 2px rgba(21, 26, 27, 0.06), 0 4px 14px rgba(21, 26, 27, 0.06)',
  floatingShadow: '0 1px 3px rgba(21, 26, 27, 0.14), 0 8px 24px rgba(21, 26, 27, 0.14)',
};

export type Colors = typeof lightColors;
export type ColorName = Exclude<keyof Colors, `${string}Shadow`>;
export type SchemeName = 'light' | 'dark';

export const COLORS_BY_SCHEME: Record<SchemeName, Colors> = {
  light: lightColors,
  dark: {
    background: '#111516',
    surface: '#191E1F',
    surfaceVariant: '#232A2B',
    surfaceRaised: '#374143',
    surfaceTranslucent: 'rgba(25, 30, 31, 0.92)',
    textPrimary: '#E3E8E8',
    textSecondary: '#96A0A2',
    divider: '#2A3233',
    outline: '#697476',
    primary: '#7FCBC0',
    primaryContainer: '#17302D',
    onPrimary: '#0B1F1C',
    warning: '#E0B964',
    warningContainer: '#302816',
    error: '#F0A19D',
    errorContainer: '#38201F',
    emergency: '#C1272D',
    onEmergency: '#FFFFFF',
    scrim: 'rgba(0, 0, 0, 0.62)',
    cardShadow: 'inset 0 1px 0 rgba(255, 255, 255, 0.06)',
    floatingShadow:
      '0 0 0 1px rgba(255, 255, 255, 0.12), inset 0 1px 0 rgba(255, 255, 255, 0.08), 0 6px 20px rgba(0, 0, 0, 0.45)',
  },
};

export const FONTS = {
  regular: 'Geist-Regular',
  medium: 'Geist-Medium',
  semibold: 'Geist-SemiBold',
  bold: 'Geist-Bold',
} as const;

export const TYPOGRAPHY = {
  figure: {
    fontFamily: FONTS.semibold,
    fontSize: 44,
    lineHeight: 50,
    letterSpacing: -1,
    fontVariant: ['tabular-nums'],
  },
  title: { fontFamily: FONTS.semibold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  header: { fontFamily: FONTS.semibold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  section: { fontFamily: FONTS.semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 23 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  overline: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16, letterSpacing: 0.6, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

/** Caps the system text size in bars that do not scroll, so that they leave room for the content. */
export const MAX_BAR_FONT_SCALE = 1.3;

/** On a narrow screen, a longer title is set in smaller type instead of being truncated. */
export const MAX_LARGE_TITLE_LENGTH = 24;

export const SPACE = { 4: 4, 8: 8, 12: 12, 16: 16, 24: 24, 32: 32, gutter: 20 } as const;
export const RADIUS = { input: 10, control: 12, card: 16, hero: 20, sheet: 28, round: 999 } as const;

export const SIZE = {
  touchTarget: 44,
  control: 52,
  dialogControl: 40,
  formWidth: 480,
  listWidth: 760,
  mapOverlayWidth: 420,
  rail: 76,
  sidebar: 248,
} as const;

/** Avatar backgrounds. Each has a contrast of at least 4.5 with white. */
export const USER_COLORS = ['#2F6DB0', '#8250B5', '#A85A1B', '#3D7A3A', '#B0437A', '#1F7587', '#5B5FC2', '#7D6A1C'];

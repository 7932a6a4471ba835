import type {TextStyle} from 'react-native';

const fixedColors = {
  /** For the logo, rings, underlines and progress. Too light for text. */
  brand: '#F3691D',
  /** The paywall's header and the membership card, in both schemes. */
  navy: '#21304A',
  onNavyMuted: '#C5CCDA',
  /** Text and icons over photos, video and navy. */
  onMedia: '#FFFFFF',
  mediaBackdrop: '#000000',
  scrim: 'rgba(8, 12, 20, 0.6)',
  /** The disc behind an icon over a picture. */
  overlayControl: 'rgba(8, 12, 20, 0.78)',
};

const lightColors = {
  ...fixedColors,
  surface: '#FFFFFF',
  canvas: '#F3F4F6',
  fill: '#F3F4F6',
  raised: '#FFFFFF',
  border: '#E2E5EA',
  text: '#21304A',
  textMuted: '#5F6B80',
  accent: '#C2440A',
  onAccent: '#FFFFFF',
  accentTint: '#FFF0E7',
  success: '#17794A',
  danger: '#C42B2B',
  party: '#7A3FD1',
  social: '#0B6FB8',
  workshop: '#17794A',
  festival: '#C21F6B',
};

export type ColorName = keyof typeof lightColors;
type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  ...fixedColors,
  surface: '#141A27',
  canvas: '#0D121C',
  fill: '#212A3C',
  raised: '#39455E',
  border: '#2B354A',
  text: '#F2F4F8',
  textMuted: '#9AA6BB',
  accent: '#FF8544',
  onAccent: '#1A0D05',
  accentTint: '#33200F',
  success: '#4FD197',
  danger: '#FF7B7B',
  party: '#BE9BFF',
  social: '#6DBBFF',
  workshop: '#4FD197',
  festival: '#FF86BC',
};

export const themes = {
  light: {scheme: 'light', colors: lightColors},
  dark: {scheme: 'dark', colors: darkColors},
} as const;

export type Theme = (typeof themes)[keyof typeof themes];

export const fonts = {
  regular: 'PlusJakartaSans-Regular',
  medium: 'PlusJakartaSans-Medium',
  semibold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
  extrabold: 'PlusJakartaSans-ExtraBold',
};

export const typography = {
  display: {
    fontSize: 28,
    lineHeight: 34,
    fontFamily: fonts.extrabold,
    letterSpacing: -0.5,
  },
  title: {
    fontSize: 20,
    lineHeight: 26,
    fontFamily: fonts.extrabold,
    letterSpacing: -0.2,
  },
  heading: {fontSize: 17, lineHeight: 22, fontFamily: fonts.bold},
  body: {fontSize: 15, lineHeight: 21, fontFamily: fonts.regular},
  caption: {fontSize: 13, lineHeight: 18, fontFamily: fonts.regular},
  small: {fontSize: 11, lineHeight: 16, fontFamily: fonts.semibold},
  overline: {
    fontSize: 11,
    lineHeight: 16,
    fontFamily: fonts.bold,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};
export const radii = {
  thumbnail: 8,
  control: 12,
  card: 16,
  sheet: 20,
  pill: 999,
};
export const sizes = {
  touchTarget: 44,
  control: 50,
  chip: 36,
  contentWidth: 640,
  wideBreakpoint: 900,
};

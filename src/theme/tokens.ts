import type { TextStyle } from 'react-native';

export const lightColors = {
  background: '#eef2f0',
  surface: '#ffffff',
  surfaceInset: '#e3e9e5',
  surfaceRaised: '#ffffff',
  textPrimary: '#17211c',
  textSecondary: '#4c5751',
  textMuted: '#5f6a64',
  divider: '#e3e9e5',
  controlBorder: '#7d8681',
  accent: '#0a7a54',
  onAccent: '#ffffff',
  accentText: '#09684a',
  accentTint: '#e0f1e8',
  warningText: '#7a4a00',
  warningTint: '#fcefd0',
  dangerText: '#b8322a',
  dangerTint: '#fbe6e3',
  // Labels that lie over a picture keep their colours in both themes.
  overlayDark: '#232b27',
  overlayLight: '#ffffff',
  backdrop: 'rgba(10, 14, 12, 0.5)',
  mapLand: '#e4eddf',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  background: '#121614',
  surface: '#1c2220',
  surfaceInset: '#29312e',
  surfaceRaised: '#3a4440',
  textPrimary: '#eef2f0',
  textSecondary: '#b4bdb8',
  textMuted: '#9aa49f',
  divider: '#2b3430',
  controlBorder: '#737c78',
  accentText: '#5fd3a2',
  accentTint: '#16362a',
  warningText: '#f5c878',
  warningTint: '#3a2d12',
  dangerText: '#ff8f85',
  dangerTint: '#3f1d1a',
  mapLand: '#202c26',
};

/** Text and background pairs for tags, tiles and buttons. */
export const tones = {
  neutral: { text: 'textSecondary', background: 'surfaceInset' },
  accent: { text: 'accentText', background: 'accentTint' },
  warning: { text: 'warningText', background: 'warningTint' },
  danger: { text: 'dangerText', background: 'dangerTint' },
  solid: { text: 'onAccent', background: 'accent' },
  overlayLight: { text: 'overlayDark', background: 'overlayLight' },
  overlayDark: { text: 'overlayLight', background: 'overlayDark' },
} as const satisfies Record<string, { text: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const avatarColors = ['#d9e4f7', '#f6dad3', '#f6e3c3', '#d6e9dd', '#ebdcf0'];

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 18, xl: 24, xxl: 32 } as const;
export const radius = { input: 14, card: 22, media: 30, pill: 999 } as const;
export const sizes = {
  icon: 20,
  hitArea: 44,
  button: 52,
  input: 50,
  tabBar: 56,
  contentColumn: 600,
} as const;
export const durations = { press: 120, slide: 200 } as const;

export const shadows = {
  low: '0 2px 6px rgba(24, 33, 29, 0.06)',
  high: '0 10px 30px rgba(24, 33, 29, 0.18)',
} as const;

// One family per weight. Setting fontWeight makes Android fall back to the system font.
export const fonts = {
  regular: 'Onest-Regular',
  semiBold: 'Onest-SemiBold',
  bold: 'Onest-Bold',
  mono: 'JetBrainsMono-Regular',
  monoSemiBold: 'JetBrainsMono-SemiBold',
} as const;

export const typography = {
  hero: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 37, letterSpacing: -0.9 },
  title: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 31, letterSpacing: -0.7 },
  heading: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 27, letterSpacing: -0.5 },
  cardTitle: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 23, letterSpacing: -0.3 },
  section: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  row: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  control: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  metadata: { fontFamily: fonts.mono, fontSize: 12, lineHeight: 17 },
  overline: {
    fontFamily: fonts.monoSemiBold,
    fontSize: 12,
    lineHeight: 17,
    textTransform: 'uppercase',
  },
  number: { fontFamily: fonts.monoSemiBold, fontSize: 25, lineHeight: 32 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

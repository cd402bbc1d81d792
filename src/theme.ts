export const colors = {
  screen: '#121A2A',
  input: '#1A2436',
  card: '#202B40',
  bezel: '#26334A',
  border: '#3A4961',
  controlBorder: '#596A84',
  text: '#EEF4FF',
  muted: '#B6C2D5',
  placeholder: '#8391A8',
  onAccent: '#0F172A',
  accent: '#86A2E8',
  accentTint: '#273B63',
  glass: '#04060A',
  amber: '#FFB81F',
  amberTint: '#3A2A0A',
  green: '#4ADE80',
  greenTint: '#12351F',
  red: '#F87171',
  redTint: '#3B1618',
} as const;

export type ColorToken = keyof typeof colors;

/** One family per font file: on Android, `fontWeight` replaces a loaded font with the system font. */
export const fontFamilies = {
  roboto: 'Roboto_400Regular',
  'roboto-medium': 'Roboto_500Medium',
  'roboto-bold': 'Roboto_700Bold',
  led: 'DSEG7ClassicBoldItalic',
} as const;

export const MIN_TOUCH_TARGET_DP = 48;

export const MAX_FONT_SCALE = 2;
/** For text that is already large, or that labels a button or a graphic of fixed size. */
export const MAX_DISPLAY_FONT_SCALE = 1.3;

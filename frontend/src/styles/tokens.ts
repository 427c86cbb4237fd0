export const colors = {
  page: '#fff3f4',
  primary: '#ab1e24',
  heading: '#7f1b21',
  body: '#4f1c20',
  muted: '#8d5458',
  card: 'rgba(255, 255, 255, 0.92)',
  cardBorder: '#e8c3c4',
  block: '#fff7f7',
  blockBorder: '#e4c3c5',
  chip: '#f9ebec',
  chipBorder: '#dfb0b2',
  input: '#fff9f9',
  inputBorder: '#e4bcbf',
  outline: '#d39a9d',
  error: '#b42318',
  white: '#ffffff',
  switchOff: '#9c8a8b',
  drawer: '#7f1b21',
  drawerEntry: '#962028',
  drawerActive: '#f5d7d9',
  scrim: 'rgba(46, 10, 13, 0.5)',
} as const;

/** The brand is red, so status has colours of its own. `late` is for late orders alone. */
export const tones = {
  good: { text: '#1b6b3a', fill: '#e3f4e8' },
  waiting: { text: '#7a4b00', fill: '#fff1d0' },
  progress: { text: '#1d4e89', fill: '#e4eefb' },
  late: { text: colors.white, fill: colors.error },
  error: { text: colors.error, fill: '#fde7e4' },
  neutral: { text: '#5c4a4b', fill: '#f0e9e9' },
} as const;
export type Tone = keyof typeof tones;

export const space = { xs: 4, sm: 8, md: 12, lg: 18, xl: 24 } as const;
export type Space = keyof typeof space;

export const radius = {
  card: 22,
  header: 18,
  block: 14,
  control: 14,
  entry: 12,
  pill: 999,
} as const;

export const fonts = {
  regular: 'Manrope_400Regular',
  bold: 'Manrope_700Bold',
} as const;

export const layout = {
  touch: 48,
  header: 72,
  drawer: 280,
  /** From this window width the board shows columns. */
  wide: 900,
  form: 600,
  page: 1000,
} as const;

export const feedback = {
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
} as const;

export const floatingShadow = '0 4px 14px rgba(127, 27, 33, 0.08)';

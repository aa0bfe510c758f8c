const lightColors = {
  background: '#FAF7F2',
  surface: '#FFFFFF',
  surfaceMuted: '#F2EDE4',
  border: '#E8E1D5',
  text: '#1F1B16',
  textMuted: '#6E655A',
  accent: '#F6B73C',
  onAccent: '#1F1B16',
  accentHalo: '#F6B73C47',
  accentStrong: '#BF7300',
  /** The accent on a surface of the `text` colour, such as today's cell. */
  accentOnText: '#F6B73C',
  accentText: '#8A5400',
  accentTint: '#FDEFCB',
  tryTint: '#E3EFE2',
  tryText: '#2F5D3A',
  noticeTint: '#E8E8F7',
  noticeText: '#45458C',
  dangerTint: '#FBE9E6',
  dangerText: '#B3372F',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const darkColors: Colors = {
  background: '#14110E',
  surface: '#201C18',
  surfaceMuted: '#2A2520',
  border: '#342E27',
  text: '#F5EFE6',
  textMuted: '#A89E91',
  accent: '#F6B73C',
  onAccent: '#1F1B16',
  accentHalo: '#F6B73C3D',
  accentStrong: '#F6B73C',
  accentOnText: '#BF7300',
  accentText: '#F6C562',
  accentTint: '#45340F',
  tryTint: '#1C2A1F',
  tryText: '#A5D3AC',
  noticeTint: '#222238',
  noticeText: '#BDBDF2',
  dangerTint: '#3A1E1B',
  dangerText: '#F2948B',
};

export const COLORS: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

/** The background and the heading colour of each kind of tinted surface. */
export const SURFACE_TONES = {
  plain: { background: 'surface', foreground: 'textMuted' },
  muted: { background: 'surfaceMuted', foreground: 'text' },
  accent: { background: 'accentTint', foreground: 'accentText' },
  try: { background: 'tryTint', foreground: 'tryText' },
  notice: { background: 'noticeTint', foreground: 'noticeText' },
  danger: { background: 'dangerTint', foreground: 'dangerText' },
} as const satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type SurfaceTone = keyof typeof SURFACE_TONES;

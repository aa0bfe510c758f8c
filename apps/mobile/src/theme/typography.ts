import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Newsreader_400Regular } from '@expo-google-fonts/newsreader/400Regular';
import { Newsreader_400Regular_Italic } from '@expo-google-fonts/newsreader/400Regular_Italic';
import { Newsreader_500Medium } from '@expo-google-fonts/newsreader/500Medium';
import type { TextStyle } from 'react-native';

// Android picks a loaded face by family name alone, so no style sets fontWeight or fontStyle.
export const FONT_FILES = {
  Inter_400Regular,
  Inter_600SemiBold,
  Newsreader_400Regular,
  Newsreader_400Regular_Italic,
  Newsreader_500Medium,
};

export const QUOTE_FONT_FAMILY = 'Newsreader_400Regular_Italic';

export const TYPOGRAPHY = {
  hero: { fontFamily: 'Newsreader_500Medium', fontSize: 44, lineHeight: 52, letterSpacing: -0.6 },
  display: {
    fontFamily: 'Newsreader_500Medium',
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.4,
  },
  headline: {
    fontFamily: 'Newsreader_500Medium',
    fontSize: 24,
    lineHeight: 30,
    letterSpacing: -0.2,
  },
  bodySerifLarge: { fontFamily: 'Newsreader_400Regular', fontSize: 20, lineHeight: 30 },
  bodySerif: { fontFamily: 'Newsreader_400Regular', fontSize: 18, lineHeight: 26 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 22 },
  input: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 22 },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 15, lineHeight: 20 },
  labelSmall: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18 },
  labelTiny: { fontFamily: 'Inter_600SemiBold', fontSize: 11, lineHeight: 14 },
  caption: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: 'Inter_600SemiBold',
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
  timer: {
    fontFamily: 'Inter_400Regular',
    fontSize: 64,
    lineHeight: 68,
    fontVariant: ['tabular-nums'],
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

import { COLORS, type ColorScheme, type Colors } from './colors';

/** Fixes the scheme of a subtree, for the surfaces that are dark in both themes. */
export const ColorSchemeOverride = createContext<ColorScheme | null>(null);

export function useActiveColorScheme(): ColorScheme {
  const systemScheme = useColorScheme();
  return use(ColorSchemeOverride) ?? (systemScheme === 'dark' ? 'dark' : 'light');
}

export function useColors(): Colors {
  return COLORS[useActiveColorScheme()];
}

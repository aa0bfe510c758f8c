import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { i18n } from '@/i18n';
import { TYPOGRAPHY, useColors, type ColorName, type TextVariant } from '@/theme';

// Titles are large already; scaled without limit, one word would fill the screen.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  timer: 1.2,
  hero: 1.2,
  display: 1.4,
  headline: 1.6,
};

// Japanese characters fill their square, so a title in the Latin size looks larger and wraps early.
const JAPANESE_FONT_SIZES: Partial<Record<TextVariant, number>> = {
  hero: 36,
  display: 26,
  headline: 20,
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();
  const japaneseFontSize = i18n.language === 'ja' ? JAPANESE_FONT_SIZES[variant] : undefined;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        TYPOGRAPHY[variant],
        japaneseFontSize !== undefined && { fontSize: japaneseFontSize },
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}

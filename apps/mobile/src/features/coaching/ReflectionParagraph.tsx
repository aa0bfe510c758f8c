import type { ReflectionSegment } from '@sotto/shared';
import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';

import { Text, type TextProps } from '@/components';
import { QUOTE_FONT_FAMILY, useColors } from '@/theme';

interface ReflectionParagraphProps extends TextProps {
  segments: ReflectionSegment[];
}

/** The user's own words are in italics, under a highlighter. */
export function ReflectionParagraph({
  segments,
  ...textProps
}: ReflectionParagraphProps): ReactElement {
  const quoteStyle = { fontFamily: QUOTE_FONT_FAMILY, backgroundColor: useColors().accentTint };
  return (
    <Text {...textProps}>
      {segments.map(({ text, isQuote }, index) =>
        isQuote ? (
          <NativeText key={index} style={quoteStyle}>
            {text}
          </NativeText>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

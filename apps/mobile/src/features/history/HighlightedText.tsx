import type { HighlightSegment } from '@sotto/shared';
import type { ReactElement } from 'react';

import { Text } from '@/components';
import { useColors } from '@/theme';

/** The user's words, with a highlighter behind each match. */
export function HighlightedText({ segments }: { segments: HighlightSegment[] }): ReactElement {
  const colors = useColors();
  return (
    <Text variant="bodySerif" numberOfLines={4}>
      {segments.map(({ text, isMatch }, index) =>
        isMatch ? (
          <Text key={index} variant="bodySerif" style={{ backgroundColor: colors.accentTint }}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

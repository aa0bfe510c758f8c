import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, useColors } from '@/theme';

interface DayBarProps {
  /** From 0, which draws a dot, to 1. */
  level: number;
  width: number;
  maxHeight: number;
}

export function DayBar({ level, width, maxHeight }: DayBarProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.track, { height: maxHeight }]}>
      <View
        style={[
          styles.bar,
          {
            width,
            height: width + level * (maxHeight - width),
            backgroundColor: level > 0 ? colors.accent : colors.border,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { justifyContent: 'flex-end' },
  bar: { borderRadius: RADII.round },
});

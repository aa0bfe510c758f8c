import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, useColors } from '@/theme';

export function ProgressBar({ label, percent }: { label: string; percent: number }): ReactElement {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors.accentStrong }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: RADII.round, overflow: 'hidden' },
  fill: { flex: 1, borderRadius: RADII.round },
});

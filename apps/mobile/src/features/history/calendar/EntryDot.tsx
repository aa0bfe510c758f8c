import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, useColors, type ColorName } from '@/theme';

/** The mark of a day or a month that has entries. */
export function EntryDot({ color = 'accentStrong' }: { color?: ColorName }): ReactElement {
  return <View style={[styles.dot, { backgroundColor: useColors()[color] }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 6, height: 6, borderRadius: RADII.round },
});

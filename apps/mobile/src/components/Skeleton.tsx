import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, useColors } from '@/theme';

/** Two grey lines where text is about to appear. */
export function Skeleton(): ReactElement {
  const { t } = useTranslation();
  const lineStyle = [styles.line, { backgroundColor: useColors().surfaceMuted }];
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.lines}>
      <View style={lineStyle} />
      <View style={[lineStyle, styles.lastLine]} />
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: SPACING.md, paddingVertical: SPACING.xs },
  line: { height: 12, borderRadius: RADII.round },
  lastLine: { width: '62%' },
});

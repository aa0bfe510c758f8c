import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, SPACING } from '@/theme';
import { Text } from './Text';

interface PageTitleProps {
  overline?: string;
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

export function PageTitle({ overline, title, subtitle, trailing }: PageTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.titles}>
        {overline && (
          <Text variant="overline" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {overline}
          </Text>
        )}
        <Text variant="display" role="heading">
          {title}
        </Text>
        {subtitle && (
          <Text color="textMuted" style={styles.subtitle}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

/** The small uppercase label over a group of cards or rows. */
export function GroupTitle({ title }: { title: string }): ReactElement {
  return (
    <Text variant="overline" color="textMuted" role="heading" style={styles.groupTitle}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flex: 1, gap: SPACING.xs },
  subtitle: { marginBottom: SPACING.sm },
  groupTitle: { marginTop: SPACING.md },
});

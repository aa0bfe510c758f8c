import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components';
import { SIZES, SPACING } from '@/theme';

interface FactRowProps {
  icon: LucideIcon;
  label: string;
  description?: string;
  isWarning?: boolean;
}

/** A row of a `RowGroup` that states something and is no control. */
export function FactRow({ icon, label, description, isWarning }: FactRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Icon glyph={icon} color={isWarning ? 'dangerText' : 'textMuted'} />
      <View style={styles.labels}>
        <Text variant="label" color={isWarning ? 'dangerText' : 'text'}>
          {label}
        </Text>
        {description && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  labels: { flex: 1, gap: 2 },
});

import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, SURFACE_TONES } from '@/theme';
import { Card, type CardProps } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

interface CalloutProps extends CardProps {
  icon: LucideIcon;
  title: string;
}

/** A card under a small uppercase title, with a chevron when it leads somewhere. */
export function Callout({ icon, title, children, ...cardProps }: CalloutProps): ReactElement {
  const color = SURFACE_TONES[cardProps.tone ?? 'plain'].foreground;
  return (
    <Card {...cardProps}>
      <View style={styles.titleRow}>
        <Icon glyph={icon} size={16} color={color} />
        <Text variant="overline" color={color} style={styles.title}>
          {title}
        </Text>
        {cardProps.action && <Icon glyph={ChevronRight} size={16} color={color} />}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING, SURFACE_TONES, useColors, type SurfaceTone } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CHIP_HEIGHT = 32;

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  tone?: SurfaceTone;
  onPress?: () => void;
  /** Replaces `label` for the screen reader when the chip is a control. */
  spokenLabel?: string;
}

export function Chip({
  label,
  icon,
  tone = 'muted',
  onPress,
  spokenLabel,
}: ChipProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = SURFACE_TONES[tone];
  const style = [styles.chip, { backgroundColor: colors[background] }];
  const content = (
    <>
      {icon && <Icon glyph={icon} size={14} color={foreground} />}
      <Text variant="labelSmall" color={foreground} style={styles.label}>
        {label}
      </Text>
    </>
  );

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable
      label={spokenLabel ?? label}
      onPress={onPress}
      hitSlop={(SIZES.touchTarget - CHIP_HEIGHT) / 2}
      style={style}
    >
      {content}
    </Touchable>
  );
}

export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: {
    minHeight: CHIP_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
  },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});

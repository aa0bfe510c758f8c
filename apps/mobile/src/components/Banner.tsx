import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SIZES, SPACING, SURFACE_TONES, type SurfaceTone } from '@/theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

interface BannerProps {
  icon: LucideIcon;
  message: string;
  tone?: SurfaceTone;
  onPress?: () => void;
}

/** One line about the state of things, which the screen reader announces when it appears. */
export function Banner({ icon, message, tone = 'muted', onPress }: BannerProps): ReactElement {
  const color = SURFACE_TONES[tone].foreground;
  useAnnouncement(message);

  return (
    <Card tone={tone} action={onPress && { label: message, onPress }} style={styles.banner}>
      <Icon glyph={icon} size={16} color={color} />
      <Text variant="caption" color={color} style={styles.message}>
        {message}
      </Text>
      {onPress && <Icon glyph={ChevronRight} size={16} color={color} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.md,
    borderRadius: RADII.control,
  },
  message: { flex: 1 },
});

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, useColors, type ColorName } from '@/theme';
import { Icon } from './Icon';

const MIN_ICON_SIZE = 15;

interface IconDiscProps {
  glyph: LucideIcon;
  size?: number;
  background?: ColorName;
  color?: ColorName;
  hasBorder?: boolean;
}

export function IconDisc({
  glyph,
  size = 36,
  background = 'surfaceMuted',
  color = 'text',
  hasBorder = false,
}: IconDiscProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: colors[background] },
        hasBorder && { borderWidth: 1, borderColor: colors.border },
      ]}
    >
      <Icon glyph={glyph} size={Math.max(MIN_ICON_SIZE, Math.round(size * 0.45))} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
});

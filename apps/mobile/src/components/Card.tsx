import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { CARD_SHADOW, RADII, SPACING, SURFACE_TONES, useColors, type SurfaceTone } from '@/theme';
import { Touchable } from './Touchable';

export interface CardProps {
  tone?: SurfaceTone;
  /** Makes the whole card one control. It must then hold no other control. */
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ tone = 'plain', action, style, children }: CardProps): ReactElement {
  const colors = useColors();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors[SURFACE_TONES[tone].background] },
    tone === 'plain' && { borderWidth: 1, borderColor: colors.border, boxShadow: CARD_SHADOW },
    style,
  ];

  if (!action) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable label={action.label} onPress={action.onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, gap: SPACING.sm, borderRadius: RADII.card },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { CARD_SHADOW, RADII, SPACING, useColors } from '@/theme';
import { Touchable } from './Touchable';

interface OptionCardProps {
  label: string;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A card that can be selected. The ring is a shadow, so that selecting moves nothing. */
export function OptionCard({
  isSelected,
  isDisabled = false,
  style,
  ...touchableProps
}: OptionCardProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-checked={isSelected}
      disabled={isDisabled}
      style={[
        styles.card,
        isSelected
          ? {
              backgroundColor: colors.accentTint,
              borderColor: colors.text,
              boxShadow: `inset 0 0 0 1px ${colors.text}`,
            }
          : { backgroundColor: colors.surface, borderColor: colors.border, boxShadow: CARD_SHADOW },
        isDisabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderWidth: 1, borderRadius: RADII.card },
  disabled: { opacity: 0.4 },
});

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADII, SIZES, SPACING, useColors, type ColorName } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonColors {
  background?: ColorName;
  foreground: ColorName;
  border?: ColorName;
}

const VARIANTS = {
  primary: { background: 'text', foreground: 'background' },
  secondary: { background: 'surface', foreground: 'text', border: 'border' },
  accent: { background: 'accent', foreground: 'onAccent' },
  danger: { background: 'dangerText', foreground: 'background' },
  plain: { foreground: 'text' },
} satisfies Record<string, ButtonColors>;

const DISABLED_COLORS: ButtonColors = { background: 'surfaceMuted', foreground: 'textMuted' };

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  /** 44 points high instead of 52, for use beside other content. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground, border }: ButtonColors = isDisabled
    ? DISABLED_COLORS
    : VARIANTS[variant];

  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        { minHeight: isCompact ? SIZES.touchTarget : SIZES.button },
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {!isBusy && icon && <Icon glyph={icon} size={18} color={foreground} />}
      <Text variant="label" color={foreground} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1 },
});

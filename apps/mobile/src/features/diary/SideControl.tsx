import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ICON_BUTTON_COLORS, IconDisc, Text, Touchable } from '@/components';
import { COMPACT_FONT_SCALE, SIZES, SPACING } from '@/theme';

interface SideControlProps {
  label: string;
  detail?: string;
  icon: LucideIcon;
  variant: keyof typeof ICON_BUTTON_COLORS;
  onPress: () => void;
}

/** A round button with its label beneath, beside the microphone. */
export function SideControl({
  label,
  detail,
  icon,
  variant,
  onPress,
}: SideControlProps): ReactElement {
  const isDisabled = variant === 'disabled';
  return (
    <Touchable
      label={detail ? `${label}, ${detail}` : label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.control}
    >
      <IconDisc glyph={icon} size={SIZES.button} {...ICON_BUTTON_COLORS[variant]} />
      <View>
        <Text
          variant="labelSmall"
          color={isDisabled ? 'textMuted' : 'text'}
          isCentered
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {label}
        </Text>
        {detail && (
          <Text
            variant="labelTiny"
            color="textMuted"
            isCentered
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: {
    flex: 1,
    maxWidth: 128,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.lg,
    paddingHorizontal: SPACING.xs,
  },
});

import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, type ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { RADII, SIZES, SPACING, TYPOGRAPHY, useActiveColorScheme, useColors } from '@/theme';
import { IsInSheetContext } from './Sheet';

interface TextFieldProps extends Omit<TextInputProps, 'aria-label'> {
  label: string;
  /** `box` and `pill` have a border. `page` is the user's words in serif, with no frame. */
  variant?: 'box' | 'pill' | 'page';
}

export function TextField({
  label,
  variant = 'box',
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  // A sheet moves above the keyboard only for its own kind of input.
  const Input = use(IsInSheetContext) ? BottomSheetTextInput : TextInput;

  return (
    <Input
      aria-label={label}
      keyboardAppearance={useActiveColorScheme()}
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accent}
      cursorColor={colors.accentStrong}
      maxFontSizeMultiplier={2}
      style={[
        { color: colors.text },
        variant !== 'page' && [
          styles.framed,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ],
        styles[variant],
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  framed: { ...TYPOGRAPHY.input, borderWidth: 1, paddingHorizontal: SPACING.lg },
  box: { minHeight: SIZES.button, paddingVertical: SPACING.md, borderRadius: RADII.control },
  pill: { minHeight: SIZES.touchTarget, paddingVertical: 10, borderRadius: SIZES.touchTarget / 2 },
  page: { ...TYPOGRAPHY.bodySerifLarge, padding: 0, textAlignVertical: 'top' },
});

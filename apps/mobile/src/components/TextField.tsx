import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useEffect, useRef, type ReactElement, type RefObject } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { RADII, SIZES, SPACING, TYPOGRAPHY, useActiveColorScheme, useColors } from '@/theme';
import { SheetPhaseContext } from './Sheet';

interface TextFieldProps extends Omit<TextInputProps, 'aria-label'> {
  label: string;
  /** `box` and `pill` have a border. `page` is the user's words in serif, with no frame. */
  variant?: 'box' | 'pill' | 'page';
  ref?: RefObject<TextInput | null>;
}

export function TextField({
  label,
  variant = 'box',
  autoFocus = false,
  ref,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const sheetPhase = use(SheetPhaseContext);
  // A sheet moves above the keyboard only for its own kind of input, which takes the same props.
  const Input = (sheetPhase ? BottomSheetTextInput : TextInput) as typeof TextInput;
  const ownRef = useRef<TextInput>(null);
  const inputRef = ref ?? ownRef;

  // A keyboard that opens while the sheet is still sliding in ends up covering it.
  useEffect(() => {
    if (autoFocus && sheetPhase === 'open') inputRef.current?.focus();
  }, [autoFocus, inputRef, sheetPhase]);

  return (
    <Input
      ref={inputRef}
      aria-label={label}
      autoFocus={autoFocus && !sheetPhase}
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

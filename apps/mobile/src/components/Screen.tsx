import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, useColors } from '@/theme';
import { useHasOpenSheet } from './SheetLayer';

export interface ScreenProps {
  /** A `NavigationBar` or a `PageTitle`, which stays in place. */
  header?: ReactNode;
  /** The main action, which stays within reach and above the keyboard. */
  footer?: ReactNode;
  /** The tab bar already covers the bottom inset. */
  isTab?: boolean;
  children: ReactNode;
}

/**
 * The safe areas and the keyboard, for a screen that brings its own list. Without a footer or a
 * tab bar the list reaches the screen's edge, and takes its padding from `useEdgeListStyle`.
 */
export function Screen({ header, footer, isTab = false, children }: ScreenProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard then belongs to the sheet, and the screen behind it stays still.
      enabled={!useHasOpenSheet()}
      // The keyboard covers the bottom inset, so the content does not keep clear of both.
      keyboardVerticalOffset={footer ? -bottomInset : 0}
      style={[styles.fill, { backgroundColor: colors.background, paddingTop: insets.top }]}
    >
      <View style={[styles.fill, { paddingBottom: footer ? bottomInset : 0 }]}>
        {header && <View style={styles.bar}>{header}</View>}
        <View style={styles.fill}>{children}</View>
        {footer && <View style={[styles.bar, styles.footer]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
  footer: { gap: SPACING.sm },
});

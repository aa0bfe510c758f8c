import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { RADII, SIZES, SPACING, useColors } from '@/theme';
import { Text } from './Text';
import { announceMessage } from './use-announcement';

const VISIBILITY_MS = 5000;
// Below a screen's header, so that a toast never covers Back.
const HEADER_HEIGHT = 76;

export function presentToast(message: string): void {
  Toast.show({ type: 'message', text1: message });
  announceMessage(message);
}

function ToastBody({ message }: { message?: string }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.toast, { backgroundColor: colors.text }]}>
      <Text color="background">{message}</Text>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: ({ text1, isVisible }) => (
    <View aria-hidden={!isVisible} style={styles.container}>
      <ToastBody message={text1} />
    </View>
  ),
};

export function ToastLayer(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      // Before the first toast, the default type renders a button with no label.
      type="message"
      topOffset={insets.top + HEADER_HEIGHT}
      visibilityTime={VISIBILITY_MS}
    />
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
  toast: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    marginHorizontal: SPACING.gutter,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.control,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.2)',
  },
});

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, useIsCompactLayout } from '@/theme';
import { IconDisc } from './IconDisc';
import { Logo } from './Logo';
import { Text } from './Text';

export interface MessageProps {
  title: string;
  message?: string;
  /** Shown in place of the logo. */
  icon?: LucideIcon;
  /** Moves the logo's bars. */
  isBusy?: boolean;
  /** The buttons that offer the next step. */
  children?: ReactNode;
}

/** A picture, a title, an explanation and the next step: the body of a sheet or of a state. */
export function Message({ title, message, icon, isBusy, children }: MessageProps): ReactElement {
  const logoWidth = useIsCompactLayout() ? 88 : 132;
  return (
    <View style={styles.message}>
      <View style={styles.picture}>
        {icon ? (
          <IconDisc glyph={icon} size={64} />
        ) : (
          <Logo width={isBusy ? 180 : logoWidth} isAnimated={isBusy} />
        )}
      </View>
      <Text variant="headline" role="heading" isCentered>
        {title}
      </Text>
      {message && (
        <Text color="textMuted" isCentered style={styles.explanation}>
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

/** A `Message` in the middle of the remaining space: an empty, waiting or error state. */
export function CenteredMessage(props: MessageProps): ReactElement {
  return (
    <View style={styles.center}>
      <Message {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: SPACING.sm },
  picture: { alignItems: 'center', marginBottom: SPACING.sm },
  explanation: { paddingHorizontal: SPACING.lg },
  actions: { gap: SPACING.md, marginTop: SPACING.lg },
  center: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.lg },
});

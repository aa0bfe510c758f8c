import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES } from '@/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextLinkProps {
  label: string;
  onPress: () => void;
}

/** A quiet, centred action beneath a screen's main one. */
export function TextLink({ label, onPress }: TextLinkProps): ReactElement {
  return (
    <Touchable label={label} role="link" onPress={onPress} style={styles.link}>
      <Text variant="caption" color="textMuted" isCentered style={styles.text}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: SIZES.touchTarget, alignSelf: 'center', justifyContent: 'center' },
  text: { textDecorationLine: 'underline' },
});

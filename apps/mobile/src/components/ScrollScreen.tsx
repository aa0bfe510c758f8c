import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';
import { Screen, type ScreenProps } from './Screen';

/** A `Screen` whose children scroll, inside the gutters and 12 points apart. */
export function ScrollScreen({ children, ...screenProps }: ScreenProps): ReactElement {
  return (
    <Screen {...screenProps}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[LIST_CONTENT_STYLE, styles.content]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

/** The gutters of a list that fills a `Screen`. */
export const LIST_CONTENT_STYLE = {
  paddingHorizontal: SPACING.gutter,
  paddingBottom: SPACING.gutter,
};

/** The space between the cards of a list. */
export function CardSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md },
  separator: { height: SPACING.md },
});

import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/theme';
import { Screen, type ScreenProps } from './Screen';

/** A `Screen` whose children scroll, inside the gutters and 12 points apart. */
export function ScrollScreen({ children, ...screenProps }: ScreenProps): ReactElement {
  const edgeListStyle = useEdgeListStyle();
  const reachesEdge = !screenProps.footer && !screenProps.isTab;
  return (
    <Screen {...screenProps}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[reachesEdge ? edgeListStyle : LIST_CONTENT_STYLE, styles.content]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

/** The gutters of a list that fills a `Screen`. */
export const LIST_CONTENT_STYLE: ViewStyle = {
  paddingHorizontal: SPACING.gutter,
  paddingBottom: SPACING.gutter,
};

/** The same for a list that scrolls beneath the home indicator, and has to end above it. */
export function useEdgeListStyle(): ViewStyle {
  return { ...LIST_CONTENT_STYLE, paddingBottom: SPACING.gutter + useSafeAreaInsets().bottom };
}

/** The space between the cards of a list. */
export function CardSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md },
  separator: { height: SPACING.md },
});

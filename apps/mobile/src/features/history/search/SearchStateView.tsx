import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { LIST_CONTENT_STYLE } from '@/components';

/** Holds a state that has no results. It scrolls, since the keyboard leaves little room. */
export function SearchStateView({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[LIST_CONTENT_STYLE, styles.content]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});

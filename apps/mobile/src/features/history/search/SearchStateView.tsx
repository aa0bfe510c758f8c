import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useEdgeListStyle } from '@/components';

/** Holds a state that has no results. It scrolls, since the keyboard leaves little room. */
export function SearchStateView({ children }: { children: ReactNode }): ReactElement {
  const listStyle = useEdgeListStyle();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[listStyle, styles.content]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});

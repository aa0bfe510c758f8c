import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/theme';
import { Card } from './Card';

/** A card of rows, with a hairline between each two. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <View key={index} style={index > 0 && { borderTopWidth: 1, borderColor: colors.border }}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0, gap: 0 },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components';
import { SPACING } from '@/theme';

/** The coach's side of the thread. */
export function CoachCard({ children }: { children: ReactNode }): ReactElement {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, marginRight: SPACING.xl, borderBottomLeftRadius: SPACING.xs },
});

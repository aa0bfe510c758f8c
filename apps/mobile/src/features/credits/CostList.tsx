import { CREDIT_COSTS } from '@sotto/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GroupTitle, Text } from '@/components';
import { SPACING } from '@/theme';

const COST_NAMES = ['transcriptionMinute', 'ask', 'session', 'weekReview', 'monthReview'] as const;

export function CostList(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      <GroupTitle title={t('credits.costs.title')} />
      {COST_NAMES.map((name) => {
        const action = t(`credits.costs.${name}`);
        return (
          <View
            key={name}
            accessible
            aria-label={t('credits.costs.spokenLabel', { action, count: CREDIT_COSTS[name] })}
            style={styles.row}
          >
            <Text color="textMuted" style={styles.action}>
              {action}
            </Text>
            <Text variant="label">{CREDIT_COSTS[name]}</Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  action: { flex: 1 },
});

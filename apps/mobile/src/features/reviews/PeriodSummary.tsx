import type { ReviewPeriod } from '@sotto/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components';
import { SPACING, useIsCompactLayout } from '@/theme';
import { DayBar } from './DayBar';
import type { PeriodActivity } from './period-activity';
import { usePeriodTitle } from './use-period-title';

const BAR_SIZES = { week: { width: 8, maxHeight: 36 }, month: { width: 2, maxHeight: 36 } };
const BAR_GAPS = { week: 5, month: 1 };

export interface PeriodSummaryProps {
  period: ReviewPeriod;
  activity: PeriodActivity;
}

/** The top of a period's card: its name, what it holds, and a small chart of its days. */
export function PeriodSummary({ period, activity }: PeriodSummaryProps): ReactElement {
  const { t } = useTranslation();
  const formatTitle = usePeriodTitle();
  const hasChart = !useIsCompactLayout() && activity.entryDayCount > 0;
  const { kind } = period;

  return (
    <View style={styles.row}>
      <View style={styles.titles}>
        <Text variant="overline" color={activity.isReady ? 'accentText' : 'textMuted'}>
          {t(activity.isReady ? `reviews.${kind}.ready` : `reviews.${kind}.last`)}
        </Text>
        <Text variant="headline" role="heading">
          {formatTitle(period)}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('reviews.activity', {
            days: t('common.dayCount', { count: activity.entryDayCount }),
            sessions: t('reviews.sessionCount', { count: activity.sessionCount }),
          })}
        </Text>
      </View>
      {hasChart && (
        <View aria-hidden style={[styles.chart, { gap: BAR_GAPS[kind] }]}>
          {activity.days.map(({ dayKey, level }) => (
            <DayBar key={dayKey} level={level} {...BAR_SIZES[kind]} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  titles: { flex: 1, gap: SPACING.xs },
  chart: { flexDirection: 'row' },
});

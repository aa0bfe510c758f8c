import {
  countDaysBetween,
  getWeekRange,
  listDayKeys,
  type DayKey,
  type ReviewPeriod,
} from '@sotto/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Text, Touchable } from '@/components';
import { getDayOfMonth, useDateFormat } from '@/i18n';
import { useServices } from '@/services';
import { COMPACT_FONT_SCALE, SPACING } from '@/theme';
import { DayBar } from './DayBar';
import type { DayActivity } from './period-activity';

const BAR_SIZES = { week: { width: 14, maxHeight: 64 }, month: { width: 8, maxHeight: 22 } };
const COLUMN_PERCENT = 100 / 7;

interface PeriodChartProps {
  period: ReviewPeriod;
  days: DayActivity[];
}

/** A bar for each day. A month wraps into its weeks, so that each bar is wide enough to tap. */
export function PeriodChart({ period, days }: PeriodChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  const { weekStartsOn } = useServices().system.getLocale();
  const isMonth = period.kind === 'month';
  const firstWeek = isMonth ? getWeekRange(period.startDayKey, weekStartsOn) : period;
  const blankCount = countDaysBetween(firstWeek.startDayKey, period.startDayKey);
  const formatWeekdayName = (dayKey: DayKey): string => formatDay(dayKey, 'weekdayNarrow');

  return (
    <Card style={styles.card}>
      {isMonth && (
        <View aria-hidden style={styles.grid}>
          {listDayKeys(firstWeek).map((dayKey) => (
            <View key={dayKey} style={styles.cell}>
              <AxisLabel text={formatWeekdayName(dayKey)} />
            </View>
          ))}
        </View>
      )}
      <View style={styles.grid}>
        <View style={{ width: `${blankCount * COLUMN_PERCENT}%` }} />
        {days.map(({ dayKey, entryCount, level }) => (
          <Touchable
            key={dayKey}
            label={t('reviews.chartDay', {
              date: formatDay(dayKey, 'weekdayDayMonth'),
              count: entryCount,
            })}
            onPress={() => router.navigate(`/day/${dayKey}`)}
            style={styles.cell}
          >
            <DayBar level={level} {...BAR_SIZES[period.kind]} />
            <AxisLabel text={isMonth ? String(getDayOfMonth(dayKey)) : formatWeekdayName(dayKey)} />
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

function AxisLabel({ text }: { text: string }): ReactElement {
  return (
    <Text variant="labelTiny" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  // Just under a seventh, because rounding would otherwise wrap the last column.
  cell: {
    width: `${COLUMN_PERCENT - 0.01}%`,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.xs,
  },
});

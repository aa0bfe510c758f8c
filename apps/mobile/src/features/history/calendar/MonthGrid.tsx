import { getWeekRange, listDayKeys, type DayKey } from '@sotto/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '@/components';
import { useDateFormat } from '@/i18n';
import { useServices } from '@/services';
import { COMPACT_FONT_SCALE, RADII, SPACING, useColors } from '@/theme';
import { DayCell } from './DayCell';
import { listWeeks, type DiaryMonth } from './diary-days';
import { EntryDot } from './EntryDot';

interface MonthGridProps {
  month: DiaryMonth;
  currentDayKey: DayKey;
}

export function MonthGrid({ month, currentDayKey }: MonthGridProps): ReactElement {
  const { formatDay } = useDateFormat();
  const { weekStartsOn } = useServices().system.getLocale();
  const weekdayInitials = listDayKeys(getWeekRange(currentDayKey, weekStartsOn)).map((dayKey) =>
    formatDay(dayKey, 'weekdayNarrow'),
  );
  const daysByKey = new Map(month.days.map((day) => [day.dayKey, day]));

  return (
    <Card style={styles.grid}>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {weekdayInitials.map((initial, column) => (
          <Text
            key={column}
            variant="labelTiny"
            color="textMuted"
            isCentered
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.column}
          >
            {initial}
          </Text>
        ))}
      </View>
      {listWeeks(month.range, weekStartsOn).map((week, row) => (
        <View key={row} style={styles.row}>
          {week.map((dayKey, column) => (
            <View key={column} style={styles.column}>
              {dayKey && (
                <DayCell
                  dayKey={dayKey}
                  currentDayKey={currentDayKey}
                  day={daysByKey.get(dayKey)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

/** Hidden from the screen reader, since each cell's label says the same in words. */
export function MonthGridLegend(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View aria-hidden style={styles.legend}>
      <View style={styles.legendItem}>
        <EntryDot />
        <Text variant="caption" color="textMuted">
          {t('history.calendar.entries')}
        </Text>
      </View>
      <View style={styles.legendItem}>
        <View
          style={[
            styles.swatch,
            { backgroundColor: colors.accentTint, borderColor: colors.accent },
          ]}
        />
        <Text variant="caption" color="textMuted">
          {t('history.calendar.coached')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { padding: SPACING.sm, gap: 0 },
  row: { flexDirection: 'row' },
  weekdays: { paddingVertical: SPACING.sm },
  column: { flex: 1 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 14, height: 14, borderWidth: 1, borderRadius: RADII.round },
});

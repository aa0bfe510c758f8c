import { listDayKeys, shiftDayKey, type DayKey } from '@sotto/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/components';
import { getDayOfMonth, useDateFormat } from '@/i18n';
import { useRecordQuery } from '@/runtime';
import { countEntriesByDay, ENTRY_PREFIX } from '@/storage/entries';
import { COMPACT_FONT_SCALE, RADII, SIZES, SPACING, useColors } from '@/theme';

/** The last seven days, with a dot under each that has entries. */
export function WeekStrip({ currentDayKey }: { currentDayKey: DayKey }): ReactElement {
  const range = { startDayKey: shiftDayKey(currentDayKey, -6), endDayKey: currentDayKey };
  const { data: entryCounts } = useRecordQuery({
    queryKey: ['weekEntryCounts', currentDayKey],
    keyPrefixes: [ENTRY_PREFIX],
    read: (store) => countEntriesByDay(store, range),
  });

  return (
    <View style={styles.strip}>
      {listDayKeys(range).map((dayKey) => (
        <StripDay
          key={dayKey}
          dayKey={dayKey}
          entryCount={entryCounts?.[dayKey] ?? 0}
          isCurrent={dayKey === currentDayKey}
        />
      ))}
    </View>
  );
}

interface StripDayProps {
  dayKey: DayKey;
  entryCount: number;
  isCurrent: boolean;
}

function StripDay({ dayKey, entryCount, isCurrent }: StripDayProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  const colors = useColors();
  const dotColor = colors[isCurrent ? 'accentOnText' : 'accentStrong'];

  return (
    <Touchable
      label={`${formatDay(dayKey, 'weekdayDayMonth')}, ${t('common.entryCount', { count: entryCount })}`}
      disabled={isCurrent}
      onPress={() => router.navigate(`/day/${dayKey}`)}
      hitSlop={{ left: 2, right: 2 }}
      style={[styles.day, isCurrent && { backgroundColor: colors.text }]}
    >
      <Text
        variant="labelTiny"
        color={isCurrent ? 'background' : 'textMuted'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {formatDay(dayKey, 'weekdayNarrow')}
      </Text>
      <Text
        variant="label"
        color={isCurrent ? 'background' : 'text'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {getDayOfMonth(dayKey)}
      </Text>
      <View style={[styles.dot, entryCount > 0 && { backgroundColor: dotColor }]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: SPACING.xs },
  day: {
    width: SIZES.touchTarget,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
  },
  dot: { width: 6, height: 6, borderRadius: RADII.round },
});

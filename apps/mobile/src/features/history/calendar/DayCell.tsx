import type { DayKey } from '@sotto/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/components';
import { getDayOfMonth, useDateFormat } from '@/i18n';
import { COMPACT_FONT_SCALE, RADII, SIZES, useActiveColorScheme, useColors } from '@/theme';
import { describeDiaryDay } from './describe-day';
import type { DiaryDay } from './diary-days';
import { EntryDot } from './EntryDot';

const CELL_MARGIN = 2;

interface DayCellProps {
  dayKey: DayKey;
  currentDayKey: DayKey;
  /** Undefined for a day with no entry and no session. */
  day: DiaryDay | undefined;
}

export function DayCell({ dayKey, currentDayKey, day }: DayCellProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  const colors = useColors();
  // Today's cell is light in the dark theme, where an amber dot would have too little contrast.
  const currentDayDotColor = useActiveColorScheme() === 'dark' ? 'onAccent' : 'accent';
  const isCurrentDay = dayKey === currentDayKey;
  const isDisabled = dayKey > currentDayKey && !day;
  const labelParts = [
    ...(isCurrentDay ? [t('common.today')] : []),
    formatDay(dayKey, 'weekdayDayMonth', currentDayKey),
    ...(isDisabled ? [] : describeDiaryDay(t, day)),
  ];

  return (
    <Touchable
      label={labelParts.join(', ')}
      disabled={isDisabled}
      hitSlop={CELL_MARGIN}
      onPress={() => router.navigate(`/day/${dayKey}`)}
      style={[
        styles.cell,
        day?.isCoached && { backgroundColor: colors.accentTint },
        isCurrentDay && { backgroundColor: colors.text },
        isCurrentDay && day?.isCoached && { borderWidth: 2, borderColor: colors.accent },
        isDisabled && styles.disabled,
      ]}
    >
      <Text
        variant="label"
        color={isCurrentDay ? 'background' : 'text'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {getDayOfMonth(dayKey)}
      </Text>
      <View style={styles.dotSlot}>
        {Boolean(day?.entryCount) && (
          <EntryDot color={isCurrentDay ? currentDayDotColor : 'accentStrong'} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    height: SIZES.touchTarget,
    margin: CELL_MARGIN,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 6,
    borderRadius: RADII.control,
  },
  dotSlot: { height: 8, justifyContent: 'flex-end' },
  disabled: { opacity: 0.35 },
});

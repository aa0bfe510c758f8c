import type { DayKey } from '@sotto/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, OptionCard, Text, Touchable } from '@/components';
import { useDateFormat } from '@/i18n';
import { useRuntime } from '@/runtime';
import { COMPACT_FONT_SCALE, RADII, SIZES, SPACING, useColors } from '@/theme';
import { countEntriesByMonth, getMonthStartDayKey, listDiaryDays } from './diary-days';
import { EntryDot } from './EntryDot';

const MONTH_NUMBERS = ['01', '02', '03', '04', '05', '06', '07', '08', '09', '10', '11', '12'];

function getYear(dayKey: DayKey): string {
  return dayKey.slice(0, 'YYYY'.length);
}

interface OptionProps {
  isSelected: boolean;
  onPress: () => void;
}

function YearOption({ year, isSelected, onPress }: OptionProps & { year: string }): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      label={year}
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.year, { backgroundColor: isSelected ? colors.text : colors.surfaceMuted }]}
    >
      <Text
        variant="labelSmall"
        color={isSelected ? 'background' : 'text'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {year}
      </Text>
    </Touchable>
  );
}

interface MonthOptionProps extends OptionProps {
  startDayKey: DayKey;
  entryCount: number;
  isDisabled: boolean;
}

function MonthOption({ startDayKey, entryCount, ...option }: MonthOptionProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  const fullName = formatDay(startDayKey, 'monthYear');
  const shortName = formatDay(startDayKey, 'monthShort');
  const entryText =
    entryCount > 0
      ? t('common.entryCount', { count: entryCount })
      : t('history.calendar.noEntries');

  return (
    <OptionCard label={`${fullName}, ${entryText}`} role="radio" style={styles.month} {...option}>
      <Text
        variant="label"
        color={entryCount > 0 ? 'text' : 'textMuted'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {shortName}
      </Text>
      <View style={styles.dotSlot}>{entryCount > 0 && <EntryDot />}</View>
    </OptionCard>
  );
}

interface MonthPickerProps {
  /** The first day of the month that the calendar shows. */
  selectedDayKey: DayKey;
  currentDayKey: DayKey;
  onSelectMonth: (startDayKey: DayKey) => void;
}

/** The content of a sheet: the diary's years, and the months of the selected one. */
export function MonthPicker(props: MonthPickerProps): ReactElement {
  const { selectedDayKey, currentDayKey, onSelectMonth } = props;
  const { t } = useTranslation();
  const { store } = useRuntime();
  // A sheet is sized by its first render, so the counts cannot wait for a query.
  const [entryCounts] = useState(() => countEntriesByMonth(listDiaryDays(store)));
  const [selectedYear, setSelectedYear] = useState(getYear(selectedDayKey));
  const years = new Set([...entryCounts.keys(), selectedDayKey, currentDayKey].map(getYear).sort());
  const currentMonthDayKey = getMonthStartDayKey(currentDayKey);

  return (
    <>
      <Text variant="headline" role="heading">
        {t('history.calendar.chooseMonth')}
      </Text>
      <View role="radiogroup" style={styles.options}>
        {[...years].map((year) => (
          <YearOption
            key={year}
            year={year}
            isSelected={year === selectedYear}
            onPress={() => setSelectedYear(year)}
          />
        ))}
      </View>
      <View role="radiogroup" style={styles.options}>
        {MONTH_NUMBERS.map((month) => `${selectedYear}-${month}-01`).map((startDayKey) => (
          <MonthOption
            key={startDayKey}
            startDayKey={startDayKey}
            entryCount={entryCounts.get(startDayKey) ?? 0}
            isSelected={startDayKey === selectedDayKey}
            isDisabled={startDayKey > currentDayKey && !entryCounts.has(startDayKey)}
            onPress={() => onSelectMonth(startDayKey)}
          />
        ))}
      </View>
      {selectedDayKey !== currentMonthDayKey && (
        <Button
          label={t('history.calendar.currentMonth')}
          variant="secondary"
          onPress={() => onSelectMonth(currentMonthDayKey)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  year: {
    minWidth: 62,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.round,
  },
  month: {
    flexGrow: 1,
    flexBasis: '22%',
    alignItems: 'center',
    paddingHorizontal: 0,
    paddingBottom: SPACING.sm,
    borderRadius: RADII.control,
  },
  dotSlot: { height: 10, justifyContent: 'flex-end' },
});

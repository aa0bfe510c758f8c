import type { Weekday } from '@sotto/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/components';
import { useDateFormat } from '@/i18n';
import { useServices } from '@/services';
import { COMPACT_FONT_SCALE, RADII, SIZES, SPACING, useColors } from '@/theme';
import { listWeekdays, toggleWeekday } from './weekdays';

interface WeekdayPickerProps {
  weekdays: Weekday[];
  onChange: (weekdays: Weekday[]) => void;
}

export function WeekdayPicker({ weekdays, onChange }: WeekdayPickerProps): ReactElement {
  const colors = useColors();
  const { system } = useServices();
  const { formatWeekdayName } = useDateFormat();
  const days = listWeekdays(system.getLocale().weekStartsOn).map((weekday) => ({
    weekday,
    name: formatWeekdayName(weekday, 'weekday'),
    initial: formatWeekdayName(weekday, 'weekdayNarrow'),
    isSelected: weekdays.includes(weekday),
  }));

  return (
    <View style={styles.row}>
      {days.map(({ weekday, name, initial, isSelected }) => (
        <Touchable
          key={weekday}
          label={name}
          role="checkbox"
          aria-checked={isSelected}
          hitSlop={SPACING.xs}
          onPress={() => onChange(toggleWeekday(weekdays, weekday))}
          style={[
            styles.day,
            isSelected
              ? { backgroundColor: colors.text, borderColor: colors.text }
              : { backgroundColor: colors.surface, borderColor: colors.border },
          ]}
        >
          <Text
            variant="label"
            color={isSelected ? 'background' : 'textMuted'}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {initial}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  day: {
    flex: 1,
    minHeight: SIZES.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.control,
  },
});

import { shiftDayKeyByMonths, type DayKey } from '@sotto/shared';
import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components';
import { capitalizeDate, useDateFormat } from '@/i18n';
import { COMPACT_FONT_SCALE, SIZES, SPACING } from '@/theme';
import type { DiaryMonth } from './diary-days';

interface ArrowButtonProps {
  label: string;
  icon: LucideIcon;
  isDisabled?: boolean;
  onPress: () => void;
}

function ArrowButton({ label, icon, isDisabled = false, onPress }: ArrowButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.arrow, isDisabled && styles.disabled]}
    >
      <Icon glyph={icon} />
    </Touchable>
  );
}

interface MonthNavigationProps {
  month: DiaryMonth;
  onSelectMonth: (startDayKey: DayKey) => void;
  onPressTitle: () => void;
}

export function MonthNavigation(props: MonthNavigationProps): ReactElement {
  const { month, onSelectMonth, onPressTitle } = props;
  const { t } = useTranslation();
  const { startDayKey } = month.range;
  const title = capitalizeDate(useDateFormat().formatDay(startDayKey, 'monthYear'));

  return (
    <View style={styles.row}>
      <Touchable
        label={title}
        accessibilityHint={t('history.calendar.chooseMonth')}
        onPress={onPressTitle}
        style={styles.titleButton}
      >
        <Text variant="headline" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.title}>
          {title}
        </Text>
        <Icon glyph={ChevronDown} size={16} color="textMuted" />
      </Touchable>
      <ArrowButton
        label={t('history.calendar.previousMonth')}
        icon={ChevronLeft}
        onPress={() => onSelectMonth(shiftDayKeyByMonths(startDayKey, -1))}
      />
      <ArrowButton
        label={t('history.calendar.nextMonth')}
        icon={ChevronRight}
        isDisabled={!month.hasNextMonth}
        onPress={() => onSelectMonth(shiftDayKeyByMonths(startDayKey, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  titleButton: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  title: { flexShrink: 1 },
  arrow: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.3 },
});

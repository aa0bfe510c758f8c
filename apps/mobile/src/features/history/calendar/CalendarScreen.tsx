import { FlashList } from '@shopify/flash-list';
import { isDayInRange, type DayKey } from '@sotto/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  announceMessage,
  Button,
  CardSeparator,
  Message,
  NavigationBar,
  Screen,
  Sheet,
  useDisclosure,
  useEdgeListStyle,
  useNavigateToDiary,
} from '@/components';
import { useDateFormat } from '@/i18n';
import { useCurrentDayKey, useRecordQuery } from '@/runtime';
import { SPACING } from '@/theme';
import {
  DIARY_DAY_PREFIXES,
  getDiaryMonth,
  getMonthStartDayKey,
  type DiaryMonth,
} from './diary-days';
import { DiaryDayCard } from './DiaryDayCard';
import { MonthGrid, MonthGridLegend } from './MonthGrid';
import { MonthNavigation } from './MonthNavigation';
import { MonthPicker } from './MonthPicker';

interface EmptyMonthMessageProps {
  month: DiaryMonth;
  currentDayKey: DayKey;
  onChooseMonth: () => void;
}

function EmptyMonthMessage(props: EmptyMonthMessageProps): ReactElement {
  const { month, currentDayKey, onChooseMonth } = props;
  const { t } = useTranslation();
  const navigateToDiary = useNavigateToDiary();
  const monthName = useDateFormat().formatDay(month.range.startDayKey, 'monthYear');

  if (isDayInRange(currentDayKey, month.range)) {
    return (
      <Message
        title={t('history.calendar.emptyCurrentTitle')}
        message={t('history.calendar.emptyCurrentMessage')}
      >
        <Button label={t('history.calendar.goToToday')} onPress={navigateToDiary} />
      </Message>
    );
  }
  return (
    <Message
      title={t('history.calendar.emptyTitle')}
      message={t('history.calendar.emptyMessage', { month: monthName })}
    >
      <Button
        label={t('history.calendar.chooseMonth')}
        variant="secondary"
        onPress={onChooseMonth}
      />
    </Message>
  );
}

export function CalendarScreen(): ReactElement {
  const listStyle = useEdgeListStyle();
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  const currentDayKey = useCurrentDayKey();
  const picker = useDisclosure();
  const [selectedDayKey, setSelectedDayKey] = useState(getMonthStartDayKey(currentDayKey));
  // The key list is in memory, so this query cannot fail and needs no loading state.
  const { data: month } = useRecordQuery({
    queryKey: ['diaryMonth', selectedDayKey, currentDayKey],
    keyPrefixes: DIARY_DAY_PREFIXES,
    read: (store) => getDiaryMonth(store, selectedDayKey, currentDayKey),
    keepsPreviousData: true,
  });

  function selectMonth(startDayKey: DayKey): void {
    picker.close();
    setSelectedDayKey(startDayKey);
    announceMessage(formatDay(startDayKey, 'monthYear'));
  }

  return (
    <Screen header={<NavigationBar title={t('history.calendar.title')} />}>
      {month && (
        <FlashList
          data={month.days}
          keyExtractor={({ dayKey }) => dayKey}
          renderItem={({ item }) => <DiaryDayCard day={item} />}
          ItemSeparatorComponent={CardSeparator}
          contentContainerStyle={listStyle}
          // By default the list would scroll to keep a row in place when the grid gains a week.
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            <>
              <MonthNavigation
                month={month}
                onSelectMonth={selectMonth}
                onPressTitle={picker.open}
              />
              <MonthGrid month={month} currentDayKey={currentDayKey} />
              {month.days.length > 0 && <MonthGridLegend />}
            </>
          }
          ListEmptyComponent={
            <View style={styles.empty}>
              <EmptyMonthMessage
                month={month}
                currentDayKey={currentDayKey}
                onChooseMonth={picker.open}
              />
            </View>
          }
        />
      )}
      <Sheet isOpen={picker.isOpen} onClose={picker.close}>
        <MonthPicker
          selectedDayKey={selectedDayKey}
          currentDayKey={currentDayKey}
          onSelectMonth={selectMonth}
        />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  empty: { paddingTop: SPACING.xxl },
});

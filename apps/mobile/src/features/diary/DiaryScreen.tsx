import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CenteredMessage, IconButton, PageTitle, Screen } from '@/components';
import { LatestTryCard, useIsDayInCrisis } from '@/features/coaching';
import { DayList, OnThisDayCard } from '@/features/history';
import { useDateFormat } from '@/i18n';
import { useCurrentDayKey } from '@/runtime';
import { DiaryControls } from './DiaryControls';
import { DiaryNotices } from './DiaryNotices';
import { WeekStrip } from './WeekStrip';

export function DiaryScreen(): ReactElement {
  const { t } = useTranslation();
  const currentDayKey = useCurrentDayKey();
  const { formatDay } = useDateFormat();
  // Beside the crisis notice, nothing else asks for attention.
  const isInCrisis = useIsDayInCrisis(currentDayKey);
  const latestTry = !isInCrisis && <LatestTryCard currentDayKey={currentDayKey} />;
  const onThisDay = !isInCrisis && <OnThisDayCard currentDayKey={currentDayKey} />;

  const header = (
    <PageTitle
      overline={formatDay(currentDayKey, 'weekdayDayMonth')}
      title={t('common.today')}
      trailing={
        <>
          <IconButton
            label={t('diary.search')}
            icon={Search}
            onPress={() => router.navigate('/search')}
          />
          <IconButton
            label={t('diary.pastDays')}
            icon={CalendarDays}
            onPress={() => router.navigate('/calendar')}
          />
        </>
      }
    />
  );

  return (
    <Screen isTab header={header}>
      <DayList
        key={currentDayKey}
        dayKey={currentDayKey}
        header={
          <>
            <WeekStrip currentDayKey={currentDayKey} />
            {!isInCrisis && <DiaryNotices currentDayKey={currentDayKey} />}
          </>
        }
        footer={
          <>
            {latestTry}
            {onThisDay}
          </>
        }
        emptyContent={
          <>
            {latestTry}
            <CenteredMessage title={t('diary.emptyTitle')} message={t('diary.emptyMessage')} />
            {onThisDay}
          </>
        }
      />
      <DiaryControls currentDayKey={currentDayKey} />
    </Screen>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Text } from '@/components';
import { useDateFormat } from '@/i18n';
import { PeriodSummary, type PeriodSummaryProps } from './PeriodSummary';

/** Says what the period lacks. A past day can still be finished, so it offers that when it helps. */
export function UnreadyPeriodCard({ period, activity }: PeriodSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  const { days, missingEntryDayCount, missingSessionCount } = activity;
  const unfinishedDays = days.filter((day) => day.entryCount > 0 && !day.hasSession);
  const nextDay = unfinishedDays.length >= missingSessionCount ? unfinishedDays[0] : undefined;

  return (
    <Card>
      <PeriodSummary period={period} activity={activity} />
      <View>
        <Text>{t('reviews.missingDays', { count: missingEntryDayCount })}</Text>
        {nextDay && <Text>{t('reviews.missingSessions', { count: missingSessionCount })}</Text>}
      </View>
      {nextDay && (
        <Button
          label={t('reviews.finishDay', { date: formatDay(nextDay.dayKey, 'dayMonth') })}
          variant="secondary"
          isCompact
          onPress={() => router.navigate(`/day/${nextDay.dayKey}`)}
        />
      )}
    </Card>
  );
}

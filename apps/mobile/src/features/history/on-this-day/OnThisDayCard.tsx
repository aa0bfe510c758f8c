import type { DayKey } from '@sotto/shared';
import { router } from 'expo-router';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout, Text } from '@/components';
import { useRecordQuery } from '@/runtime';
import { ENTRY_PREFIX, getDayEntriesPrefix } from '@/storage/entries';
import { getSessionKey } from '@/storage/sessions';
import { listAnniversaryKeys, readAnniversary, type Anniversary } from './anniversary';

const MONTHS_PER_YEAR = 12;

// With two queries, saving one of today's entries checks the key list and reads no earlier day.
function useAnniversary(currentDayKey: DayKey): Anniversary | null {
  const { data: candidates = [] } = useRecordQuery({
    queryKey: ['anniversaryKeys', currentDayKey],
    keyPrefixes: [ENTRY_PREFIX],
    read: (store) => listAnniversaryKeys(store, currentDayKey),
  });
  const { data: anniversary = null } = useRecordQuery({
    queryKey: ['anniversary', candidates],
    keyPrefixes: candidates.flatMap(({ dayKey }) => [
      getDayEntriesPrefix(dayKey),
      getSessionKey(dayKey),
    ]),
    read: (store) => readAnniversary(store, candidates),
  });
  return anniversary;
}

export function OnThisDayCard({ currentDayKey }: { currentDayKey: DayKey }): ReactElement | null {
  const { t } = useTranslation();
  const anniversary = useAnniversary(currentDayKey);
  if (!anniversary) return null;

  const { dayKey, monthsAgo, excerpt } = anniversary;
  const title =
    monthsAgo < MONTHS_PER_YEAR
      ? t('history.onThisDay.monthsAgo', { count: monthsAgo })
      : t('history.onThisDay.yearsAgo', { count: monthsAgo / MONTHS_PER_YEAR });

  return (
    <Callout
      icon={CalendarHeart}
      title={title}
      tone="notice"
      action={{ label: `${title}, ${excerpt}`, onPress: () => router.navigate(`/day/${dayKey}`) }}
    >
      <Text variant="bodySerif" numberOfLines={2}>
        {excerpt}
      </Text>
    </Callout>
  );
}

import { shiftDayKey, type DayKey } from '@sotto/shared';
import { router } from 'expo-router';
import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout, Text } from '@/components';
import { useDateFormat } from '@/i18n';
import { useRecordQuery } from '@/runtime';
import { listSessionDayKeys, readSession, SESSION_PREFIX } from '@/storage/sessions';

const MAX_AGE_DAYS = 3;

/** Carries the last session's Try into the days after it, until today has a session of its own. */
export function LatestTryCard({ currentDayKey }: { currentDayKey: DayKey }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDay } = useDateFormat();
  const { data: session } = useRecordQuery({
    queryKey: ['latestTry', currentDayKey],
    keyPrefixes: [SESSION_PREFIX],
    read: (store) => {
      const startDayKey = shiftDayKey(currentDayKey, -MAX_AGE_DAYS);
      const dayKey = listSessionDayKeys(store, { startDayKey, endDayKey: currentDayKey }).at(-1);
      return dayKey && dayKey !== currentDayKey ? readSession(store, dayKey) : null;
    },
  });
  if (!session) return null;

  const title =
    session.dayKey === shiftDayKey(currentDayKey, -1)
      ? t('coaching.tryFromYesterday')
      : t('coaching.tryFromWeekday', { weekday: formatDay(session.dayKey, 'weekday') });
  const action = {
    label: `${title}. ${session.tryItem}`,
    onPress: (): void => router.push(`/session/${session.dayKey}`),
  };

  return (
    <Callout tone="try" icon={Sprout} title={title} action={action}>
      <Text variant="bodySerif">{session.tryItem}</Text>
    </Callout>
  );
}

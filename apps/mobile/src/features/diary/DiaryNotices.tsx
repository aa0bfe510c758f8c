import { listReadyEntries, shiftDayKey, type DayKey } from '@sotto/shared';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { useSession } from '@/features/coaching';
import { TrialNotice } from '@/features/credits';
import { useDayEntries } from '@/features/entries';
import { useIsOnline, usePreferences } from '@/runtime';

export function DiaryNotices({ currentDayKey }: { currentDayKey: DayKey }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { hasAiConsent } = usePreferences();
  const previousDayKey = shiftDayKey(currentDayKey, -1);
  const previousEntries = useDayEntries(previousDayKey).data?.entries ?? [];
  const isPreviousDayOpen =
    useSession(previousDayKey).data === null && listReadyEntries(previousEntries).length > 0;

  if (!isOnline) return <Banner icon={CloudOff} message={t('diary.offline')} />;
  return (
    <>
      <TrialNotice />
      {isPreviousDayOpen && hasAiConsent && (
        <Banner
          icon={Sunset}
          message={t('diary.finishYesterday')}
          onPress={() => router.navigate(`/day/${previousDayKey}`)}
        />
      )}
    </>
  );
}

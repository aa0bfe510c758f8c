import { router } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { useBalance } from './use-balance';

const NOTICE_DAY_COUNT = 3;

/** Renders nothing outside the last three days of the trial. */
export function TrialNotice(): ReactElement | null {
  const { t } = useTranslation();
  const trialDaysLeft = useBalance()?.trialDaysLeft ?? 0;

  if (trialDaysLeft === 0 || trialDaysLeft > NOTICE_DAY_COUNT) return null;
  return (
    <Banner
      icon={Hourglass}
      message={t('credits.trialNotice', { count: trialDaysLeft })}
      onPress={() => router.navigate('/credits')}
    />
  );
}

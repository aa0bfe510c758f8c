import { countTrialDaysLeft, type Wallet } from '@sotto/shared';
import { useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { subscribeToClock } from '@/runtime';
import { useWalletQuery } from './wallet';

export interface Balance {
  credits: number;
  /** 0 once the trial has ended. */
  trialDaysLeft: number;
}

function countCurrentTrialDays(wallet: Wallet): number {
  // The relay's own count is the upper bound, in case the phone's clock is behind.
  const localDayCount = countTrialDaysLeft(new Date(wallet.trialEndsAt), new Date());
  return Math.min(wallet.trialDaysLeft, localDayCount);
}

/** Returns null until the relay has answered once. From then on it also works offline. */
export function useBalance(): Balance | null {
  const { data: wallet } = useWalletQuery();
  const trialDaysLeft = useSyncExternalStore(subscribeToClock, () =>
    wallet ? countCurrentTrialDays(wallet) : 0,
  );
  const credits = wallet?.credits;
  return useMemo(
    () => (credits === undefined ? null : { credits, trialDaysLeft }),
    [credits, trialDaysLeft],
  );
}

/** False while the balance is unknown. */
export function useHasTrialEnded(): boolean {
  return useBalance()?.trialDaysLeft === 0;
}

/** Returns a function that adds the cost to a paid button's label once the trial has ended. */
export function useCostLabel(): (label: string, cost: number) => string {
  const { t } = useTranslation();
  const hasTrialEnded = useHasTrialEnded();
  return (label, cost) =>
    hasTrialEnded ? t('credits.labelWithCost', { label, count: cost }) : label;
}

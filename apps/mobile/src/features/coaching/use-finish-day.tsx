import { CREDIT_COSTS, listReadyEntries, type DayKey } from '@sotto/shared';
import { router } from 'expo-router';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, presentToast, useDisclosure } from '@/components';
import { useBalance, useCostLabel } from '@/features/credits';
import { useDayEntries } from '@/features/entries';
import { useIsOnline, usePreferences } from '@/runtime';
import { useSession, useSessionGeneration } from './use-session';

export interface FinishDay {
  /** "Finish & Coach", or "Coach again" once the day has a session. */
  label: string;
  isAvailable: boolean;
  isBusy: boolean;
  finish: () => void;
  /** The caller renders this. */
  confirmationSheet: ReactElement;
}

export function useFinishDay(dayKey: DayKey): FinishDay {
  const { t } = useTranslation();
  const entries = useDayEntries(dayKey).data?.entries ?? [];
  const sessionQuery = useSession(dayKey);
  const generation = useSessionGeneration(dayKey);
  const balance = useBalance();
  const addCost = useCostLabel();
  const isOnline = useIsOnline();
  const { hasAiConsent } = usePreferences();
  const confirmation = useDisclosure();

  const hasSession = Boolean(sessionQuery.data);
  const readyCount = listReadyEntries(entries).length;
  const pendingCount = entries.filter((entry) => entry.status === 'pending').length;

  function startGeneration(): void {
    const openSession = (): void => router.navigate(`/session/${dayKey}`);
    const isShortOfCredits = balance?.trialDaysLeft === 0 && balance.credits < CREDIT_COSTS.session;
    // A call that is about to be refused leaves the user here, with the prompt over their entries.
    if (isShortOfCredits || !hasAiConsent) generation.start(openSession);
    else if (generation.start()) openSession();
  }

  function finish(): void {
    if (!isOnline) presentToast(t('errors.call.offline'));
    else if (readyCount === 0) presentToast(t('coaching.nothingReady'));
    else if (hasSession || pendingCount > 0) confirmation.open();
    else startGeneration();
  }

  const warnings = [
    pendingCount > 0 && t('coaching.pendingMessage'),
    hasSession && t('coaching.againMessage'),
  ];

  return {
    label: t(hasSession ? 'coaching.coachAgain' : 'coaching.finish'),
    isAvailable: entries.length > 0 && sessionQuery.isSuccess,
    isBusy: generation.isPending,
    finish,
    confirmationSheet: (
      <ConfirmationSheet
        isOpen={confirmation.isOpen}
        onClose={confirmation.close}
        icon={pendingCount > 0 ? AudioLines : RefreshCw}
        title={
          pendingCount > 0
            ? t('coaching.pendingTitle', { count: pendingCount })
            : t('coaching.againTitle')
        }
        message={warnings.filter(Boolean).join('\n')}
        confirmLabel={addCost(
          t(hasSession ? 'coaching.coachAgain' : 'coaching.finishAnyway'),
          CREDIT_COSTS.session,
        )}
        cancelLabel={t('common.notNow')}
        onConfirm={startGeneration}
      />
    ),
  };
}

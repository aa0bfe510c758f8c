import type { DayKey, Session } from '@sotto/shared';
import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { announceMessage, presentToast } from '@/components';
import { isPromptedError, usePaidCall, type PaidCall } from '@/features/credits';
import { describeCallError, useRecordQuery, useRuntime } from '@/runtime';
import { getSessionKey, readSession } from '@/storage/sessions';
import { generateSession } from './generate-session';

/** The key of a day's session query, and of the mutations that generate it. */
function getSessionQueryKey(dayKey: DayKey): QueryKey {
  return ['session', dayKey];
}

export function useSession(dayKey: DayKey): UseQueryResult<Session | null> {
  return useRecordQuery({
    queryKey: getSessionQueryKey(dayKey),
    keyPrefixes: [getSessionKey(dayKey)],
    read: (store) => readSession(store, dayKey),
  });
}

export function useSessionGeneration(dayKey: DayKey): PaidCall {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { queryClient, store, services } = runtime;

  return usePaidCall({
    operation: 'session',
    mutationKey: getSessionQueryKey(dayKey),
    callAndSave: () => generateSession(runtime, dayKey),
    onSuccess(session) {
      queryClient.setQueryData(getSessionQueryKey(dayKey), session);
      services.system.playHaptic('success');
      announceMessage(t('coaching.ready'));
    },
    onError(error) {
      // The old session stays on screen, so the failure has no other place to show.
      const hasSession = store.hasKey(getSessionKey(dayKey));
      if (hasSession && !isPromptedError(error)) presentToast(describeCallError(error));
    },
  });
}

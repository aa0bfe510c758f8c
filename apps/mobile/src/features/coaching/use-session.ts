import type { DayKey, Session } from '@sotto/shared';
import {
  useMutation,
  useMutationState,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/relay-error';
import { announceMessage, presentToast } from '@/components';
import { usePaidCallErrorHandler } from '@/features/credits';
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

export interface SessionGeneration {
  isPending: boolean;
  /** Why the last attempt failed, or null. */
  error: Error | null;
  /** Does nothing and returns false while the day is already being coached. */
  start: (onSuccess?: () => void) => boolean;
}

/** Every screen that shows a day sees the same attempt, whichever of them started it. */
export function useSessionGeneration(dayKey: DayKey): SessionGeneration {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { queryClient, store, services } = runtime;
  const mutationKey = getSessionQueryKey(dayKey);
  const handlePaidCallError = usePaidCallErrorHandler('session');
  const lastAttempt = useMutationState({ filters: { mutationKey } }).at(-1);

  const mutation = useMutation({
    mutationKey,
    mutationFn: () => generateSession(runtime, dayKey),
    onSuccess(session) {
      queryClient.setQueryData(mutationKey, session);
      services.system.playHaptic('success');
      announceMessage(t('coaching.ready'));
    },
    onError(error) {
      if (hasErrorCode(error, 'insufficient_credits', 'consent_required'))
        handlePaidCallError(error);
      // The old session stays on screen, so the failure has no other place to show.
      else if (store.hasKey(getSessionKey(dayKey))) presentToast(describeCallError(error));
    },
  });

  return {
    isPending: lastAttempt?.status === 'pending',
    error: lastAttempt?.error ?? null,
    start(onSuccess) {
      if (queryClient.isMutating({ mutationKey }) > 0) return false;
      mutation.mutate(undefined, { onSuccess });
      return true;
    },
  };
}

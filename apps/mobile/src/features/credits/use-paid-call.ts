import { useMutation, useMutationState, type MutationKey } from '@tanstack/react-query';

import { useRuntime } from '@/runtime';
import { usePaidCallErrorHandler, type PaidOperation } from './paid-call-prompts';
import { useUnresolvedError } from './use-unresolved-error';

interface PaidCallOptions<Result> {
  operation: PaidOperation;
  /** Names the result. Every screen that uses the key follows the same attempt. */
  mutationKey: MutationKey;
  /** Makes the call and saves its result, so that both finish after the screen has gone. */
  callAndSave: () => Promise<Result>;
  onSuccess?: (result: Result) => void;
  onError?: (error: Error) => void;
}

export interface PaidCall {
  isPending: boolean;
  /** Why the last attempt failed, while that cause remains. Otherwise null. */
  error: Error | null;
  /** Does nothing and returns false while an attempt is in progress, as after a double tap. */
  start: (onSuccess?: () => void) => boolean;
}

export function usePaidCall<Result>(options: PaidCallOptions<Result>): PaidCall {
  const { mutationKey } = options;
  const { queryClient, store } = useRuntime();
  const handlePaidCallError = usePaidCallErrorHandler(options.operation);
  const lastAttempt = useMutationState({ filters: { mutationKey } }).at(-1);
  const unresolvedError = useUnresolvedError(lastAttempt?.error ?? null);

  const { mutate } = useMutation({
    mutationKey,
    mutationFn: options.callAndSave,
    onSuccess: options.onSuccess,
    onError(error) {
      // After Delete all data, nobody is waiting for this call.
      if (store.isClosed) return;
      handlePaidCallError(error);
      options.onError?.(error);
    },
  });

  return {
    isPending: lastAttempt?.status === 'pending',
    error: unresolvedError,
    start(onSuccess) {
      if (queryClient.isMutating({ mutationKey }) > 0) return false;
      mutate(undefined, { onSuccess });
      return true;
    },
  };
}

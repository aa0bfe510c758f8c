import type { ReviewPeriod } from '@sotto/shared';
import { useMutation, useMutationState } from '@tanstack/react-query';

import { usePaidCallErrorHandler } from '@/features/credits';
import { describeCallError, useRuntime } from '@/runtime';
import { generateReview } from './generate-review';

export interface ReviewGeneration {
  isPending: boolean;
  errorMessage: string | null;
  generate: () => void;
}

/** The state lives in the mutation cache, so the list and the review screen follow one call. */
export function useReviewGeneration(period: ReviewPeriod): ReviewGeneration {
  const runtime = useRuntime();
  const handleCallError = usePaidCallErrorHandler(`${period.kind}Review`);
  const mutationKey = ['generateReview', period.kind, period.endDayKey];
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: () => generateReview(runtime, period),
    onError: handleCallError,
  });
  const latestCall = useMutationState({ filters: { mutationKey } }).at(-1);

  return {
    isPending: latestCall?.status === 'pending',
    errorMessage: latestCall?.error ? describeCallError(latestCall.error) : null,
    generate() {
      // A second tap can come before the render that disables the button.
      if (runtime.queryClient.isMutating({ mutationKey }) === 0) mutate();
    },
  };
}

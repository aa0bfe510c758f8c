import type { ReviewPeriod } from '@sotto/shared';

import { usePaidCall } from '@/features/credits';
import { describeCallError, useRuntime } from '@/runtime';
import { generateReview } from './generate-review';

export interface ReviewGeneration {
  isPending: boolean;
  errorMessage: string | null;
  generate: () => void;
}

export function useReviewGeneration(period: ReviewPeriod): ReviewGeneration {
  const runtime = useRuntime();
  const { isPending, error, start } = usePaidCall({
    operation: `${period.kind}Review`,
    mutationKey: ['review', period.kind, period.endDayKey],
    callAndSave: () => generateReview(runtime, period),
    onSuccess: () => runtime.services.system.playHaptic('success'),
  });
  return { isPending, errorMessage: error && describeCallError(error), generate: () => start() };
}

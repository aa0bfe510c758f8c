import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { announceMessage, presentToast } from '@/components';
import { usePaidCallErrorHandler, useUnresolvedError } from '@/features/credits';
import { useRuntime } from '@/runtime';
import { answerQuestion, type AnswerInput } from './answer-question';
import { isNoMatch } from './exchanges';

const MUTATION_KEY = ['answerQuestion'];

export interface Answering {
  /** The question of the latest call, to which `isPending` and `error` belong. */
  questionId: string | undefined;
  isPending: boolean;
  error: Error | null;
  requestAnswer: (input: AnswerInput) => void;
  /** Stops following the call in progress. */
  reset: () => void;
}

export function useAnswering(): Answering {
  const runtime = useRuntime();
  const { t } = useTranslation();
  const handleCallError = usePaidCallErrorHandler('ask');
  const { mutate, variables, isPending, error, reset } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (input: AnswerInput) => answerQuestion(runtime, input),
  });
  const unresolvedError = useUnresolvedError(error);

  function requestAnswer(input: AnswerInput): void {
    // A second tap can come before the render that removes the button.
    const runningCount = runtime.queryClient.isMutating({
      mutationKey: MUTATION_KEY,
      predicate: ({ state }) => (state.variables as AnswerInput).question.id === input.question.id,
    });
    if (runningCount > 0) return;

    mutate(input, {
      onError: handleCallError,
      onSuccess(answer) {
        // The answer itself is not read out, because the app may have locked meanwhile.
        if (!isNoMatch(answer)) announceMessage(t('ask.answered'));
        else if (input.scope === 'recent') presentToast(t('ask.noRecentEntries'));
        else announceMessage(t('ask.noMatch'));
      },
    });
  }

  return {
    questionId: variables?.question.id,
    isPending,
    error: unresolvedError,
    requestAnswer,
    reset,
  };
}

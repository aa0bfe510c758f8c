import type { AskMessage } from '@sotto/shared';
import { useRef, useState } from 'react';

import { useRecordMutation, useRuntime } from '@/runtime';
import { saveQuestion } from '@/storage/ask-messages';
import { createQuestion } from './answer-question';

interface QuestionSubmission {
  /** Calls `onSaved` once the question is in the thread. Offline, nothing is saved. */
  submitQuestion: (text: string, onSaved?: () => void) => void;
  /** The latest question, if it stayed out of the thread: offline, or after a failed write. */
  unsavedQuestion: AskMessage | null;
}

export function useQuestionSubmission(
  onQuestionSaved: (question: AskMessage) => void,
): QuestionSubmission {
  const runtime = useRuntime();
  const save = useRecordMutation(saveQuestion);
  const [unsavedQuestion, setUnsavedQuestion] = useState<AskMessage | null>(null);
  // A second tap can come before the render that disables the button.
  const isSavingRef = useRef(false);

  function submitQuestion(text: string, onSaved?: () => void): void {
    if (isSavingRef.current) return;
    const question = createQuestion(runtime, text);
    if (!runtime.services.network.isOnline()) {
      runtime.services.system.playHaptic('warning');
      setUnsavedQuestion(question);
      return;
    }

    isSavingRef.current = true;
    save.mutate(question, {
      onSuccess() {
        setUnsavedQuestion(null);
        onSaved?.();
        onQuestionSaved(question);
      },
      onError: () => setUnsavedQuestion(question),
      onSettled: () => (isSavingRef.current = false),
    });
  }

  return { submitQuestion, unsavedQuestion };
}

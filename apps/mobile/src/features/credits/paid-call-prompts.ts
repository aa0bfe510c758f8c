import { createContext, use, useCallback } from 'react';

import { hasErrorCode } from '@/api/relay-error';

export type PaidOperation = 'transcription' | 'session' | 'ask' | 'weekReview' | 'monthReview';

export interface Shortfall {
  requiredCredits: number;
  credits: number;
}

export interface PaidCallPrompts {
  openBuyPrompt: (operation: PaidOperation, shortfall: Shortfall) => void;
  openConsentPrompt: () => void;
}

export const PaidCallPromptsContext = createContext<PaidCallPrompts | null>(null);

function usePaidCallPrompts(): PaidCallPrompts {
  const prompts = use(PaidCallPromptsContext);
  if (!prompts) throw new Error('usePaidCallPrompts requires a CreditsProvider ancestor');
  return prompts;
}

export function useBuyPrompt(): PaidCallPrompts['openBuyPrompt'] {
  return usePaidCallPrompts().openBuyPrompt;
}

/** True for the errors that `usePaidCallErrorHandler` answers with a prompt of their own. */
export function isPromptedError(error: unknown): boolean {
  return hasErrorCode(error, 'insufficient_credits', 'consent_required');
}

/** Returns a handler that opens a prompt for missing credits or consent, and ignores the rest. */
export function usePaidCallErrorHandler(operation: PaidOperation): (error: unknown) => void {
  const { openBuyPrompt, openConsentPrompt } = usePaidCallPrompts();
  return useCallback(
    (error) => {
      if (hasErrorCode(error, 'insufficient_credits') && error.shortfall) {
        openBuyPrompt(operation, error.shortfall);
      }
      if (hasErrorCode(error, 'consent_required')) openConsentPrompt();
    },
    [operation, openBuyPrompt, openConsentPrompt],
  );
}

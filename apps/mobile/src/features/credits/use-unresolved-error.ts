import { hasErrorCode } from '@/api/relay-error';
import { useIsOnline, usePreferences } from '@/runtime';
import { useBalance } from './use-balance';

/** Returns `error`, or null once the connection, consent or credits that it lacked are there. */
export function useUnresolvedError(error: Error | null): Error | null {
  const isOnline = useIsOnline();
  const { hasAiConsent } = usePreferences();
  const credits = useBalance()?.credits ?? 0;

  if (isOnline && hasErrorCode(error, 'offline')) return null;
  if (hasAiConsent && hasErrorCode(error, 'consent_required')) return null;
  const shortfall = hasErrorCode(error, 'insufficient_credits') ? error.shortfall : undefined;
  return shortfall && credits >= shortfall.requiredCredits ? null : error;
}

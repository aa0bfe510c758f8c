import { detectCrisisLanguage, type DayKey } from '@sotto/shared';
import { useMemo } from 'react';

import { useDayEntries } from '@/features/entries';
import { useSession } from './use-session';

/** True when the phone finds crisis language in the day's entries, or the model flagged the day. */
export function useIsDayInCrisis(dayKey: DayKey): boolean {
  const entries = useDayEntries(dayKey).data?.entries;
  const isFlaggedByPhone = useMemo(
    () => entries?.some((entry) => detectCrisisLanguage(entry.text)) ?? false,
    [entries],
  );
  const isFlaggedByModel = useSession(dayKey).data?.isCrisis ?? false;
  return isFlaggedByPhone || isFlaggedByModel;
}

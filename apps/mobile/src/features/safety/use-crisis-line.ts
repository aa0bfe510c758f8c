import { findCrisisLine, type CrisisLine } from '@sotto/shared';

import { usePreferences } from '@/runtime';
import { useServices } from '@/services';

/** Returns the line of the chosen country, or else of the device's region. Null if it has none. */
export function useCrisisLine(): CrisisLine | null {
  const { system } = useServices();
  const { crisisRegionCode } = usePreferences();
  return findCrisisLine(crisisRegionCode ?? system.getLocale().regionCode);
}

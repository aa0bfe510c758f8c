const REQUIRED_ENTRY_DAY_COUNT = 3;
const REQUIRED_SESSION_COUNT = 2;

/** Either of the missing amounts would make the period ready. Both are 0 once it is. */
export interface ReviewReadiness {
  isReady: boolean;
  missingEntryDayCount: number;
  missingSessionCount: number;
}

export function getReviewReadiness({
  entryDayCount,
  sessionCount,
}: {
  entryDayCount: number;
  sessionCount: number;
}): ReviewReadiness {
  // A session outlives its day's entries, but a review cannot draw on it without them.
  const missingSessionCount = REQUIRED_SESSION_COUNT - Math.min(sessionCount, entryDayCount);
  const missingEntryDayCount = REQUIRED_ENTRY_DAY_COUNT - entryDayCount;
  if (missingSessionCount <= 0 || missingEntryDayCount <= 0) {
    return { isReady: true, missingEntryDayCount: 0, missingSessionCount: 0 };
  }
  return { isReady: false, missingEntryDayCount, missingSessionCount };
}

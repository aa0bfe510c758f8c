import { MS_PER_DAY } from '../calendar';
import { MAX_RECORDING_SECONDS } from '../diary';

export const TRIAL_DAYS = 14;

export const CREDIT_COSTS = {
  transcriptionMinute: 1,
  session: 3,
  ask: 1,
  weekReview: 5,
  monthReview: 10,
} as const;

/** Charges per started minute. A recording that slightly exceeds the limit costs the limit. */
export function getTranscriptionCost(durationSeconds: number): number {
  const startedMinutes = Math.ceil(Math.min(durationSeconds, MAX_RECORDING_SECONDS) / 60);
  return Math.max(1, startedMinutes) * CREDIT_COSTS.transcriptionMinute;
}

/** Counts a started day as a day, so the result is 0 only once the trial has ended. */
export function countTrialDaysLeft(trialEndsAt: Date, now: Date): number {
  const remainingDays = (trialEndsAt.getTime() - now.getTime()) / MS_PER_DAY;
  return Math.min(TRIAL_DAYS, Math.max(0, Math.ceil(remainingDays)));
}

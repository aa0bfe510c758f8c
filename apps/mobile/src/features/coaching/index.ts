export { FinishDayButton } from './FinishDayButton';
export { LatestTryCard } from './LatestTryCard';
export { SessionCard } from './SessionCard';
export { SessionScreen } from './SessionScreen';
export { useIsDayInCrisis } from './use-day-crisis';
export { useFinishDay } from './use-finish-day';
export { useSession } from './use-session';

export { BalanceCard } from './BalanceCard';
export { CreditsProvider } from './CreditsProvider';
export { useBuyPrompt, usePaidCallErrorHandler, type PaidOperation } from './paid-call-prompts';
export { TrialNotice } from './TrialNotice';
export { useBalance, useCostLabel } from './use-balance';

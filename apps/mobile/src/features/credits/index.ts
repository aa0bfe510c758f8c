export { BalanceCard } from './BalanceCard';
export { BuyCreditsScreen } from './BuyCreditsScreen';
export { CreditsProvider } from './CreditsProvider';
export { isPromptedError, useBuyPrompt, usePaidCallErrorHandler } from './paid-call-prompts';
export { RecoveryScreen } from './RecoveryScreen';
export { TrialNotice } from './TrialNotice';
export { useBalance, useCostLabel, useHasTrialEnded } from './use-balance';
export { usePaidCall, type PaidCall } from './use-paid-call';
export { cacheWallet } from './wallet';

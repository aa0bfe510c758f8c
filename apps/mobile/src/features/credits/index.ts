export { BalanceCard } from './BalanceCard';
export { BuyCreditsScreen } from './BuyCreditsScreen';
export { CreditsProvider } from './CreditsProvider';
export { useBuyPrompt, usePaidCallErrorHandler } from './paid-call-prompts';
export { RecoveryScreen } from './RecoveryScreen';
export { TrialNotice } from './TrialNotice';
export { useBalance, useCostLabel } from './use-balance';
export { cacheWallet } from './wallet';

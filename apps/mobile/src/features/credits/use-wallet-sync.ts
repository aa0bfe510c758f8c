import { useNetworkRetry, useRuntime } from '@/runtime';
import { refreshWallet, useWalletQuery } from './wallet';

export function useWalletSync(): void {
  const runtime = useRuntime();
  // An invalidation refetches only a query that has an observer.
  useWalletQuery();
  useNetworkRetry(() => void refreshWallet(runtime));
}

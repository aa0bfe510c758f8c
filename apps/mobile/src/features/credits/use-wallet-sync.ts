import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useNetworkRetry, useRuntime } from '@/runtime';
import { getSettlementQuery, retrySettlement } from './settlement-query';
import { refreshWallet, useWalletQuery } from './wallet';

const SETTLEMENT_RETRY_INTERVAL_MS = 30_000;

/** Refreshes the wallet and settles unfinished purchases whenever either may have changed. */
export function useWalletSync(): void {
  const runtime = useRuntime();

  // An invalidation refetches only a query that has an observer.
  useWalletQuery();
  useQuery({
    ...getSettlementQuery(runtime),
    refetchInterval: ({ state }) =>
      state.data?.includes('deferred') ? SETTLEMENT_RETRY_INTERVAL_MS : false,
  });

  useNetworkRetry(() => {
    void refreshWallet(runtime);
    void retrySettlement(runtime);
  });
  useEffect(
    () => runtime.services.billing.subscribe(() => void retrySettlement(runtime)),
    [runtime],
  );
}

import type { DefinedInitialDataOptions } from '@tanstack/react-query';

import type { Runtime } from '@/runtime';
import { settleUnfinishedPurchases, type Settlement } from './purchases';

export const SETTLEMENT_QUERY_KEY = ['purchaseSettlements'];

/** Each fetch submits the store's unfinished purchases, which is safe to repeat. */
export function getSettlementQuery(runtime: Runtime): DefinedInitialDataOptions<Settlement[]> {
  return {
    queryKey: SETTLEMENT_QUERY_KEY,
    queryFn: () => settleUnfinishedPurchases(runtime),
    // With data, an invalidation starts a new fetch instead of joining one that listed too early.
    initialData: [],
  };
}

export function retrySettlement({ queryClient }: Runtime): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: SETTLEMENT_QUERY_KEY });
}

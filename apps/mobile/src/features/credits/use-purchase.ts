import type { PackId } from '@sotto/shared';
import { useMutation, useQuery } from '@tanstack/react-query';

import { useRuntime } from '@/runtime';
import { buyPack, type PurchaseAttempt, type PurchaseOutcome, type Settlement } from './purchases';
import { getSettlementQuery, retrySettlement, SETTLEMENT_QUERY_KEY } from './settlement-query';
import { useBalance } from './use-balance';

export type PurchaseStatus = PurchaseOutcome | 'idle' | 'purchasing';

export interface Purchase {
  status: PurchaseStatus;
  /** True while the unfinished purchases are being submitted again. */
  isSettling: boolean;
  buy: (packId: PackId) => void;
  settleAgain: () => void;
}

function resolveStatus(
  attempt: PurchaseAttempt | undefined,
  settlements: Settlement[],
  credits: number,
): PurchaseStatus {
  const { outcome, previousCredits = Infinity } = attempt ?? {};
  // The credits of a pending, deferred or failed purchase can arrive while the screen is open.
  if (outcome === 'credited' || credits > previousCredits) return 'credited';
  // `settlements` is more recent than `outcome`, and also covers earlier launches.
  if (settlements.includes('deferred')) return 'deferred';
  if (outcome && outcome !== 'deferred') return outcome;
  return settlements.includes('rejected') ? 'rejected' : 'idle';
}

export function usePurchase(): Purchase {
  const runtime = useRuntime();
  const credits = useBalance()?.credits ?? 0;
  const settlementQuery = useQuery(getSettlementQuery(runtime));

  const mutation = useMutation({
    mutationFn: (packId: PackId) => buyPack(runtime, packId),
    onSuccess({ outcome }) {
      if (outcome === 'deferred') runtime.queryClient.setQueryData(SETTLEMENT_QUERY_KEY, [outcome]);
      // A store can report a failure after it has taken the payment.
      if (outcome === 'failed') void retrySettlement(runtime);
    },
  });

  return {
    status: mutation.isPending
      ? 'purchasing'
      : resolveStatus(mutation.data, settlementQuery.data, credits),
    isSettling: settlementQuery.isFetching,
    buy: mutation.mutate,
    settleAgain: () => void retrySettlement(runtime),
  };
}

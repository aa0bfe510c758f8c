import type { Wallet } from '@sotto/shared';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { WALLET_QUERY_KEY } from '@/api/query-client';
import { useRuntime, type Runtime } from '@/runtime';

/** Holds the persisted wallet until the relay answers. The first fetch registers the install. */
export function useWalletQuery(): UseQueryResult<Wallet> {
  const { relay } = useRuntime();
  return useQuery({ queryKey: WALLET_QUERY_KEY, queryFn: () => relay.getWallet() });
}

export function refreshWallet({ queryClient }: Runtime): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: WALLET_QUERY_KEY });
}

export async function cacheWallet({ queryClient }: Runtime, wallet: Wallet): Promise<void> {
  // A fetch that started earlier would overwrite `wallet` with an older balance.
  await queryClient.cancelQueries({ queryKey: WALLET_QUERY_KEY });
  queryClient.setQueryData(WALLET_QUERY_KEY, wallet);
}

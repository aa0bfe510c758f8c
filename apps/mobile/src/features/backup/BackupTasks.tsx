import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';

import { sendWalletDeletions } from '@/api/wallet-deletion';
import { cacheWallet } from '@/features/credits';
import { useAppStateListener, useNetworkRetry, useProfile, useRuntime } from '@/runtime';
import { recoverBackup, syncBackup } from './backup-sync';
import { sendCreditTransfers } from './credit-transfers';
import { FoundBackupSheet } from './FoundBackupSheet';
import { useHasPendingCreditTransfer } from './use-backup-queries';

const RETRY_INTERVAL_MS = 60_000;

/** Runs `send` when the network may be back, and again at intervals while it fails. */
function useRetriedCall(send: () => Promise<void>): () => void {
  const { mutate, isError } = useMutation({ mutationFn: send });
  useNetworkRetry(mutate);
  useEffect(() => {
    if (!isError) return;
    const interval = setInterval(mutate, RETRY_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isError, mutate]);
  return mutate;
}

/** The work that belongs to no screen. What fails stays pending, for its next trigger. */
export function BackupTasks(): ReactElement {
  const runtime = useRuntime();
  const { services, store } = runtime;
  const { onboarded } = useProfile();

  useEffect(() => {
    void Promise.allSettled([services.fileExchange.deleteTemporaryFiles(), recoverBackup(runtime)]);
  }, [runtime, services]);

  useAppStateListener('background', () => void Promise.allSettled([syncBackup(runtime)]));

  useRetriedCall(() => sendWalletDeletions(services, store));

  const transferCredits = useRetriedCall(() =>
    sendCreditTransfers(runtime, (wallet) => cacheWallet(runtime, wallet)),
  );
  const hasPendingTransfer = useHasPendingCreditTransfer();
  useEffect(() => {
    if (hasPendingTransfer) transferCredits();
  }, [hasPendingTransfer, transferCredits]);

  // The key asks again after onboarding, because nothing is backed up until the user has decided.
  return <FoundBackupSheet key={String(onboarded)} />;
}

import { useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { useAppStateListener, useIsOnline, usePreferences, useRuntime } from '@/runtime';
import { recoverRecordings } from './recording-lifecycle';
import { TranscriptionQueueContext } from './transcription-context';
import { TranscriptionQueue } from './transcription-queue';
import { UnpaidRecordings } from './UnpaidRecordings';

/** Recovers recordings at launch, and runs the queue whenever an upload could now succeed. */
export function TranscriptionProvider({ children }: { children: ReactNode }): ReactElement {
  const runtime = useRuntime();
  const [queue] = useState(() => new TranscriptionQueue(runtime));
  const { hasAiConsent } = usePreferences();
  const isOnline = useIsOnline();

  const recovery = useQuery({
    queryKey: ['recordingRecovery'],
    queryFn: () => recoverRecordings(runtime).then(() => null),
  });
  const canUpload = !recovery.isPending && isOnline && hasAiConsent;

  useEffect(() => {
    if (canUpload) void queue.enqueueWaiting();
  }, [canUpload, queue]);

  useAppStateListener('active', () => {
    if (canUpload) void queue.enqueueWaiting();
  });

  return (
    <TranscriptionQueueContext value={queue}>
      {children}
      {!recovery.isPending && <UnpaidRecordings />}
    </TranscriptionQueueContext>
  );
}

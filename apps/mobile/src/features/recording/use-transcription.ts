import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { announceMessage, presentToast } from '@/components';
import {
  isPromptedError,
  useBalance,
  useBuyPrompt,
  usePaidCallErrorHandler,
} from '@/features/credits';
import type { Transcription } from '@/features/entries';
import {
  describeCallError,
  useIsOnline,
  usePreferences,
  useRecordMutation,
  useRecordQuery,
} from '@/runtime';
import { updateEntry } from '@/storage/entries';
import {
  getRecordingEntryReference,
  readRecording,
  readRecordings,
  RECORDING_PREFIX,
  setRequiredCredits,
  type Recording,
} from '@/storage/recordings';
import { rebuildRecording } from './recording-lifecycle';
import { useTranscriptionQueue } from './transcription-context';

export function useRecordings(): UseQueryResult<Recording[]> {
  return useRecordQuery({
    queryKey: ['recordings'],
    keyPrefixes: [RECORDING_PREFIX],
    read: readRecordings,
  });
}

/** Returns a function that transcribes a recording next, and tells the user how that ended. */
export function useRequestTranscription(): (recordingId: string) => void {
  const { t } = useTranslation();
  const queue = useTranscriptionQueue();
  const handlePaidCallError = usePaidCallErrorHandler('transcription');

  return (recordingId) =>
    queue.enqueueNext(recordingId, (error) => {
      if (error === null) announceMessage(t('recording.transcribed'));
      else if (isPromptedError(error)) {
        handlePaidCallError(error);
      } else presentToast(describeCallError(error));
    });
}

export function useTranscription(recordingId: string): Transcription {
  const queue = useTranscriptionQueue();
  const isQueued = useSyncExternalStore(queue.subscribe, () => queue.isQueued(recordingId));
  const recording = useRecordings().data?.find(({ id }) => id === recordingId);
  const isOnline = useIsOnline();
  const { hasAiConsent } = usePreferences();
  const credits = useBalance()?.credits ?? 0;
  const requiredCredits = recording?.requiredCredits ?? null;
  const openBuyPrompt = useBuyPrompt();
  const requestTranscription = useRequestTranscription();

  const retryMutation = useRecordMutation(async (store) => {
    const storedRecording =
      (await readRecording(store, recordingId)) ?? (await rebuildRecording(store, recordingId));
    if (!storedRecording) return;
    await setRequiredCredits(store, recordingId, null);
    await updateEntry(store, getRecordingEntryReference(storedRecording), (entry) =>
      entry.status === 'failed' ? { ...entry, status: 'pending' } : null,
    );
    requestTranscription(recordingId);
  });
  const retry = (): void => retryMutation.mutate();

  if (isQueued) return { state: 'transcribing', retry };
  if (!hasAiConsent) return { state: 'needsConsent', retry: () => router.navigate('/settings/ai') };
  if (requiredCredits === null) return { state: isOnline ? 'retrying' : 'offline', retry };
  if (requiredCredits <= credits) return { state: 'needsApproval', retry };
  return {
    state: 'needsCredits',
    retry: () => openBuyPrompt('transcription', { requiredCredits, credits }),
  };
}

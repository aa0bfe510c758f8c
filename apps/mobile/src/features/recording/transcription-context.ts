import { createContext, use } from 'react';

import type { TranscriptionQueue } from './transcription-queue';

export const TranscriptionQueueContext = createContext<TranscriptionQueue | null>(null);

export function useTranscriptionQueue(): TranscriptionQueue {
  const queue = use(TranscriptionQueueContext);
  if (!queue) throw new Error('useTranscriptionQueue requires a TranscriptionProvider ancestor');
  return queue;
}

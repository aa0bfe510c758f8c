import { MAX_INTRO_SECONDS, MAX_RECORDING_SECONDS } from '@sotto/shared';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { announceMessage, presentToast } from '@/components';
import { useAppStateListener, useRuntime } from '@/runtime';
import { readPreferences } from '@/storage/settings';
import type { Recording } from '@/storage/recordings';
import {
  beginRecording,
  discardRecording,
  keepRecording,
  type RecordedAudio,
} from './recording-lifecycle';
import { RecordingMonitor, type AutomaticStopReason } from './recording-monitor';
import { useRequestTranscription } from './use-transcription';

const MAX_SECONDS = { entry: MAX_RECORDING_SECONDS, intro: MAX_INTRO_SECONDS };
const STOP_MESSAGE_KEYS = {
  limit: 'recording.savedAtLimit',
  interruption: 'recording.savedAtInterruption',
} as const;

export type RecordingView =
  | { kind: 'denied' }
  | { kind: 'recording'; monitor: RecordingMonitor }
  | { kind: 'saveFailed'; retry: () => void };

export interface RecordingControl {
  /** The last view stays set after the sheet has closed, so that it can slide out. */
  view: RecordingView | null;
  isOpen: boolean;
  start: () => void;
  stop: () => void;
  discard: () => void;
  close: () => void;
}

interface ActiveRecording {
  recording: Recording;
  monitor: RecordingMonitor;
}

export function useRecordingControl(purpose: Recording['purpose']): RecordingControl {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { useRecorder, system, screenWake, network } = runtime.services;
  const recorder = useRecorder();
  const requestTranscription = useRequestTranscription();
  const [view, setView] = useState<RecordingView | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  // Refs, because a double tap or a poll can arrive before the next render.
  const isRecorderInUse = useRef(false);
  const hasLeftDuringStart = useRef(false);
  const active = useRef<ActiveRecording | null>(null);

  function openView(nextView: RecordingView): void {
    setView(nextView);
    setIsOpen(true);
  }

  async function startRecording(): Promise<void> {
    if (isRecorderInUse.current) return;
    isRecorderInUse.current = true;
    try {
      if (!(await recorder.requestPermission())) return openView({ kind: 'denied' });
      // Reset only now, because Android's permission dialog sends the app to the background.
      hasLeftDuringStart.current = false;
      // iOS plays no haptics once the microphone is on.
      system.playHaptic('impact');
      const recording = await beginRecording(runtime, purpose, await recorder.start());
      const monitor = new RecordingMonitor(recorder, MAX_SECONDS[purpose], stopAndKeep);
      active.current = { recording, monitor };
      if (hasLeftDuringStart.current) return await stopAndDiscard();
      screenWake.acquire();
      openView({ kind: 'recording', monitor });
    } catch {
      presentToast(t('recording.startFailed'));
      await Promise.allSettled([recorder.stop()]);
    } finally {
      isRecorderInUse.current = active.current !== null;
    }
  }

  /** Returns null if the recording has already been stopped. */
  async function stopRecorder(): Promise<{ recording: Recording; audio: RecordedAudio } | null> {
    if (!active.current) return null;
    const { recording, monitor } = active.current;
    active.current = null;
    monitor.stopPolling();
    screenWake.release();
    // If stopping fails, whatever reached the file is still worth keeping.
    const stoppedUri = await recorder.stop().catch(() => null);
    isRecorderInUse.current = false;

    const { isSilent, progress } = monitor;
    // After an iOS media reset the recorder points at a new, empty file, so the first URI wins.
    const recorderUri = recording.recorderUri ?? stoppedUri;
    return {
      recording,
      audio: { recorderUri, isSilent, durationSeconds: progress.elapsedSeconds },
    };
  }

  async function saveAudio(recording: Recording, audio: RecordedAudio): Promise<boolean> {
    try {
      await keepRecording(runtime, recording, audio);
      const canUpload = network.isOnline() && (await readPreferences(runtime.store)).hasAiConsent;
      if (canUpload && !audio.isSilent) requestTranscription(recording.id);
    } catch {
      openView({ kind: 'saveFailed', retry: () => void saveAudio(recording, audio) });
      return false;
    }
    setIsOpen(false);
    system.playHaptic('success');
    return true;
  }

  async function stopAndKeep(reason?: AutomaticStopReason): Promise<void> {
    if (purpose === 'intro' && active.current?.monitor.isSilent) {
      presentToast(t('recording.intro.silent'));
      return stopAndDiscard();
    }
    const stopped = await stopRecorder();
    if (!stopped || !(await saveAudio(stopped.recording, stopped.audio))) return;
    if (reason) presentToast(t(STOP_MESSAGE_KEYS[reason]));
    else announceMessage(t('recording.saved'));
  }

  async function stopAndDiscard(): Promise<void> {
    setIsOpen(false);
    const stopped = await stopRecorder();
    if (!stopped) return;
    await discardRecording(runtime, stopped.recording, stopped.audio.recorderUri).catch(() =>
      presentToast(t('errors.call.unexpected')),
    );
  }

  function handleLeave(): void {
    hasLeftDuringStart.current = true;
    void stopAndKeep('interruption');
  }

  // A file that was never stopped is unreadable, and the system may end a background app.
  useAppStateListener('background', handleLeave);
  // A link or a reminder can close the screen beneath the sheet.
  const handleUnmount = useEffectEvent(handleLeave);
  useEffect(() => () => handleUnmount(), []);

  return {
    view,
    isOpen,
    start: () => void startRecording(),
    stop: () => void stopAndKeep(),
    discard: () => void stopAndDiscard(),
    close: () => setIsOpen(false),
  };
}

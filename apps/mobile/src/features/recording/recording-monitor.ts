import type { Recorder } from '@/services';

export const METER_BAR_COUNT = 33;

const POLL_INTERVAL_MS = 100;
// A quiet room reads about -55 dBFS and soft speech about -35. In doubt, audio counts as speech.
const SILENCE_THRESHOLD_DB = -50;
const METER_FLOOR_DB = -55;
const METER_CEILING_DB = -10;

export interface RecordingProgress {
  elapsedSeconds: number;
  /** From 0 to 1, oldest first. */
  levels: number[];
}

export type AutomaticStopReason = 'limit' | 'interruption';

function normalizeLevel(levelDb: number | null): number {
  const fraction =
    ((levelDb ?? METER_FLOOR_DB) - METER_FLOOR_DB) / (METER_CEILING_DB - METER_FLOOR_DB);
  return Math.min(1, Math.max(0, fraction));
}

/** Polls a running recorder. Only its subscribers, the timer and the meter, render as it ticks. */
export class RecordingMonitor {
  progress: RecordingProgress = {
    elapsedSeconds: 0,
    levels: new Array<number>(METER_BAR_COUNT).fill(0),
  };

  private peakLevelDb: number | null = null;
  private readonly listeners = new Set<() => void>();
  private readonly interval: ReturnType<typeof setInterval>;

  constructor(
    private readonly recorder: Recorder,
    readonly maxSeconds: number,
    private readonly onAutomaticStop: (reason: AutomaticStopReason) => void,
  ) {
    this.interval = setInterval(() => this.pollRecorder(), POLL_INTERVAL_MS);
  }

  /** False when the device reported no level, because nothing is known then. */
  get isSilent(): boolean {
    return this.peakLevelDb !== null && this.peakLevelDb < SILENCE_THRESHOLD_DB;
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  stopPolling(): void {
    clearInterval(this.interval);
  }

  private pollRecorder(): void {
    const { isRecording, durationMs, levelDb } = this.recorder.getStatus();
    // The duration resets when the system stops the recorder, so the last reading is kept.
    if (!isRecording) return this.onAutomaticStop('interruption');

    if (levelDb !== null) this.peakLevelDb = Math.max(this.peakLevelDb ?? levelDb, levelDb);
    this.progress = {
      elapsedSeconds: Math.min(durationMs / 1000, this.maxSeconds),
      levels: [...this.progress.levels.slice(1), normalizeLevel(levelDb)],
    };
    this.listeners.forEach((listener) => listener());
    if (this.progress.elapsedSeconds >= this.maxSeconds) this.onAutomaticStop('limit');
  }
}

import { hasErrorCode } from '@/api/relay-error';
import type { Runtime } from '@/runtime';
import { readRecording, readRecordings } from '@/storage/recordings';
import { isAudioRejection, isAwaitingText, transcribeRecording } from './transcribe-recording';

const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** Receives the error of a transcription that the user is waiting for, or null once it is text. */
type OutcomeListener = (error: unknown) => void;

/** Uploads recordings one at a time. One that fails is passed over and tried again later. */
export class TranscriptionQueue {
  /** The first is being uploaded. */
  private queuedIds: string[] = [];
  private readonly failureCounts = new Map<string, number>();
  private readonly outcomeListeners = new Map<string, OutcomeListener>();
  private readonly listeners = new Set<() => void>();
  private retryTimeout: ReturnType<typeof setTimeout> | undefined;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;

  constructor(private readonly runtime: Runtime) {}

  /** Returns a function that unsubscribes. */
  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  isQueued(recordingId: string): boolean {
    return this.queuedIds.includes(recordingId);
  }

  /** Queues a recording that the user is waiting for, ahead of the others. */
  enqueueNext(recordingId: string, onOutcome: OutcomeListener): void {
    this.outcomeListeners.set(recordingId, onOutcome);
    this.enqueue(recordingId, 1);
  }

  /** Queues every recording that waits for text, except those that wait for credits. */
  async enqueueWaiting(): Promise<void> {
    const { services, store } = this.runtime;
    if (store.isClosed || !services.network.isOnline()) return;
    const countFailures = (id: string): number => this.failureCounts.get(id) ?? 0;

    try {
      const recordings = await readRecordings(store);
      recordings.sort((left, right) => countFailures(left.id) - countFailures(right.id));
      for (const recording of recordings) {
        if (recording.requiredCredits !== null) continue;
        if (await isAwaitingText(this.runtime, recording)) this.enqueue(recording.id, Infinity);
      }
    } catch {
      this.scheduleRetry();
    }
  }

  private enqueue(recordingId: string, index: number): void {
    if (this.isQueued(recordingId)) return;
    this.queuedIds.splice(index, 0, recordingId);
    this.listeners.forEach((listener) => listener());
    if (this.queuedIds.length === 1) void this.transcribeQueued();
  }

  private async transcribeQueued(): Promise<void> {
    for (let id = this.queuedIds[0]; id !== undefined; id = this.queuedIds[0]) {
      const error = await this.transcribeById(id).then(
        () => null,
        (reason: unknown) => reason,
      );
      this.recordOutcome(id, error);
      this.queuedIds.shift();
      this.listeners.forEach((listener) => listener());
    }
  }

  private async transcribeById(recordingId: string): Promise<void> {
    const recording = await readRecording(this.runtime.store, recordingId);
    if (!recording || !(await isAwaitingText(this.runtime, recording))) return;
    await transcribeRecording(this.runtime, recording);
  }

  private recordOutcome(recordingId: string, error: unknown): void {
    // After Delete all data, a listener would show its toast to the next install.
    if (this.runtime.store.isClosed) return;
    this.outcomeListeners.get(recordingId)?.(error);
    this.outcomeListeners.delete(recordingId);

    // A reconnect, consent or a purchase restarts these; waiting alone would change nothing.
    const isBlocked = hasErrorCode(error, 'offline', 'consent_required', 'insufficient_credits');
    if (error === null || isBlocked || isAudioRejection(error)) {
      this.failureCounts.delete(recordingId);
      if (this.failureCounts.size === 0) this.retryDelayMs = FIRST_RETRY_DELAY_MS;
      return;
    }
    this.failureCounts.set(recordingId, (this.failureCounts.get(recordingId) ?? 0) + 1);
    this.scheduleRetry();
  }

  private scheduleRetry(): void {
    if (this.retryTimeout !== undefined) return;
    this.retryTimeout = setTimeout(() => {
      this.retryTimeout = undefined;
      void this.enqueueWaiting();
    }, this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }
}

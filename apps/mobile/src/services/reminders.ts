import type { Weekday } from '@sotto/shared';

/** Local notifications. No method takes text, so a reminder cannot carry any of the diary. */
export interface Reminders {
  hasPermission(): Promise<boolean>;
  /** Shows the system's dialog if it may still ask. Returns whether permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Replaces every reminder with one at `time` (`HH:mm`, local) on each of `weekdays`. */
  schedule(time: string, weekdays: Weekday[]): Promise<void>;
  cancelAll(): Promise<void>;
  /** Calls `listener` when a reminder is tapped. Returns a function that unsubscribes. */
  subscribeToTaps(listener: () => void): () => void;
}

/** The picker is open while it is mounted, either in place or as a system dialog. */
export interface TimePickerProps {
  label: string;
  /** `HH:mm`. */
  time: string;
  onChange: (time: string) => void;
  /** Called when a picker that is a dialog has closed itself. */
  onClose: () => void;
}

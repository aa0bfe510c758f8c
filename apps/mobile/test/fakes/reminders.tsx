import type { Weekday } from '@sotto/shared';
import { TextInput } from 'react-native';

import type { Reminders, TimePickerProps } from '@/services';

export class FakeReminders implements Reminders {
  isPermitted = false;
  /** The user's answer to the system's dialog. */
  grantsPermission = true;
  /** What the phone would deliver, or null when nothing is scheduled. */
  scheduled: { time: string; weekdays: Weekday[] } | null = null;
  scheduleCount = 0;
  private readonly tapListeners = new Set<() => void>();

  async hasPermission() {
    return this.isPermitted;
  }

  async requestPermission() {
    this.isPermitted ||= this.grantsPermission;
    return this.isPermitted;
  }

  async schedule(time: string, weekdays: Weekday[]) {
    this.scheduled = { time, weekdays };
    this.scheduleCount += 1;
  }

  async cancelAll() {
    this.scheduled = null;
  }

  subscribeToTaps(listener: () => void) {
    this.tapListeners.add(listener);
    return () => void this.tapListeners.delete(listener);
  }

  tapReminder() {
    this.tapListeners.forEach((listener) => listener());
  }
}

export function FakeTimePicker({ label, time, onChange }: TimePickerProps) {
  return <TextInput aria-label={label} value={time} onChangeText={onChange} />;
}

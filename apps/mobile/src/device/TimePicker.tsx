import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { TimePickerProps } from '@/services';
import { system } from './system';

function parseTime(time: string): Date {
  const date = new Date();
  date.setHours(Number(time.slice(0, 2)), Number(time.slice(3)), 0, 0);
  return date;
}

function formatTime(date: Date): string {
  const parts = [date.getHours(), date.getMinutes()];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

// The library's component opens its dialog again whenever a handler changes, so it is not used.
function AndroidTimeDialog({ time, onChange, onClose }: TimePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value: parseTime(time),
      is24Hour: system.getLocale().uses24HourClock,
      onValueChange: (_event, date) => {
        onChange(formatTime(date));
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('time');
  }, []);

  return null;
}

function IosTimeWheels({ label, time, onChange }: TimePickerProps): ReactElement {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="time"
      display="spinner"
      value={parseTime(time)}
      onValueChange={(_event, date) => onChange(formatTime(date))}
      style={styles.wheels}
    />
  );
}

export const TimePicker = Platform.OS === 'android' ? AndroidTimeDialog : IosTimeWheels;

const styles = StyleSheet.create({
  wheels: { alignSelf: 'center', maxWidth: '100%' },
});

import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { TimePicker } from './TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };

function renderNativePicker(time: string) {
  const onChange = jest.fn();
  render(<TimePicker label="Time" time={time} onChange={onChange} onClose={jest.fn()} />);
  const nativeProps =
    Platform.OS === 'android'
      ? jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0]
      : jest.mocked(DateTimePicker).mock.lastCall?.[0];
  return { nativeProps, onChange };
}

test('starts the native picker at the given local time', () => {
  const { nativeProps } = renderNativePicker('21:05');

  expect(nativeProps?.value.toTimeString()).toMatch(/^21:05:00/);
});

test('reports the picked time as HH:mm', () => {
  const { nativeProps, onChange } = renderNativePicker('21:05');

  nativeProps?.onValueChange?.(EVENT, new Date(2027, 0, 11, 7, 3));

  expect(onChange).toHaveBeenCalledWith('07:03');
});

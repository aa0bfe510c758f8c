import type { ReactElement } from 'react';

import type { TimePickerProps } from '@/services';
import { SPACING, TYPOGRAPHY, useActiveColorScheme, useColors } from '@/theme';

export function TimeInput({ label, time, onChange }: TimePickerProps): ReactElement {
  return (
    <input
      type="time"
      aria-label={label}
      defaultValue={time}
      // The value is empty while a part of the time is cleared.
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        alignSelf: 'center',
        padding: SPACING.lg,
        border: 'none',
        background: 'none',
        color: useColors().text,
        colorScheme: useActiveColorScheme(),
        fontFamily: TYPOGRAPHY.timer.fontFamily,
        fontSize: TYPOGRAPHY.display.fontSize,
      }}
    />
  );
}

import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';

import { Icon, Stack, TOUCH_TARGET, type DatePickerProps } from '../ui';

/**
 * A transparent date input covers the icon, because Safari on iOS opens its calendar only on a direct tap.
 * Keyboard and screen reader users type in the field beside it.
 */
export function DatePicker({ label, value, onChange }: DatePickerProps): ReactNode {
  return (
    <Stack align="center" justify="center" style={{ width: TOUCH_TARGET, height: TOUCH_TARGET }}>
      <Icon source={CalendarDays} />
      <input
        type="date"
        aria-hidden
        tabIndex={-1}
        title={label}
        value={value ?? ''}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => onChange(event.target.value)}
        style={{
          position: 'absolute',
          boxSizing: 'border-box',
          width: '100%',
          height: '100%',
          opacity: 0,
          cursor: 'pointer',
        }}
      />
    </Stack>
  );
}

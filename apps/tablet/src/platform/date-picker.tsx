import { commonTexts } from '@pergola/locale';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import {
  Button,
  Dialog,
  IconButton,
  Stack,
  useColors,
  useLanguage,
  useTexts,
  type DatePickerProps,
} from '../ui';

/** A YYYY-MM-DD date is parsed as UTC, so the calendar works in UTC too. */
const CALENDAR_OPTIONS = { mode: 'date', timeZoneName: 'UTC' } as const;

export function DatePicker({ label, value, onChange }: DatePickerProps): ReactNode {
  const t = useTexts(commonTexts);
  const language = useLanguage();
  const colors = useColors();
  const [selectedDate, setSelectedDate] = useState<Date | null>(null);

  function submitDate(date: Date): void {
    setSelectedDate(null);
    onChange(date.toISOString().slice(0, 10));
  }

  function openCalendar(): void {
    const initialDate = value === null ? new Date() : new Date(value);
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...CALENDAR_OPTIONS,
        value: initialDate,
        onValueChange: (_, date) => submitDate(date),
      });
    } else {
      setSelectedDate(initialDate);
    }
  }

  return (
    <>
      <IconButton icon={CalendarDays} label={label} onPress={openCalendar} />
      {selectedDate !== null && (
        <Dialog
          title={label}
          actions={<Button variant="primary" label={t('done')} onPress={() => submitDate(selectedDate)} />}
          onClose={() => setSelectedDate(null)}
        >
          <Stack align="center">
            <DateTimePicker
              {...CALENDAR_OPTIONS}
              display="inline"
              locale={language}
              accentColor={colors.accent}
              value={selectedDate}
              onValueChange={(_, date) => setSelectedDate(date)}
            />
          </Stack>
        </Dialog>
      )}
    </>
  );
}

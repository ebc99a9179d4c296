/** A date picker's value as text: `2026-10-16` for a date, and `17:00` for a time. */
import { DateTime } from 'luxon';

import { replaceCalendarDate } from '../../src/domain/dates';
import type { DatePickerProps } from '../../src/platform/nativeViews';

export function formatPickerText({ mode, value }: DatePickerProps): string {
  return DateTime.fromMillis(value).toFormat(mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}

/** Incomplete text changes nothing. */
export function applyPickerText({ mode, value, onChange }: DatePickerProps, text: string): void {
  const { isValid, hour, minute } = DateTime.fromISO(text);
  if (!isValid) return;
  onChange(
    mode === 'date'
      ? replaceCalendarDate(value, text)
      : DateTime.fromMillis(value).set({ hour, minute }).toMillis(),
  );
}

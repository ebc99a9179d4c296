/** A date picker's value as text: `2026-10-16` for a date, and `17:00` for a time. */
import { DateTime } from 'luxon';

import type { DatePickerProps } from '../../src/platform/nativeViews';

export function formatPickerText({ mode, value }: DatePickerProps): string {
  return DateTime.fromMillis(value).toFormat(mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}

/** Incomplete text changes nothing. */
export function applyPickerText({ mode, value, onChange }: DatePickerProps, text: string): void {
  const { isValid, year, month, day, hour, minute } = DateTime.fromISO(text);
  if (!isValid) return;
  const changedUnits = mode === 'date' ? { year, month, day } : { hour, minute };
  onChange(DateTime.fromMillis(value).set(changedUnits).toMillis());
}

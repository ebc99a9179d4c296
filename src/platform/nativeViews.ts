/** The views that only a phone can draw. */
import type { ComponentType } from 'react';

import type { Timestamp } from '../domain/entities';

export interface DatePickerProps {
  /** The part of `value` that the picker changes. It keeps the other part. */
  mode: 'date' | 'time';
  value: Timestamp;
  /** `value` formatted for `mode`, for a picker that does not format it itself. */
  formattedValue: string;
  accessibilityLabel: string;
  onChange: (value: Timestamp) => void;
}

export interface HtmlViewProps {
  /** A complete document. Scripts do not run and links do not open. */
  html: string;
  accessibilityLabel: string;
}

export interface NativeViews {
  DatePicker: ComponentType<DatePickerProps>;
  HtmlView: ComponentType<HtmlViewProps>;
}

import type { ComponentType } from 'react';

export interface DateTimeFieldProps {
  mode: 'date' | 'time';
  /** Read out by screen readers. */
  label: string;
  /** `YYYY-MM-DD` for a date, `HH:mm` for a time. */
  value: string;
  /** The latest date that can be chosen. */
  max?: string;
  onChange: (value: string) => void;
}

/** A compact field that shows its value and opens the platform's own picker. */
export type DateTimeField = ComponentType<DateTimeFieldProps>;

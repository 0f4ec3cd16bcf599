import type { Formatter } from '@weather/core';

export interface TimeRowProps {
  title: string;
  /** The control's name for screen readers, which says whose time it is. */
  label: string;
  /** `HH:mm` */
  value: string;
  onChange(value: string): void;
}

export const partsOf = (time: string) => [Number(time.slice(0, 2)), Number(time.slice(3))] as const;

export const showTime = (format: Formatter, time: string) => format.clockTime(...partsOf(time));

import { range, sort } from 'd3-array';
import type { PromptWindow } from '../model/promptWindow';
import { DAY_MINUTES, minutesOf } from '../time/localTime';
import { PROMPT_GAP_MINUTES } from './drawSchedule';

/** What the user chose. */
export interface PromptRule {
  windows: PromptWindow[];
  perDay: number;
}

export function hasOpenWindow({ windows }: PromptRule): boolean {
  return windows.some(({ enabled }) => enabled);
}

export function inSlotOrder(windows: PromptWindow[]): PromptWindow[] {
  return sort(windows, ({ id }) => id);
}

const minutesUntil = (from: number, to: number): number => (to - from + DAY_MINUTES) % DAY_MINUTES;

/** A window that ends when it starts has no length: it is one fixed time. */
export function windowLength({ start, end }: Pick<PromptWindow, 'start' | 'end'>): number {
  return minutesUntil(minutesOf(start), minutesOf(end));
}

/**
 * The wall-clock minutes, ascending, at which one day's prompts may come. Both ends of a window
 * count. The day begins after a pause of a whole gap, so a night stays in one piece (its minutes
 * run past 1440) and one day's prompts never crowd out the next day's.
 */
export function openMinutes(windows: PromptWindow[]): number[] {
  const isOpen = new Uint8Array(2 * DAY_MINUTES);
  for (const window of windows.filter(({ enabled }) => enabled)) {
    const start = minutesOf(window.start);
    isOpen.fill(1, start, start + windowLength(window) + 1);
  }
  const open = range(DAY_MINUTES).filter((at) => isOpen[at] || isOpen[at + DAY_MINUTES]);
  const first = open.findIndex(
    (minute, index) => minutesUntil(open.at(index - 1) as number, minute) >= PROMPT_GAP_MINUTES,
  );
  if (first <= 0) return open;
  return open.slice(first).concat(open.slice(0, first).map((minute) => minute + DAY_MINUTES));
}

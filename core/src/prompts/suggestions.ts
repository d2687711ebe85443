import { least, mean } from 'd3-array';
import { randomLcg } from 'd3-random';
import { WINDOW_SLOTS, type PromptWindow } from '../model/promptWindow';
import { DAY_MINUTES } from '../time/localTime';
import { drawSchedule } from './drawSchedule';
import { inSlotOrder, openMinutes, type PromptRule } from './promptDay';

const EXAMPLE_SEED = 0.3;

const WHOLE_DAY = [{ start: '09:00', end: '21:00' }];
const PARTS_OF_THE_DAY = [
  { start: '09:00', end: '12:00' },
  { start: '14:00', end: '17:00' },
  { start: '19:00', end: '22:00' },
];

/** The minutes of a day the rule could give, always the same one. Its length is how many fit. */
export function exampleDay({ windows, perDay }: PromptRule): number[] {
  return drawSchedule(openMinutes(windows), perDay, randomLcg(EXAMPLE_SEED));
}

/** Fills a free slot: with the whole day at first, then with its least covered part. */
export function withAnotherWindow(rule: PromptRule): PromptRule {
  const id = WINDOW_SLOTS.find((slot) => rule.windows.every((window) => window.id !== slot));
  if (!id) return rule;
  const covered = new Set(openMinutes(rule.windows).map((minute) => minute % DAY_MINUTES));
  const spans = rule.windows.length === 0 ? WHOLE_DAY : PARTS_OF_THE_DAY;
  const added = least(
    spans.map((span): PromptWindow => ({ id, ...span, enabled: true })),
    (window) => mean(openMinutes([window]), (minute) => Number(covered.has(minute))),
  ) as PromptWindow;
  return { ...rule, windows: inSlotOrder([...rule.windows, added]) };
}

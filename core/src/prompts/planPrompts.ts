import {
  addDays,
  datesIn,
  DAY_MINUTES,
  localDateAt,
  MINUTE_MS,
  type LocalDate,
} from '../time/localTime';
import { drawSchedule, PROMPT_GAP_MINUTES, type Random } from './drawSchedule';
import { openMinutes, type PromptRule } from './promptDay';
import { realMinutes, zonedDay } from './zonedDay';

/** Android keeps 50 pending notifications and iOS 64. */
const MAX_PENDING_PROMPTS = 48;

export interface PlannedDay {
  /** Everything the draw depended on. While it stays the same, so do the times. */
  basis: string;
  /** Ascending instants, those already past included. */
  times: number[];
}

export type PromptPlan = PlannedDay[];

interface Circumstances {
  now: number;
  utcOffsetAt: (instant: number) => number;
  random: Random;
}

export const plannedTimes = (plan: PromptPlan): number[] => plan.flatMap((day) => day.times);

/**
 * Extends the previous plan by whole days, as far as the phone can hold. Days are drawn again only
 * if the rule or the time zone changed, and then the prompts that already came still count.
 */
export function planPrompts(
  rule: PromptRule,
  previous: PromptPlan,
  { now, utcOffsetAt, random }: Circumstances,
): PromptPlan {
  const wallMinutes = openMinutes(rule.windows);
  const pastMidnight = Math.max(0, (wallMinutes.at(-1) ?? 0) + 1 - DAY_MINUTES);
  const dateOf = (time: number): LocalDate => localDateAt(time, utcOffsetAt(time) - pastMidnight);
  const delivered = plannedTimes(previous).filter((time) => time <= now);
  const deliveredDates = delivered.map(dateOf);
  const reusable = new Map(previous.map((day) => [day.basis, day.times]));

  const plan: PromptPlan = [];
  let pending = 0;
  for (const date of datesToPlan(dateOf(now))) {
    const zone = zonedDay(date, utcOffsetAt);
    const basis = [date, zone.offsetBefore, zone.offsetAfter, describe(rule)].join(' ');
    let times = reusable.get(basis);
    if (!times) {
      // The days after were spaced from the times that are being replaced.
      reusable.clear();
      const past = delivered.filter((_, index) => deliveredDates[index] === date);
      const earliest = earliestMinute(now, past.at(-1) ?? plan.at(-1)?.times.at(-1));
      const free = realMinutes(wallMinutes, zone).filter((minute) => minute >= earliest);
      const drawn = drawSchedule(free, rule.perDay - past.length, random);
      times = [...past, ...drawn.map((minute) => minute * MINUTE_MS)];
    }
    pending += times.filter((time) => time > now).length;
    if (pending > MAX_PENDING_PROMPTS) break;
    plan.push({ basis, times });
  }
  return plan;
}

/** Yesterday is kept because today's first prompt is spaced from its last. */
function datesToPlan(today: LocalDate): LocalDate[] {
  return datesIn({ start: addDays(today, -1), end: addDays(today, MAX_PENDING_PROMPTS) });
}

function earliestMinute(now: number, lastPrompt = -Infinity): number {
  return Math.max(Math.floor(now / MINUTE_MS) + 1, lastPrompt / MINUTE_MS + PROMPT_GAP_MINUTES);
}

function describe({ windows, perDay }: PromptRule): string {
  const spans = windows.filter(({ enabled }) => enabled).map(({ start, end }) => `${start}-${end}`);
  return [perDay, ...spans.sort()].join(' ');
}

import { greatest, group, least, mean } from 'd3-array';
import type { Tendency } from '../actions/whatHelps';
import type { Trigger } from '../analysis/trigger';
import { changeOf } from '../charts/change';
import type { HealthDay } from '../model/health';
import { isBuiltInSituation, type SituationKey } from '../model/situation';
import { periodStatistics, type CountedEntry } from '../statistics/periodStatistics';
import {
  addDays,
  countDays,
  DAY_MINUTES,
  dayPartAt,
  minuteOfDayAt,
  weekdayOf,
  type LocalDate,
} from '../time/localTime';
import { isInRange } from '../time/periods';
import { toDirection, toFigure, toSituation, toSubject } from './facts';
import { healthLinks } from './healthLinks';
import type { Finding, Observation } from './observation';

/** The days that the triggers were found in, ending today. */
export interface RecentLife {
  today: LocalDate;
  entries: (CountedEntry & { id: string })[];
  healthDays: HealthDay[];
  triggers: Trigger[];
  tendencies: Tendency[];
}
export type Observer = (life: RecentLife) => Finding[];

/** A comparison is worth a mention from this many entries a side and this gap between them. */
const MIN_ENTRIES = 4;
const MIN_GAP = 0.2;

const HARD_DAY_PLEASURE = -0.5;

/** A turn for the worse is news even just after one for the better. */
function found(observation: Observation): Finding[] {
  const direction = 'direction' in observation ? `:${observation.direction}` : '';
  return [{ topic: observation.kind + direction, observation }];
}

const ownId = (key?: SituationKey) => (key && !isBuiltInSituation(key) ? key : undefined);

function daysAgo({ today, entries }: RecentLife, from: number, to = 0) {
  const range = { start: addDays(today, -from), end: addDays(today, -to) };
  return entries.filter(({ localDate }) => isInRange(localDate, range));
}

/** To the person who was up then, 01:00 on a Friday is Thursday night. */
function timeOf({ localDate, createdAt, utcOffset }: CountedEntry) {
  const dayPart = dayPartAt(createdAt, utcOffset);
  const isSmallHours = dayPart === 'night' && minuteOfDayAt(createdAt, utcOffset) < DAY_MINUTES / 2;
  return { weekday: weekdayOf(addDays(localDate, isSmallHours ? -1 : 0)), dayPart };
}

export const patterns =
  (grade: 'strong' | 'early'): Observer =>
  ({ triggers, entries }) =>
    triggers
      .filter((trigger) => trigger.grade === grade)
      .flatMap((trigger) => {
        const ids = new Set(trigger.entryIds);
        const { length: times } = entries.filter(
          ({ id, pleasure }) =>
            ids.has(id) && (pleasure - trigger.meanWithout) * trigger.effect > 0,
        );
        // An effect that shows only after adjustment would be contradicted by its own count.
        if (times <= trigger.n / 2) return [];
        const [subject, direction] = [toSubject(trigger), toDirection(trigger.effect)];
        return {
          topic: trigger.id,
          observation: { kind: 'pattern', subject, direction, grade, times, checkIns: trigger.n },
          ownSituationId: trigger.kind === 'situation' ? ownId(trigger.key) : undefined,
        };
      });

export const helpfulActions: Observer = ({ tendencies }) =>
  tendencies
    .filter(({ direction }) => direction === 'higher')
    .map(({ action, afterDoing }) => ({
      topic: action,
      observation: { kind: 'helpfulAction', action, times: afterDoing.count },
    }));

export const health: Observer = (life) =>
  healthLinks(periodStatistics(daysAgo(life, 29), life.healthDays)).map((link) => ({
    topic: link.measure,
    observation: { kind: 'healthLink', ...link },
  }));

/** By the test that Reports uses, so that the two never disagree. */
export const weekShift: Observer = (life) => {
  const before = periodStatistics(daysAgo(life, 13, 7));
  const changeUntil = (last: number) =>
    changeOf('pleasure', periodStatistics(daysAgo(life, 6, last)), before);
  const change = changeUntil(0);
  if (change?.verdict !== 'higher' && change?.verdict !== 'lower') return [];
  // A verdict that hangs on today's first check-ins may be gone from Reports by the evening.
  if (changeUntil(1)?.verdict !== change.verdict) return [];
  return found({
    kind: 'weekShift',
    direction: change.verdict,
    pleasure: toFigure(change.earlierMean + change.difference),
    earlierPleasure: toFigure(change.earlierMean),
  });
};

export const yesterday: Observer = (life) => {
  const day = periodStatistics(daysAgo(life, 1, 1)).pleasure;
  const usual = periodStatistics(daysAgo(life, 29, 2)).pleasure;
  if (!day || !usual || day.count < 2 || usual.count < MIN_ENTRIES) return [];
  if (Math.abs(day.mean - usual.mean) < MIN_GAP) return [];
  return found({
    kind: 'yesterday',
    direction: toDirection(day.mean - usual.mean),
    pleasure: toFigure(day.mean),
    earlierPleasure: toFigure(usual.mean),
  });
};

export const hardYesterday: Observer = (life) =>
  yesterday(life).filter(
    ({ observation: seen }) =>
      seen.kind === 'yesterday' && seen.direction === 'lower' && seen.pleasure <= HARD_DAY_PLEASURE,
  );

export const energyRhythm: Observer = (life) => {
  const rated = daysAgo(life, 29).filter(({ arousal }) => arousal !== null);
  const parts = [...group(rated, (entry) => dayPartAt(entry.createdAt, entry.utcOffset))]
    .filter(([, entries]) => entries.length >= 2 * MIN_ENTRIES)
    .map(([part, entries]) => ({ part, level: mean(entries, ({ arousal }) => arousal) ?? 0 }));
  const top = greatest(parts, ({ level }) => level);
  const bottom = least(parts, ({ level }) => level);
  if (!top || !bottom || top.level - bottom.level < 1.5 * MIN_GAP) return [];
  return found({ kind: 'energyRhythm', liveliest: top.part, stillest: bottom.part });
};

export const commonFeeling: Observer = (life) => {
  const week = daysAgo(life, 6);
  const { topLabel, count: checkIns } = periodStatistics(week);
  if (!topLabel || topLabel.count < 3) return [];
  const runnerUp = periodStatistics(week.filter(({ label }) => label !== topLabel.label)).topLabel;
  if (runnerUp?.count === topLabel.count) return [];
  return found({ kind: 'commonFeeling', feeling: topLabel.label, times: topLabel.count, checkIns });
};

export const brightestMoment: Observer = (life) => {
  const week = daysAgo(life, 6);
  const best = greatest(week, ({ pleasure }) => pleasure);
  if (!best || best.pleasure < MIN_GAP || week.length < MIN_ENTRIES) return [];
  const key = best.situations.find((situation) => situation !== 'other');
  const situation = key ? toSituation(key) : null;
  const observation = { kind: 'brightestMoment', ...timeOf(best), situation } as const;
  return [{ topic: best.id, observation, ownSituationId: ownId(key) }];
};

export const recentMoment: Observer = (life) => {
  const latest = greatest(daysAgo(life, 6), ({ createdAt }) => createdAt);
  if (!latest) return [];
  const mood = { feeling: latest.label, pleasure: toFigure(latest.pleasure) };
  return [{ topic: latest.id, observation: { kind: 'recentMoment', ...timeOf(latest), ...mood } }];
};

export const progress: Observer = (life) => {
  const month = daysAgo(life, 29);
  const days = countDays(month);
  return days < 2 ? [] : found({ kind: 'progress', checkIns: month.length, days });
};

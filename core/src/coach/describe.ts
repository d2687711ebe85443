import type { ActionKey } from '../actions/catalogue';
import { tendencies, type ActionRecord } from '../actions/whatHelps';
import type { Trigger } from '../analysis/trigger';
import type { CandidateFacts, MomentFacts, PeriodFacts, TriggerFacts } from '../api/ai';
import type { Report } from '../charts/report';
import type { CountedEntry, SituationMood } from '../statistics/periodStatistics';
import { DAY_PARTS, dayPartAt } from '../time/localTime';
import { toDirection, toFigure, toSituation, toSubject } from './facts';
import { healthLinks } from './healthLinks';

const figureOrNull = (value?: number | null) =>
  typeof value === 'number' ? toFigure(value) : null;

export function describeTrigger(trigger: Trigger): TriggerFacts {
  const overlap = trigger.grade === 'overlaps' ? trigger.overlaps[0] : undefined;
  return {
    subject: toSubject(trigger),
    direction: toDirection(trigger.effect),
    grade: trigger.grade,
    effect: toFigure(trigger.effect),
    checkIns: trigger.n,
    days: trigger.days,
    overlap: overlap ? { subject: toSubject(overlap.factor), relation: overlap.relation } : null,
  };
}

/** What a trigger's sentence asserts. The sentence stays true for as long as this is the same. */
export function claimOf({ subject, direction, grade, overlap }: TriggerFacts): string {
  return JSON.stringify([subject, direction, grade, overlap]);
}

export function describeMoment(entry: CountedEntry): MomentFacts {
  return {
    pleasure: toFigure(entry.pleasure),
    arousal: figureOrNull(entry.arousal),
    dominance: figureOrNull(entry.dominance),
    feeling: entry.label,
    situations: [...new Set(entry.situations.map(toSituation))],
    dayPart: dayPartAt(entry.createdAt, entry.utcOffset),
  };
}

export function describeCandidate(action: ActionKey, records: ActionRecord[]): CandidateFacts {
  const own = records.filter((record) => record.action === action);
  const statuses = own.flatMap((record) => record.statuses);
  return {
    action,
    timesDone: statuses.filter((status) => status === 'done').length,
    timesDismissed: statuses.filter((status) => status === 'dismissed').length,
    tendency: tendencies(own)[0]?.direction ?? null,
  };
}

function describeSituation({ key, mean, count }: SituationMood) {
  return { situation: toSituation(key), pleasure: toFigure(mean), checkIns: count };
}

/** Null for a period without entries. */
export function describePeriod({ kind, statistics, changes, health }: Report): PeriodFacts | null {
  const { pleasure, topLabel, bestSituation: best, worstSituation: worst } = statistics;
  if (!pleasure) return null;
  const isContrast = best && worst && best !== worst;
  const shown = Object.fromEntries(health.map((figure) => [figure.measure, figure]));
  const verdict = changes.pleasure?.verdict;
  return {
    length: kind,
    checkIns: statistics.count,
    days: statistics.days.length,
    pleasure: toFigure(pleasure.mean),
    spread: figureOrNull(pleasure.sd),
    earlierPleasure: figureOrNull(changes.pleasure?.earlierMean),
    change: verdict === 'higher' || verdict === 'lower' ? verdict : null,
    arousal: figureOrNull(statistics.arousal?.mean),
    dominance: figureOrNull(statistics.dominance?.mean),
    commonFeeling: topLabel && { feeling: topLabel.label, times: topLabel.count },
    brightest: isContrast ? describeSituation(best) : null,
    heaviest: isContrast ? describeSituation(worst) : null,
    dayParts: DAY_PARTS.flatMap((dayPart) => {
      const part = statistics.dayParts[dayPart];
      return part ? { dayPart, pleasure: toFigure(part.mean), checkIns: part.count } : [];
    }),
    healthLinks: healthLinks({ ...statistics, ...shown }),
  };
}

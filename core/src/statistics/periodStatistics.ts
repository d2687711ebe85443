import { ascending, least } from 'd3-array';
import type { Entry } from '../model/entry';
import type { HealthDay } from '../model/health';
import type { SituationKey } from '../model/situation';
import type { Feeling, Mood } from '../mood/feelings';
import { dayPartAt, type DayPart, type LocalMoment } from '../time/localTime';
import { healthCorrelation, type Correlation } from './correlation';
import { dailyMeans, type DailyMood } from './dailyMeans';
import { Tally, type Summary } from './Tally';

export type CountedEntry = Mood & LocalMoment & Pick<Entry, 'label' | 'situations' | 'localDate'>;

export interface SituationMood {
  key: SituationKey;
  count: number;
  /** Mean Pleasure. */
  mean: number;
}

export interface LabelCount {
  label: Feeling;
  count: number;
}

/** Whatever has no values behind it is null, never 0. */
export interface PeriodStatistics {
  count: number;
  pleasure: Summary | null;
  arousal: Summary | null;
  dominance: Summary | null;
  topLabel: LabelCount | null;
  /** Brightest first. */
  situations: SituationMood[];
  bestSituation: SituationMood | null;
  /** The same object as the best when only one situation was logged, or all are level. */
  worstSituation: SituationMood | null;
  days: DailyMood[];
  /** Pleasure by part of the day. */
  dayParts: Record<DayPart, Summary | null>;
  steps: Correlation;
  sleep: Correlation;
}

// Ties go to the better attested, then by name, so that the order of entries never matters.
const byEvidence = (a: SituationMood, b: SituationMood) =>
  b.count - a.count || ascending(a.key, b.key);

function mostFrequent(labels: Map<Feeling, number>): LabelCount | null {
  const counts = Array.from(labels, ([label, count]) => ({ label, count }));
  return least(counts, (a, b) => b.count - a.count || ascending(a.label, b.label)) ?? null;
}

/** Every figure of a report, for the entries of one period in any order. */
export function periodStatistics(
  entries: readonly CountedEntry[],
  healthDays: readonly HealthDay[] = [],
): PeriodStatistics {
  const axes = { pleasure: new Tally(), arousal: new Tally(), dominance: new Tally() };
  const dayParts = {
    morning: new Tally(),
    afternoon: new Tally(),
    evening: new Tally(),
    night: new Tally(),
  };
  const bySituation = new Map<SituationKey, Tally>();
  const labels = new Map<Feeling, number>();

  for (const entry of entries) {
    const { pleasure, arousal, dominance, label } = entry;
    axes.pleasure.add(pleasure);
    if (arousal !== null) axes.arousal.add(arousal);
    if (dominance !== null) axes.dominance.add(dominance);
    if (label !== null) labels.set(label, (labels.get(label) ?? 0) + 1);
    dayParts[dayPartAt(entry.createdAt, entry.utcOffset)].add(pleasure);
    for (const key of entry.situations) {
      let tally = bySituation.get(key);
      if (!tally) bySituation.set(key, (tally = new Tally()));
      tally.add(pleasure);
    }
  }

  const days = dailyMeans(entries);
  const situations = Array.from(bySituation, ([key, { count, mean }]) => ({ key, count, mean }));
  situations.sort((a, b) => b.mean - a.mean || byEvidence(a, b));
  return {
    count: entries.length,
    pleasure: axes.pleasure.summarise(),
    arousal: axes.arousal.summarise(),
    dominance: axes.dominance.summarise(),
    topLabel: mostFrequent(labels),
    situations,
    bestSituation: situations[0] ?? null,
    worstSituation: least(situations, (a, b) => a.mean - b.mean || byEvidence(a, b)) ?? null,
    days,
    dayParts: {
      morning: dayParts.morning.summarise(),
      afternoon: dayParts.afternoon.summarise(),
      evening: dayParts.evening.summarise(),
      night: dayParts.night.summarise(),
    },
    steps: healthCorrelation(days, healthDays, 'steps'),
    sleep: healthCorrelation(days, healthDays, 'sleepHours'),
  };
}

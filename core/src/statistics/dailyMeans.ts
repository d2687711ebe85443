import { ascending } from 'd3-array';
import type { Mood } from '../mood/feelings';
import type { LocalDate } from '../time/localTime';

/** A day's mean on each axis. An axis that none of its entries has is null. */
export interface DailyMood extends Mood {
  date: LocalDate;
  count: number;
}

const emptyTotals = () => ({
  count: 0,
  pleasure: 0,
  arousal: 0,
  arousalCount: 0,
  dominance: 0,
  dominanceCount: 0,
});

/** One row for each local date that has entries, oldest first. */
export function dailyMeans(entries: readonly (Mood & { localDate: LocalDate })[]): DailyMood[] {
  const days = new Map<LocalDate, ReturnType<typeof emptyTotals>>();
  for (const { localDate, pleasure, arousal, dominance } of entries) {
    let totals = days.get(localDate);
    if (!totals) days.set(localDate, (totals = emptyTotals()));
    totals.count++;
    totals.pleasure += pleasure;
    if (arousal !== null) {
      totals.arousal += arousal;
      totals.arousalCount++;
    }
    if (dominance !== null) {
      totals.dominance += dominance;
      totals.dominanceCount++;
    }
  }
  return Array.from(days, ([date, totals]) => ({
    date,
    count: totals.count,
    pleasure: totals.pleasure / totals.count,
    arousal: totals.arousalCount > 0 ? totals.arousal / totals.arousalCount : null,
    dominance: totals.dominanceCount > 0 ? totals.dominance / totals.dominanceCount : null,
  })).sort((a, b) => ascending(a.date, b.date));
}

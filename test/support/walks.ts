import { randomUUID } from 'node:crypto';
import { addDays, HOUR_MS } from '@pado/core/time/localTime';
import { range } from 'd3-array';
import { anEntry } from './entries';

/** Rows for days on which a walk was offered. It was taken on every other one, and helped. */
export function daysOfWalks(days: number, lastDate = '2027-01-06') {
  const rows = { entry: [], recommendation: [] };
  for (const day of range(days)) {
    const isDone = day % 2 === 0;
    const low = anEntry({ at: `${addDays(lastDate, -day)}T12:00:00+09:00`, pleasure: -0.4 });
    const pleasure = (isDone ? 0.5 : -0.1) + (day % 3) / 10;
    rows.entry.push(low, anEntry({ createdAt: low.createdAt + 2 * HOUR_MS, pleasure }));
    rows.recommendation.push({
      id: randomUUID(),
      entryId: low.id,
      actionKey: 'walk',
      minutes: 10,
      rank: 0,
      reason: null,
      reasonLocale: null,
      status: isDone ? 'done' : 'shown',
      premiumOnly: false,
    });
  }
  return rows;
}

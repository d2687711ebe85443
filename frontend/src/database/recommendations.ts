import { ACTION_KEYS, type ActionKey } from '@pado/core/actions/catalogue';
import { trackRecords, type ActionRecord } from '@pado/core/actions/whatHelps';
import type { Recommendation } from '@pado/core/model/recommendation';
import type { DateRange } from '@pado/core/time/localTime';
import { and, eq, inArray } from 'drizzle-orm';
import type { Sql } from './Database';
import { isShown, isWithin } from './entries';
import { entries, recommendations } from './tables/content';

/** A recommendation of an action that this version of the app knows. */
export type Suggestion = Recommendation & { actionKey: ActionKey };

const { entryId, actionKey, status, rank } = recommendations;

export async function readSuggestions(sql: Sql, forEntry: string): Promise<Suggestion[]> {
  const rows = await sql
    .select()
    .from(recommendations)
    .where(and(eq(entryId, forEntry), inArray(actionKey, ACTION_KEYS)))
    .orderBy(rank);
  return rows as Suggestion[];
}

export async function readTrackRecords(sql: Sql, range: DateRange): Promise<ActionRecord[]> {
  const isCounted = and(isShown, isWithin(range));
  const { id, createdAt, pleasure } = entries;
  const checkIns = await sql.select({ id, createdAt, pleasure }).from(entries).where(isCounted);
  const offers = await sql
    .select({ entryId, actionKey, status })
    .from(entries)
    .crossJoin(recommendations)
    .where(and(isCounted, eq(entryId, id)));
  return trackRecords(checkIns, offers);
}

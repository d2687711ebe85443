import type { Cursor } from '@pado/core/sync/cursor';
import { type Placeholder, type SQL, sql } from 'drizzle-orm';

type Given<Value> = Value | Placeholder | null;

/** The user's newest push; no row if there has been none. */
export function newestPush(userId: Given<string>): SQL {
  return sql`
    select position, token, account_bytes from sync_pushes where user_id = ${userId}
    order by position desc limit 1`;
}

/** False for a cursor from pushes that were lost when the database was restored from a backup. */
export function isInHistory(
  userId: Given<string>,
  { position, token }: { [Part in keyof Cursor]: Given<Cursor[Part]> },
): SQL {
  return sql`exists (
    select from sync_pushes
    where user_id = ${userId} and position >= ${position} and token = ${token})`;
}

import type { PulledPage } from '@pado/core/api/sync';
import { formatCursor, parseCursor } from '@pado/core/sync/cursor';
import { PAGE_BYTES, PAGE_ROWS } from '@pado/core/sync/limits';
import { sql } from 'drizzle-orm';
import { prepared } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { JsonText } from '../../http/JsonText';
import { spendLimit } from '../limits/limits.service';
import { BATCH_BYTES } from './allowance';
import { isInHistory, newestPush } from './history';
import { openBody } from './storedRow';

const userId = sql.placeholder('userId');
const position = sql.placeholder('position');
const token = sql.placeholder('token');

// The limit is hidden from the planner. Shown one above the average user's row count, it sorts
// all of a long history for every page, instead of walking the index.
const nextRows = sql`
  select position, sealed_body, sum(octet_length(sealed_body)) over earlier as bytes_before
  from sync_rows
  where user_id = ${userId} and position > start.position
  window earlier as (order by position rows between unbounded preceding and 1 preceding)
  order by position limit (select ${PAGE_ROWS}::int)`;

// One statement, so the page and the push that vouches for it come from one snapshot. One result
// row, because mapping a row costs the driver as much as decrypting it.
const findPage = prepared((db) =>
  db
    .select({
      start: sql`start.position`.mapWith(Number),
      end: sql`coalesce(page.position, start.position)`.mapWith(Number),
      head: sql`newest.position`.mapWith(Number),
      token: sql<string>`newest.token`,
      bodies: sql<string | null>`page.bodies`,
    })
    .from(
      sql`
      (${newestPush(userId)}) newest,
      (
        select coalesce(max(${position}::bigint), 0) as position
        where ${isInHistory(userId, { position, token })}
      ) start,
      lateral (
        select
          max(position) as position,
          string_agg(encode(sealed_body, 'hex'), ',' order by position) as bodies
        from (${nextRows}) next where coalesce(bytes_before, 0) < ${PAGE_BYTES}
      ) page`,
    )
    .prepare('find_sync_page'),
);

export async function pull(
  dependencies: Dependencies,
  userId: string,
  since: string | undefined,
): Promise<PulledPage | JsonText> {
  const { db, keys } = dependencies;
  const cursor = since ? parseCursor(since) : { position: 0, token: null };
  const [page] = await findPage(db).execute({ userId, ...cursor });
  const restarted = (page?.start ?? 0) !== cursor.position;
  if (!page) return { rows: [], cursor: null, remaining: 0, restarted };

  const hexDigits = page.bodies?.length ?? 0;
  if (hexDigits > 2 * BATCH_BYTES) await spendLimit(dependencies, 'syncBatchesPerUser', userId);

  const bodies = page.bodies?.split(',') ?? [];
  const rows = bodies.map((body) => openBody(keys, userId, Buffer.from(body, 'hex')));
  const rest: Omit<PulledPage, 'rows'> = {
    cursor: formatCursor({ position: page.end, token: page.token }),
    remaining: page.head - page.end,
    restarted,
  };
  return new JsonText(`{"rows":[${rows.join()}],${JSON.stringify(rest).slice(1)}`);
}

import type { PulledPage } from '@pado/core/api/sync';
import { formatCursor, parseCursor } from '@pado/core/sync/cursor';
import { PAGE_BYTES, PAGE_ROWS } from '@pado/core/sync/limits';
import { sql } from 'drizzle-orm';
import { prepared } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { isInHistory, newestPush } from './history';
import { openStoredRow } from './storedRow';

const userId = sql.placeholder('userId');
const position = sql.placeholder('position');
const token = sql.placeholder('token');

// One statement, so the page and the push that vouches for it come from one snapshot.
const findPage = prepared((db) =>
  db
    .select({
      kind: sql<string>`page.kind`,
      id: sql<string>`page.id`,
      updatedAt: sql`page.updated_at`.mapWith(Number),
      installId: sql<string>`page.install_id`,
      deleted: sql<boolean>`page.deleted`,
      sealedBody: sql<Buffer | null>`page.sealed_body`,
      position: sql`coalesce(page.position, 0)`.mapWith(Number),
      start: sql`start.position`.mapWith(Number),
      head: sql`coalesce(newest.position, 0)`.mapWith(Number),
      token: sql<string | null>`newest.token`,
    })
    .from(
      sql`
      (select case when ${isInHistory(userId, { position, token })}
        then ${position}::bigint else 0 end as position offset 0) start
      left join (${newestPush(userId)}) newest on true
      left join lateral (
        select *, sum(octet_length(sealed_body)) over earlier as bytes_before from sync_rows
        where user_id = ${userId} and position > start.position
        window earlier as (order by position rows between unbounded preceding and 1 preceding)
        order by position limit ${sql.raw(String(PAGE_ROWS))}
      ) page on coalesce(bytes_before, 0) < ${PAGE_BYTES}`,
    )
    .orderBy(sql`page.position`)
    .prepare('find_sync_page'),
);

export async function pull(
  { db, keys }: Dependencies,
  userId: string,
  since: string | undefined,
): Promise<PulledPage> {
  const cursor = since ? parseCursor(since) : { position: 0, token: null };
  const found = await findPage(db).execute({ userId, ...cursor });
  const { start = 0, head = 0, token, position } = found.at(-1) ?? {};
  const end = position || start;
  return {
    rows: position ? found.map((row) => openStoredRow(keys, userId, row)) : [],
    cursor: token ? formatCursor({ position: end, token }) : null,
    remaining: head - end,
    restarted: since !== undefined && start === 0,
  };
}

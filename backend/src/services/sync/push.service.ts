import type { ResponseOf } from '@pado/core/api/contract';
import type { pushRows } from '@pado/core/api/sync';
import { checkRow } from '@pado/core/sync/checkRow';
import { parseCursor } from '@pado/core/sync/cursor';
import { judgePush, type PushContext, type StoredVersion } from '@pado/core/sync/judgePush';
import { PURGE_AFTER_MS } from '@pado/core/sync/limits';
import { rowKey, type SyncRow } from '@pado/core/sync/syncRow';
import { type Param, sql } from 'drizzle-orm';
import { type Queryable, transaction } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import type { InputOf } from '../../http/route';
import { spendLimit } from '../limits/limits.service';
import { ACCOUNT_BYTES, BATCH_BYTES, BATCH_ROWS, refuseGrowth } from './allowance';
import { isInHistory, newestPush } from './history';
import { sealBody } from './storedRow';

type HeldRow = StoredVersion & Pick<SyncRow, 'kind' | 'id'> & { bytes: number };

interface Held extends Omit<PushContext, 'now'> {
  stored: ReadonlyMap<string, HeldRow>;
  accountBytes: number;
}

interface SealedWrite {
  row: SyncRow;
  position: number;
  body: Buffer;
}

export function push(
  dependencies: Dependencies,
  userId: string,
  { since, rows }: InputOf<typeof pushRows>,
): Promise<ResponseOf<typeof pushRows>> {
  const offers = rows.map(checkRow);
  const validRows = offers.flatMap((offer) => ('row' in offer ? offer.row : []));
  const seal = (row: SyncRow): Buffer => sealBody(dependencies.keys, userId, row);

  return transaction(dependencies.db, async (tx) => {
    await lockUser(tx, userId);
    const held = await readHeld(tx, userId, since, validRows);
    const isFull = held.accountBytes >= ACCOUNT_BYTES;
    const allowed = isFull ? refuseGrowth(offers, held.stored, (row) => seal(row).length) : offers;
    const { answers, writes } = judgePush(allowed, { ...held, now: dependencies.now() });

    const sealed = writes.map((write) => ({ ...write, body: seal(write.row) }));
    const added = total(sealed, ({ body }) => body.length);
    const replaced = total(sealed, ({ row }) => held.stored.get(rowKey(row))?.bytes ?? 0);
    if (added > BATCH_BYTES || (held.head % BATCH_ROWS) + rows.length >= BATCH_ROWS) {
      await spendLimit({ ...dependencies, db: tx }, 'syncBatchesPerUser', userId);
    }
    if (sealed.length > 0) {
      await store(tx, dependencies, userId, sealed, held.accountBytes + added - replaced);
    }
    return { answers };
  });
}

function total<Item>(items: Item[], valueOf: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + valueOf(item), 0);
}

/** One user's pushes commit in the order of their positions, so a pull never steps over a row. */
async function lockUser(tx: Queryable, userId: string): Promise<void> {
  const { rowCount } = await tx.execute(
    sql`select from users where id = ${userId} for no key update`,
  );
  if (rowCount === 0) throw new ApiError('account_deleted', 'This account was deleted.');
}

/** One array parameter, however many rows there are. */
function column<Item>(items: Item[], valueOf: (item: Item) => unknown): Param {
  return sql.param(items.map(valueOf));
}

async function readHeld(
  tx: Queryable,
  userId: string,
  since: string | undefined,
  rows: SyncRow[],
): Promise<Held> {
  const cursor = since ? parseCursor(since) : null;
  const result = await tx.execute<{
    newest: { position: number; account_bytes: number } | null;
    known: boolean;
    versions: HeldRow[] | null;
  }>(sql`
    select
      (select to_json(newest) from (${newestPush(userId)}) newest) as newest,
      ${cursor ? isInHistory(userId, cursor) : sql`true`} as known,
      json_agg(held) as versions
    from unnest(
      ${column(rows, (row) => row.kind)}::text[],
      ${column(rows, (row) => row.id)}::text[]
    ) offered (kind, id)
    cross join lateral (
      select
        kind, id, position, updated_at as "updatedAt", install_id as "installId",
        octet_length(sealed_body) as bytes
      from sync_rows
      where (user_id, kind, id) = (${userId}, offered.kind, offered.id) limit 1
    ) held`);
  const [found] = result.rows;
  return {
    head: found?.newest?.position ?? 0,
    accountBytes: found?.newest?.account_bytes ?? 0,
    pulledTo: found?.known ? (cursor?.position ?? 0) : null,
    stored: new Map(found?.versions?.map((version) => [rowKey(version), version])),
  };
}

async function store(
  tx: Queryable,
  { now }: Dependencies,
  userId: string,
  writes: SealedWrite[],
  accountBytes: number,
): Promise<void> {
  await tx.execute(sql`
    with written as (
      insert into sync_rows
        (user_id, kind, id, position, updated_at, install_id, sealed_body, purge_at)
      select ${userId}::uuid, * from unnest(
        ${column(writes, ({ row }) => row.kind)}::text[],
        ${column(writes, ({ row }) => row.id)}::text[],
        ${column(writes, ({ position }) => position)}::bigint[],
        ${column(writes, ({ row }) => row.updatedAt)}::bigint[],
        ${column(writes, ({ row }) => row.installId)}::text[],
        ${column(writes, ({ body }) => body)}::bytea[],
        ${column(writes, ({ row }) => (row.deleted ? now() + PURGE_AFTER_MS : null))}::bigint[])
      on conflict (user_id, kind, id) do update set
        (position, updated_at, install_id, sealed_body, purge_at) = (
          excluded.position, excluded.updated_at, excluded.install_id,
          excluded.sealed_body, excluded.purge_at)
      returning position
    )
    insert into sync_pushes (user_id, position, token, account_bytes)
    select ${userId}::uuid, max(position), gen_random_uuid(), ${accountBytes}::bigint from written`);
}

import { and, eq, type SQL, sql } from 'drizzle-orm';
import { createKeys, type KeyMaterial } from '../keys';
import type { Database } from './connection';
import { keyVersionOf, SEALED, type SealedColumn } from './sealedColumns';

const PAGE_ROWS = 200;

/** Moves every value to the first key, beside running servers. Returns how many it moved. */
export async function resealAll(db: Database, material: KeyMaterial): Promise<number> {
  let moved = 0;
  for (const sealed of Object.values(SEALED)) moved += await resealColumn(db, material, sealed);
  return moved;
}

async function resealColumn(
  db: Database,
  material: KeyMaterial,
  { column, key, contextOf }: SealedColumn,
): Promise<number> {
  const keys = createKeys(material);
  const isOld = sql`${keyVersionOf(column)} <> ${material.encryption[0].version}`;
  const keyColumns = sql.join(key, sql`, `);

  async function move(at: string[], old: Buffer): Promise<void> {
    const fresh = keys.seal(keys.open(old, contextOf(...at)), contextOf(...at));
    // A value that a request has written since it was read is left alone.
    const isUnchanged = and(sql`${key} = ${at}`, eq(column, old));
    await db
      .update(column.table)
      .set({ [column.name]: fresh })
      .where(isUnchanged);
  }

  let moved = 0;
  let isNext: SQL = sql`true`;
  for (;;) {
    const { rows } = await db.execute<{ at: string[]; old: Buffer | null }>(sql`
      select json_build_array(${keyColumns}) as at, case when ${isOld} then ${column} end as old
      from ${column.table} where ${isNext} order by ${keyColumns} limit ${PAGE_ROWS}`);
    const last = rows.at(-1);
    if (!last) return moved;
    moved += (await Promise.all(rows.flatMap(({ at, old }) => (old ? [move(at, old)] : []))))
      .length;
    isNext = sql`${key} > ${last.at}`;
  }
}

import { addDays, localDateAt, type LocalDate } from '@pado/core/time/localTime';
import { and, eq, lt, sql } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { aiUsage } from '../../database/tables/ai';
import type { Dependencies } from '../../dependencies';

interface UserDay {
  userId: string;
  localDate: LocalDate;
}

/** Takes one call if fewer than `limit` are taken. One statement, so no two servers can overdraw. */
export async function reserveCall(db: Database, day: UserDay, limit: number): Promise<boolean> {
  const { rowCount } = await db
    .insert(aiUsage)
    .values({ ...day, calls: 1 })
    .onConflictDoUpdate({
      target: [aiUsage.userId, aiUsage.localDate],
      set: { calls: sql`${aiUsage.calls} + 1` },
      setWhere: lt(aiUsage.calls, limit),
    });
  return rowCount === 1;
}

export async function refundCall(db: Database, { userId, localDate }: UserDay): Promise<void> {
  await db
    .update(aiUsage)
    .set({ calls: sql`${aiUsage.calls} - 1` })
    .where(and(eq(aiUsage.userId, userId), eq(aiUsage.localDate, localDate)));
}

/** Forgets the dates that have ended in every time zone. */
export async function deletePastUsage({ db, now }: Dependencies): Promise<void> {
  await db.delete(aiUsage).where(lt(aiUsage.localDate, addDays(localDateAt(now(), 0), -1)));
}

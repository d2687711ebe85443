import { DAY_MS, HOUR_MS, MINUTE_MS } from '@pado/core/time/localTime';
import { and, eq, inArray, max, sql } from 'drizzle-orm';
import { z } from 'zod';
import { type Queryable, transaction } from '../../database/connection';
import { users } from '../../database/tables/account';
import { purchases } from '../../database/tables/purchases';
import type { Dependencies } from '../../dependencies';
import type { StoreRecord } from './Store';

const RUNNING_RECHECK_MS = 6 * HOUR_MS;
/** Neither store retries a failed payment for longer. */
const FOLLOW_LAPSED_MS = 60 * DAY_MS;

/** A late renewal is likeliest just after the lapse, so the gaps start short and double. */
export function recheckTime(expiresAt: number, now: number): number | null {
  if (expiresAt > now) return Math.min(expiresAt, now + RUNNING_RECHECK_MS);
  const lapsedMs = now - expiresAt;
  return lapsedMs > FOLLOW_LAPSED_MS ? null : now + Math.min(lapsedMs + MINUTE_MS, DAY_MS);
}

async function livingAccount(tx: Queryable, accountId?: string): Promise<string | undefined> {
  const id = z.uuid().safeParse(accountId).data;
  if (!id) return undefined;
  const [user] = await tx.select({ id: users.id }).from(users).where(eq(users.id, id));
  return user?.id;
}

async function recountPremium(tx: Queryable, userIds: string[]): Promise<void> {
  const affected = inArray(users.id, userIds);
  // Locking first lets the update see a purchase that was being recorded at the same moment.
  await tx.select().from(users).where(affected).orderBy(users.id).for('no key update');
  const paidUntil = tx
    .select({ latest: max(purchases.expiresAt) })
    .from(purchases)
    .where(eq(purchases.userId, users.id));
  await tx
    .update(users)
    .set({ premiumUntil: sql`${paidUntil}` })
    .where(affected);
}

/**
 * Saves what the store said, sets `premiumUntil` to match, and returns the subscription's owner:
 * the account that it names or, if it names none or a deleted one, the first to claim it.
 */
export function recordPurchase(
  { db, now }: Dependencies,
  { accountId, entitled, ...record }: StoreRecord,
  claimantId: string,
): Promise<string> {
  const { platform, platformTxId } = record;
  const expiresAt = entitled ? record.expiresAt : Math.min(record.expiresAt, now());

  return transaction(db, async (tx) => {
    await tx.execute(
      sql`select pg_advisory_xact_lock(hashtext('purchases'), hashtext(${platformTxId}))`,
    );
    const [earlier] = await tx
      .select({ userId: purchases.userId })
      .from(purchases)
      .where(and(eq(purchases.platform, platform), eq(purchases.platformTxId, platformTxId)));
    const userId = (await livingAccount(tx, accountId)) ?? earlier?.userId ?? claimantId;

    const row = { ...record, userId, expiresAt, recheckAt: recheckTime(expiresAt, now()) };
    await tx
      .insert(purchases)
      .values(row)
      .onConflictDoUpdate({ target: [purchases.platform, purchases.platformTxId], set: row });
    await recountPremium(tx, earlier ? [userId, earlier.userId] : [userId]);
    return userId;
  });
}

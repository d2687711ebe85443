import { eq, inArray, sql } from 'drizzle-orm';
import type { Queryable } from '../../database/connection';
import { rateLimits } from '../../database/tables/server';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import type { Limits } from '../../limits';
import { networkOf } from './networkOf';

/** Counts one use by `subject` (an address, a user's id), and refuses it when over the limit. */
export async function spendLimit(
  { db, keys, limits, now }: Omit<Dependencies, 'db'> & { db: Queryable },
  name: keyof Limits,
  subject: string,
): Promise<void> {
  const { max, windowMs } = limits[name];
  const time = now();
  const isOver = sql`${rateLimits.expiresAt} <= ${time}`;
  const [window] = await db
    .insert(rateLimits)
    .values({ key: keys.hash(name, subject), count: 1, expiresAt: time + windowMs })
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: {
        count: sql`case when ${isOver} then 1 else ${rateLimits.count} + 1 end`,
        expiresAt: sql`case when ${isOver} then excluded.expires_at else ${rateLimits.expiresAt} end`,
      },
    })
    .returning();
  if (window && window.count > max) {
    const retryAfterMs = window.expiresAt - time;
    throw new ApiError('rate_limited', 'Too many requests. Try again later.', { retryAfterMs });
  }
}

/** Takes back a use that failed through no fault of the caller's. */
export async function refundLimit(
  { db, keys }: Dependencies,
  name: keyof Limits,
  subject: string,
): Promise<void> {
  await db
    .update(rateLimits)
    .set({ count: sql`greatest(${rateLimits.count} - 1, 0)` })
    .where(eq(rateLimits.key, keys.hash(name, subject)));
}

export function spendIpLimit(
  dependencies: Dependencies,
  name: keyof Limits,
  ip: string,
): Promise<void> {
  return spendLimit(dependencies, name, networkOf(ip));
}

export async function forgetLimits(
  { keys, limits }: Dependencies,
  tx: Queryable,
  subject: string,
): Promise<void> {
  const counters = Object.keys(limits).map((name) => keys.hash(name, subject));
  await tx.delete(rateLimits).where(inArray(rateLimits.key, counters));
}

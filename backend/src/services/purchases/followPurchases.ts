import { MINUTE_MS } from '@pado/core/time/localTime';
import { eq, lte } from 'drizzle-orm';
import { purchases } from '../../database/tables/purchases';
import type { Dependencies } from '../../dependencies';
import { describeError } from '../../describeError';
import { askStore } from './askStore';
import { recheckTime, recordPurchase } from './recordPurchase';

/** Half the database pool, so that requests are still served during a round. */
const AT_ONCE = 5;
const RETRY_MS = 5 * MINUTE_MS;

/** Returns whether the store answered. Only an answer about the subscription changes the tier. */
export async function recheck(
  dependencies: Dependencies,
  { id, userId, platform, platformTxId, expiresAt }: typeof purchases.$inferSelect,
): Promise<boolean> {
  const { db, stores, logger, now } = dependencies;
  const postpone = (recheckAt: number | null) =>
    db.update(purchases).set({ recheckAt }).where(eq(purchases.id, id));

  try {
    const record = await askStore(stores[platform], (store) => store.lookUp(platformTxId));
    if (record) await recordPurchase(dependencies, record, userId);
    else await postpone(recheckTime(expiresAt, now()));
    return true;
  } catch (error) {
    const cause = (error as Error).cause ?? error;
    logger.warn({ platform, error: describeError(cause) }, 'purchase not rechecked');
    await postpone(now() + RETRY_MS);
    return false;
  }
}

/** The job that picks up renewals and refunds while no phone is looking. */
export async function followPurchases(dependencies: Dependencies): Promise<void> {
  const { db, now } = dependencies;
  const isDue = lte(purchases.recheckAt, now());
  let answers: boolean[];
  // An outage ends the round, so that it does not wait out a timeout for every subscriber.
  do {
    const due = await db
      .select()
      .from(purchases)
      .where(isDue)
      .orderBy(purchases.recheckAt)
      .limit(AT_ONCE);
    answers = await Promise.all(due.map((purchase) => recheck(dependencies, purchase)));
  } while (answers.includes(true));
}

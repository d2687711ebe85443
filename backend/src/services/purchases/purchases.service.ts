import type { Standing, verifyPurchase } from '@pado/core/api/purchases';
import { and, desc, eq, isNotNull } from 'drizzle-orm';
import { purchases } from '../../database/tables/purchases';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import type { InputOf } from '../../http/route';
import { readProfile } from '../account/profile.service';
import { spendLimit } from '../limits/limits.service';
import { askStore } from './askStore';
import { recheck } from './followPurchases';
import { recordPurchase } from './recordPurchase';

async function readStanding(dependencies: Dependencies, userId: string): Promise<Standing> {
  const { platform, plan, renewal, expiresAt } = purchases;
  const [subscription = null] = await dependencies.db
    .select({ platform, plan, renewal, expiresAt })
    .from(purchases)
    .where(eq(purchases.userId, userId))
    .orderBy(desc(expiresAt))
    .limit(1);
  return { profile: await readProfile(dependencies, userId), subscription };
}

/** A genuine receipt that has lapsed is accepted, so that the phone can finish it, and grants nothing. */
export async function redeemReceipt(
  dependencies: Dependencies,
  userId: string,
  { platform, receipt }: InputOf<typeof verifyPurchase>,
): Promise<Standing> {
  await spendLimit(dependencies, 'storeChecksPerUser', userId);
  const record = await askStore(dependencies.stores[platform], (store) => store.verify(receipt));
  if (!record) throw new ApiError('receipt_refused', 'This is no receipt for Pado Premium.');

  const ownerId = await recordPurchase(dependencies, record, userId);
  if (ownerId !== userId) {
    throw new ApiError('purchase_taken', 'This purchase belongs to another account.');
  }
  return readStanding(dependencies, userId);
}

export async function refreshStanding(
  dependencies: Dependencies,
  userId: string,
): Promise<Standing> {
  await spendLimit(dependencies, 'storeChecksPerUser', userId);
  const followed = await dependencies.db
    .select()
    .from(purchases)
    .where(and(eq(purchases.userId, userId), isNotNull(purchases.recheckAt)));
  await Promise.all(followed.map((purchase) => recheck(dependencies, purchase)));
  return readStanding(dependencies, userId);
}

import { type Plan, productIdOf } from '@pado/core/model/subscription';
import { currentTier, refreshProfile } from '../account/profile';
import type { Session } from '../session/Session';
import { redeem, redeemOutstanding, type Verdict } from './redeem';

export type Outcome = Verdict | 'cancelled' | 'pending';

/** Rejects only when no purchase was made. */
export async function buyPlan(session: Session, plan: Plan): Promise<Outcome> {
  // No money is taken while the server is away, or from someone who has paid on another phone.
  await refreshProfile(session);
  if (currentTier(session) === 'premium') return 'premium';

  const { status, purchases } = await session.device.billing.buy(productIdOf(plan), session.userId);
  return status === 'purchased' ? redeem(session, purchases) : status;
}

/** For a purchase that is paid for, so that no failure reads as a failed payment. */
export function confirmPurchase(session: Session): Promise<Outcome> {
  return redeemOutstanding(session).catch(() => 'unconfirmed');
}

export async function restorePurchases(session: Session): Promise<Outcome> {
  await refreshProfile(session);
  const verdict = await redeem(session, await session.device.billing.restore());
  // The account may be paid for through the other platform's store.
  return currentTier(session) === 'premium' ? 'premium' : verdict;
}

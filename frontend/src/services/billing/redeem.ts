import { verifyPurchase } from '@pado/core/api/purchases';
import type { Purchase } from '../../device/Billing';
import { currentTier } from '../account/profile';
import { failureCodeOf } from '../api/ApiError';
import type { Session } from '../session/Session';
import { saveStanding } from './standing';

/** What can come of a receipt, in the order in which the user needs to hear of it. */
const VERDICTS = ['premium', 'unconfirmed', 'taken', 'refused', 'nothing'] as const;
export type Verdict = (typeof VERDICTS)[number];

async function redeemOne(session: Session, { id, receipt, finished }: Purchase): Promise<Verdict> {
  const { billing, info } = session.device;
  try {
    const standing = await session.api.call(verifyPurchase, { platform: info.platform, receipt });
    await saveStanding(session, standing);
    // If this fails the purchase stays unfinished, and so comes round again.
    if (!finished) await billing.finish(id).catch(() => undefined);
    return standing.profile.tier === 'premium' ? 'premium' : 'nothing';
  } catch (error) {
    const code = failureCodeOf(error);
    if (code === 'purchase_taken') return 'taken';
    return code === 'receipt_refused' ? 'refused' : 'unconfirmed';
  }
}

/** Sends purchases to the server, and finishes only those that it accepts. */
export async function redeem(session: Session, purchases: Purchase[]): Promise<Verdict> {
  const verdicts = new Set<Verdict>();
  for (const purchase of purchases) verdicts.add(await redeemOne(session, purchase));
  return VERDICTS.find((verdict) => verdicts.has(verdict)) ?? 'nothing';
}

/** Redeems what the store holds and the account lacks. The store's own list is the retry queue. */
export async function redeemOutstanding(session: Session): Promise<Verdict> {
  const held = await session.device.billing.purchases();
  const isFree = currentTier(session) === 'free';
  return redeem(
    session,
    held.filter(({ finished }) => !finished || isFree),
  );
}

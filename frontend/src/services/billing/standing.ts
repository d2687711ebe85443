import { refreshPurchases, type Standing } from '@pado/core/api/purchases';
import type { Subscription } from '@pado/core/model/subscription';
import { defineLocalValue } from '../../database/localValue';
import { saveProfile } from '../account/profile';
import type { Session } from '../session/Session';

/** For the Subscription screen while offline. The tier itself always comes from the profile. */
export const savedSubscription = defineLocalValue<Subscription | null>('subscription', null);

export async function saveStanding(session: Session, standing: Standing): Promise<void> {
  await session.db.write((writer) => savedSubscription.write(writer, standing.subscription));
  await saveProfile(session, standing.profile);
}

/** Has the server ask the stores again, which is how a cancellation or refund shows at once. */
export async function refreshStanding(session: Session): Promise<Standing> {
  const standing = await session.api.call(refreshPurchases, {});
  await saveStanding(session, standing);
  return standing;
}

import { getProfile } from '@pado/core/api/account';
import { tierAt, type Profile, type Tier } from '@pado/core/model/profile';
import { shallow } from 'zustand/vanilla/shallow';
import { defineLocalValue } from '../../database/localValue';
import type { Session } from '../session/Session';
import { whenAwake } from '../session/whenAwake';

export const savedProfile = defineLocalValue<Profile | null>('profile', null);

export function currentTier({ profile, device }: Session): Tier {
  return tierAt(profile.getState().premiumUntil, device.clock.now());
}

export async function saveProfile(session: Session, profile: Profile): Promise<void> {
  if (shallow(profile, session.profile.getState())) return;
  await session.db.write((writer) => savedProfile.write(writer, profile));
}

export async function refreshProfile(session: Session): Promise<void> {
  const before = session.profile.getState();
  const fetched = await session.api.call(getProfile, {});
  // A purchase that finished meanwhile knows better than this older answer.
  if (session.profile.getState() === before) await saveProfile(session, fetched);
}

export function keepProfileFresh(session: Session): void {
  whenAwake(session, () => refreshProfile(session));
}

import type { Profile, Tier } from '@pado/core/model/profile';
import type { Settings } from '@pado/core/model/settings';
import { createContext, use } from 'react';
import { currentTier } from '../services/account/profile';
import type { Session } from '../services/session/Session';
import { useClockReading } from './useClock';
import { useWatched } from './useWatched';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('Nobody is signed in.');
  return session;
}

export function useSettings(): Settings {
  return useWatched(useSession().settings);
}

export function useProfile(): Profile {
  return useWatched(useSession().profile);
}

/** Follows both a purchase and the moment it runs out. */
export function useTier(): Tier {
  const session = useSession();
  useProfile();
  return useClockReading(() => currentTier(session));
}

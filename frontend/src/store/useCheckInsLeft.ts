import { checkInsLeft } from '../services/checkIn/limit';
import { useToday } from './useClock';
import { useLocalQuery } from './useLocalQuery';
import { useTier } from './useSession';

/** Today's allowance: Infinity on premium, and undefined until it has been read. */
export function useCheckInsLeft(): number | undefined {
  const key = ['checkInsLeft', useToday(), useTier()];
  return useLocalQuery({ key, topics: ['entry'], read: (session) => checkInsLeft(session) }).data;
}

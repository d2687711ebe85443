import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { offerActions, refineActions, type Offer } from '../../services/coach/recommend';
import { learnFromTrackRecords } from '../../services/coach/trackRecords';
import { useLocalQuery } from '../../store/useLocalQuery';
import { useSession } from '../../store/useSession';

/** The rule-based cards are complete without what failed. */
const carryOn = () => undefined;

/** A new entry's cards: the rules' at once, and the AI's if they come while the user is here. */
export function useOffer(entryId: string): UseQueryResult<Offer | null> {
  const session = useSession();
  const query = useLocalQuery({
    key: ['offer', entryId],
    topics: ['recommendation'],
    read: () => offerActions(session, entryId),
  });

  const isShown = Boolean(query.data);
  useEffect(() => {
    if (!isShown) return;
    const visit = new AbortController();
    refineActions(session, entryId, visit.signal).catch(carryOn);
    return () => {
      visit.abort();
      learnFromTrackRecords(session).catch(carryOn);
    };
  }, [session, entryId, isShown]);
  return query;
}

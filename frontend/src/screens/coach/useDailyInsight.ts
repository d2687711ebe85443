import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useLocale } from '../../i18n/useT';
import {
  chooseDailyInsight,
  dailyChoices,
  readDailyInsight,
  type DailyInsight,
} from '../../services/coach/dailyInsight';
import { useToday } from '../../store/useClock';
import { useLocalQuery } from '../../store/useLocalQuery';
import { useSession } from '../../store/useSession';

/** Lets Home draw first. A longer wait would run the analysis just as a thumb reaches Check in. */
const FIRST_DRAW_MS = 100;

/** Today's insight, which is chosen once and then only read. */
export function useDailyInsight(): {
  data: DailyInsight | undefined;
  isError: boolean;
  refetch: () => void;
} {
  const session = useSession();
  const query = useLocalQuery({
    key: ['dailyInsight', useToday(), useLocale()],
    topics: ['entry', 'insight', dailyChoices.topic],
    read: readDailyInsight,
  });
  const {
    mutate: choose,
    isPending,
    isError,
  } = useMutation({
    mutationFn: () => chooseDailyInsight(session),
  });

  // An answer that is being read again, or worked out, must not start a second analysis.
  const isMissing = query.data === null && !query.isFetching;
  const isDue = useIsFocused() && isMissing && !isPending && !isError;
  useEffect(() => {
    if (!isDue) return;
    const timer = setTimeout(() => choose(), FIRST_DRAW_MS);
    return () => clearTimeout(timer);
  }, [isDue, choose]);

  return { data: query.data ?? undefined, isError: isError || query.isError, refetch: choose };
}

import type { DateRange } from '@pado/core/time/localTime';
import type { UseQueryResult } from '@tanstack/react-query';
import { readHistorySpan } from '../../database/entries';
import { useLocalQuery } from '../../store/useLocalQuery';

export function useHistorySpan(): UseQueryResult<DateRange | null> {
  return useLocalQuery({
    key: ['historySpan'],
    topics: ['entry'],
    read: ({ db }) => db.read(readHistorySpan),
  });
}

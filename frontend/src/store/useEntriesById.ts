import type { ListedEntry } from '@pado/core/model/entry';
import type { UseQueryResult } from '@tanstack/react-query';
import { listEntriesById } from '../database/entries';
import { useLocalQuery } from './useLocalQuery';

export function useEntriesById(
  ids: string[],
  { keepsPrevious = false } = {},
): UseQueryResult<ListedEntry[]> {
  return useLocalQuery({
    key: ['entriesById', ids],
    topics: ['entry', 'versions'],
    read: ({ db }) => db.read((sql) => listEntriesById(sql, ids)),
    keepsPrevious,
  });
}

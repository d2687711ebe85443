import type { ListedEntry } from '@pado/core/model/entry';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { ENTRIES_PER_PAGE, findEntries, type EntryFilter } from '../database/findEntries';
import { useLiveOn } from './useLocalQuery';
import { useSession } from './useSession';

const joinPages = ({ pages }: InfiniteData<ListedEntry[]>): ListedEntry[] => pages.flat();

/** Entries, newest first, read a page at a time. */
export function useEntryPages(filter: EntryFilter): UseInfiniteQueryResult<ListedEntry[]> {
  const { db } = useSession();
  return useInfiniteQuery({
    ...useLiveOn(['entry', 'versions']),
    queryKey: ['entryPages', filter],
    queryFn: ({ pageParam }) => db.read((sql) => findEntries(sql, filter, pageParam)),
    initialPageParam: null as ListedEntry | null,
    getNextPageParam: (page) => page[ENTRIES_PER_PAGE - 1],
    placeholderData: keepPreviousData,
    select: joinPages,
  });
}

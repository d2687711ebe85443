import type { Sql } from '../database/Database';
import { countLocked, hasLocked, type LockedCounts } from '../database/lockedRows';
import { countUnsent } from '../database/unsentRows';
import { syncStatusOf, type SyncStatus } from '../services/sync/syncNow';
import { useLocalQuery } from './useLocalQuery';
import { useSession } from './useSession';
import { useWatched } from './useWatched';

/** A live fact about the rows' sync state. Undefined until it has been read. */
export function useSyncFact<Fact>(
  name: string,
  read: (sql: Sql) => Promise<Fact>,
): Fact | undefined {
  return useLocalQuery({
    key: ['sync', name],
    topics: ['versions'],
    read: ({ db }) => db.read(read),
  }).data;
}

export function useSyncStatus(): SyncStatus {
  return useWatched(syncStatusOf(useSession()));
}

export function useUnsentCount(): number {
  return useSyncFact('unsent', countUnsent) ?? 0;
}

export function useHasLocked(): boolean | undefined {
  return useSyncFact('hasLocked', hasLocked);
}

export function useLockedCounts(): LockedCounts | undefined {
  return useSyncFact('lockedCounts', countLocked);
}

import { createStore } from 'zustand/vanilla';
import { defineLocalValue } from '../../database/localValue';
import type { Watched } from '../../device/Watched';
import { ApiError, failureCodeOf } from '../api/ApiError';
import { oneAtATime } from '../oneAtATime';
import { perSession } from '../session/perSession';
import type { Session } from '../session/Session';
import { whenAwake } from '../session/whenAwake';
import { exchangeRows } from './exchangeRows';
import { retryDelay } from './retryDelay';

export interface SyncStatus {
  isSyncing: boolean;
  /** Why the last sync failed. It stays through the retries. */
  failure: Error | null;
}

export const lastSyncedAt = defineLocalValue<number | null>('lastSyncedAt', null);

const runnerOf = perSession((session) => {
  const status = createStore<SyncStatus>(() => ({ isSyncing: false, failure: null }));
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  const request = oneAtATime(async () => {
    clearTimeout(retry);
    if (session.signal.aborted) throw new Error('The session has ended.');
    status.setState({ isSyncing: true });
    try {
      // Reading and sealing a page that cannot be sent would only keep the screens waiting.
      if (!session.device.online.getState()) throw new ApiError('offline');
      await exchangeRows(session);
      await session.db.write((writer) => lastSyncedAt.write(writer, writer.now));
      failures = 0;
      status.setState({ isSyncing: false, failure: null });
    } catch (error) {
      status.setState({ isSyncing: false, failure: error as Error });
      // An offline phone needs no timer: the returning connection starts the next sync.
      if (failureCodeOf(error) !== 'offline') scheduleRetry();
      throw error;
    }
  });

  function scheduleRetry(): void {
    const delay = retryDelay(++failures, session.device.visibility.getState());
    retry = setTimeout(() => void request(), delay);
  }

  // This last run only waits for the one under way, and cancels its retry.
  session.onEnd(request);
  return { status, request };
});

/**
 * Resolves once the server holds everything saved before the call, and this phone everything the
 * server held. A failure rejects, shows in the status and is retried, so it need not be handled.
 */
export function syncNow(session: Session): Promise<void> {
  return runnerOf(session).request();
}

export function syncStatusOf(session: Session): Watched<SyncStatus> {
  return runnerOf(session).status;
}

export function keepInSync(session: Session): void {
  session.onEnd(session.db.onChange(['edits'], () => void syncNow(session)));
  whenAwake(session, () => syncNow(session));
}

import { pullRows, pushRows } from '@pado/core/api/sync';
import type { Call } from '../support/apiClient';
import { aWireEntry } from '../sync/wireRows';

export interface BusyPhone {
  /** Pushes a new entry and pulls, as the app does after a check-in. */
  checkIn: (call: Call) => Promise<void>;
  /** The entries that the server said it had stored, and no longer has. */
  lostEntries: (call: Call) => Promise<string[]>;
}

export function createBusyPhone(token: string): BusyPhone {
  const confirmed: string[] = [];
  let since: string | undefined;

  return {
    async checkIn(call) {
      const entry = aWireEntry();
      const { answers } = await call(pushRows, { since, rows: [entry] }, token);
      if (answers[0]?.status !== 'stored') throw new Error(`A push was ${answers[0]?.status}.`);
      confirmed.push(entry.id);
      since = (await call(pullRows, { since }, token)).cursor ?? undefined;
    },
    async lostEntries(call) {
      const missing = new Set(confirmed);
      let page;
      do {
        page = await call(pullRows, { since: page?.cursor ?? undefined }, token);
        for (const { id } of page.rows) missing.delete(id);
      } while (page.remaining > 0);
      return [...missing];
    },
  };
}

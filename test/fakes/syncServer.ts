import type { RequestOf, ResponseOf } from '@pado/core/api/contract';
import { type PulledPage, pullRows, pushRows } from '@pado/core/api/sync';
import { checkRow } from '@pado/core/sync/checkRow';
import { type Cursor, formatCursor, parseCursor } from '@pado/core/sync/cursor';
import { judgePush } from '@pado/core/sync/judgePush';
import { PURGE_AFTER_MS } from '@pado/core/sync/limits';
import { pageOf } from '@pado/core/sync/pageOf';
import { rowKey, type SyncRow } from '@pado/core/sync/syncRow';

interface HeldRow extends SyncRow {
  position: number;
  storedAt: number;
}

export interface SyncFaults {
  /** `request` fails a call before it does anything, `reply` after it has done everything. */
  lose: 'request' | 'reply' | null;
  delayMs: number;
}

export interface FakeSyncServer {
  push: (input: RequestOf<typeof pushRows>) => Promise<ResponseOf<typeof pushRows>>;
  pull: (input: RequestOf<typeof pullRows>) => Promise<PulledPage>;
  purge: () => void;
  /** Takes a backup, and returns the step that restores it. */
  backUp: () => () => void;
  faults: SyncFaults;
}

const overTheWire = <Value>(value: Value): Value => JSON.parse(JSON.stringify(value)) as Value;

/** One account's sync server, in memory. */
export function createFakeSyncServer(now: () => number = Date.now): FakeSyncServer {
  const faults: SyncFaults = { lose: null, delayMs: 0 };
  let store = { rows: new Map<string, HeldRow>(), pushes: [] as Cursor[] };

  /** Null for a cursor that is not from this history. */
  function positionOf(since: string | undefined): number | null {
    if (!since) return 0;
    const { position, token } = parseCursor(since);
    const isKnown = store.pushes.some((push) => push.token === token && push.position >= position);
    return isKnown ? position : null;
  }

  function push(input: unknown): ResponseOf<typeof pushRows> {
    const { since, rows } = pushRows.request.parse(input);
    const head = store.pushes.at(-1)?.position ?? 0;
    const context = { stored: store.rows, head, pulledTo: positionOf(since), now: now() };
    const { answers, writes } = judgePush(rows.map(checkRow), context);
    for (const { row, position } of writes) {
      store.rows.set(rowKey(row), { ...row, position, storedAt: now() });
    }
    if (writes.length > 0) {
      store.pushes.push({ position: head + writes.length, token: crypto.randomUUID() });
    }
    return { answers };
  }

  function pull(input: unknown): PulledPage {
    const { since } = pullRows.request.parse(input);
    const start = positionOf(since);
    const changed = [...store.rows.values()].filter(({ position }) => position > (start ?? 0));
    changed.sort((a, b) => a.position - b.position);
    const rows = pageOf(changed, ({ position, storedAt, ...row }) => row);
    const end = changed[rows.length - 1]?.position ?? start ?? 0;
    const newest = store.pushes.at(-1);
    return {
      rows,
      cursor: newest ? formatCursor({ position: end, token: newest.token }) : null,
      remaining: (newest?.position ?? 0) - end,
      restarted: start === null,
    };
  }

  async function serve<Result>(
    handle: (input: unknown) => Result,
    input: unknown,
  ): Promise<Result> {
    const { lose, delayMs } = faults;
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (lose === 'request') throw new Error('The request was lost.');
    const result = overTheWire(handle(overTheWire(input)));
    if (lose === 'reply') throw new Error('The reply was lost.');
    return result;
  }

  return {
    faults,
    push: (input) => serve(push, input),
    pull: (input) => serve(pull, input),
    purge: () => {
      for (const row of store.rows.values()) {
        if (row.deleted && row.storedAt + PURGE_AFTER_MS <= now()) row.lineage = {};
      }
    },
    backUp: () => {
      const backup = structuredClone(store);
      return () => void (store = structuredClone(backup));
    },
  };
}

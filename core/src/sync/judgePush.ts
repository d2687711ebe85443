import type { PushAnswer } from '../api/sync';
import type { CheckedRow } from './checkRow';
import { CLOCK_LEAD_MS } from './limits';
import { rowKey, type SyncRow } from './syncRow';
import { compareVersions, type Stamp } from './version';

export interface StoredVersion extends Stamp {
  position: number;
}

export interface PushContext {
  /** What the server holds of the offered rows, by `rowKey`. */
  stored: ReadonlyMap<string, StoredVersion>;
  /** The last position in the user's sequence. */
  head: number;
  /** How far the phone has pulled. Null when its cursor is from a history that was lost. */
  pulledTo: number | null;
  now: number;
}

export interface Judgement {
  answers: PushAnswer[];
  writes: { row: SyncRow; position: number }[];
}

/** The server's whole merge: an answer for each offered row, and the rows to store. */
export function judgePush(offers: CheckedRow[], context: PushContext): Judgement {
  const stored = new Map(context.stored);
  const writes: Judgement['writes'] = [];
  const answers = offers.map((offer): PushAnswer => {
    if ('fault' in offer) return { status: 'invalid', reason: offer.fault };
    const { row } = offer;
    const answer = judgeRow(row, stored.get(rowKey(row)), context);
    if (answer.status === 'stored') {
      const position = context.head + writes.length + 1;
      writes.push({ row, position });
      stored.set(rowKey(row), { ...row, position });
    }
    return answer;
  });
  return { answers, writes };
}

function judgeRow(
  row: SyncRow,
  held: StoredVersion | undefined,
  { pulledTo, now }: PushContext,
): PushAnswer {
  if (held && compareVersions(row, held) === 0) return { status: 'unchanged' };

  // The latest stamp allowed, not the present: the edit must still beat the version it replaced.
  const latestStamp = Math.max(now + CLOCK_LEAD_MS, held ? held.updatedAt + 1 : 0);
  if (row.updatedAt > latestStamp) return { status: 'restamp', updatedAt: latestStamp };

  if (pulledTo === null || (held && held.position > pulledTo)) return { status: 'pull_first' };
  return { status: held && compareVersions(row, held) < 0 ? 'outdated' : 'stored' };
}

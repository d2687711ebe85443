import { greatest, group, pairs, sort } from 'd3-array';
import type { Entry } from '../model/entry';
import type { Recommendation } from '../model/recommendation';
import type { Interval } from '../statistics/correlation';
import { Tally, type Summary } from '../statistics/Tally';
import { welchInterval } from '../statistics/welchInterval';
import { DAY_MS } from '../time/localTime';
import { isActionKey, type ActionKey } from './catalogue';

/** How far back the coach remembers what was offered. */
export const TRACK_RECORD_DAYS = 180;
/** A tendency is told only from this many times done and as many times not done. */
export const MIN_TIMES_EACH = 10;
/** A later check-in says nothing about the action. */
const FOLLOW_UP_MS = DAY_MS;

export type CheckIn = Pick<Entry, 'id' | 'createdAt' | 'pleasure'>;
export type Offer = Pick<Recommendation, 'entryId' | 'actionKey' | 'status'>;

export interface ActionRecord {
  action: ActionKey;
  /** What became of each offer, latest first. */
  statuses: Offer['status'][];
  /** Pleasure at the next check-in when it was done, and when it was offered and not done. */
  afterDoing: Summary | null;
  afterSkipping: Summary | null;
  /** The 95% interval of the first mean less the second. */
  gain: Interval | null;
}

export interface Tendency extends ActionRecord {
  afterDoing: Summary;
  afterSkipping: Summary;
  direction: 'higher' | 'lower';
}

/**
 * How each action has fared. It sets done against not done, never before against after: low moods
 * recover by themselves, so any action offered at a low point would seem to work.
 */
export function trackRecords(checkIns: CheckIn[], offers: Offer[]): ActionRecord[] {
  const times = new Map(checkIns.map(({ id, createdAt }) => [id, createdAt]));
  const nextPleasure = new Map(
    pairs(sort(checkIns, ({ createdAt }) => createdAt))
      .filter(([entry, next]) => next.createdAt - entry.createdAt <= FOLLOW_UP_MS)
      .map(([entry, next]) => [entry.id, next.pleasure]),
  );
  const latestFirst = sort(offers, ({ entryId }) => -(times.get(entryId) ?? 0));

  return [...group(latestFirst, ({ actionKey }) => actionKey)].flatMap(([action, offered]) => {
    if (!isActionKey(action)) return [];
    const [done, skipped] = [new Tally(), new Tally()];
    for (const { entryId, status } of offered) {
      const pleasure = nextPleasure.get(entryId);
      if (pleasure !== undefined) (status === 'done' ? done : skipped).add(pleasure);
    }
    const [afterDoing, afterSkipping] = [done.summarise(), skipped.summarise()];
    const statuses = offered.map(({ status }) => status);
    const gain = welchInterval(afterDoing, afterSkipping);
    return { action, statuses, afterDoing, afterSkipping, gain };
  });
}

/** The records that are clear enough to tell the user, most helpful first. */
export function tendencies(records: ActionRecord[]): Tendency[] {
  const clear = records.flatMap((record): Tendency | [] => {
    const { afterDoing, afterSkipping, gain } = record;
    if (!afterDoing || !afterSkipping || !gain || (gain.low <= 0 && gain.high >= 0)) return [];
    if (Math.min(afterDoing.count, afterSkipping.count) < MIN_TIMES_EACH) return [];
    return { ...record, afterDoing, afterSkipping, direction: gain.low > 0 ? 'higher' : 'lower' };
  });
  return sort(clear, ({ afterDoing, afterSkipping }) => afterSkipping.mean - afterDoing.mean);
}

/** The action that is nearest to a fair comparison, with its counts towards one. */
export function closestToTelling(
  records: ActionRecord[],
): { action: ActionKey; done: number; skipped: number } | undefined {
  const towards = (outcomes: Summary | null) => Math.min(outcomes?.count ?? 0, MIN_TIMES_EACH);
  const counts = records.map(({ action, afterDoing, afterSkipping }) => ({
    action,
    done: towards(afterDoing),
    skipped: towards(afterSkipping),
  }));
  return greatest(counts, ({ done, skipped }) => done + skipped);
}

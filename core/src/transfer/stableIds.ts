import { parse, v5 } from 'uuid';
import { isBuiltInSituation, situationKeySchema, type SituationKey } from '../model/situation';
import { MINUTE_MS, type LocalMoment } from '../time/localTime';
import type { NamedSituation } from './archive';

/** Never change this: files that were imported before would be imported again. */
const NAMESPACE = parse('6f1d0c52-8a47-4b9e-9d35-70ad0f3c21e4');

const idOf = (text: string): string => v5(JSON.stringify(text), NAMESPACE);

/** Names that differ only in case, spacing or how Hangul is composed are the same name. */
export function foldName(name: string): string {
  return name.normalize('NFC').replace(/\s+/g, ' ').trim().toLowerCase();
}

/**
 * Ids for rows that have none, from the wall clock and a count within that minute. So they survive
 * a later export, a renamed mood or a change of zone, and tell the server nothing about a note.
 */
export function createEntryIds(origin: 'daylio' | 'csv'): (moment: LocalMoment) => string {
  const counts = new Map<number, number>();
  return ({ createdAt, utcOffset }) => {
    const minute = Math.floor(createdAt / MINUTE_MS) + utcOffset;
    const count = (counts.get(minute) ?? 0) + 1;
    counts.set(minute, count);
    return idOf(`${origin} ${minute} ${count}`);
  };
}

const situationId = (name: string): string => idOf(`situation ${foldName(name)}`);

/** True of a situation that its file gave only a name. */
export function isIdFromName({ id, name }: NamedSituation): boolean {
  return id === situationId(name);
}

export interface SituationList {
  /** The key for a name, a built-in key or an id. A new name joins `situations`. */
  keyOf: (text: string) => SituationKey;
  situations: NamedSituation[];
}

export function createSituationList(listed: NamedSituation[] = []): SituationList {
  const situations = [...listed];
  const keys = new Map(listed.map(({ id, name }) => [foldName(name), id]));

  function add(name: string, folded: string): SituationKey {
    const isId = situationKeySchema.safeParse(folded).success;
    const id = isId ? folded : situationId(name);
    if (!isId) situations.push({ id, name: name.normalize('NFC').trim(), hidden: false });
    keys.set(folded, id);
    return id;
  }

  function keyOf(text: string): SituationKey {
    const folded = isBuiltInSituation(text) ? text : foldName(text);
    return isBuiltInSituation(folded) ? folded : (keys.get(folded) ?? add(text, folded));
  }

  return { keyOf, situations };
}

import type { Entry } from '../model/entry';
import type { NamedPlace } from '../model/place';
import { clusterPlaces, type PlaceEntry } from '../places/clusterPlaces';
import { countDays, dayPartAt, weekdayOf } from '../time/localTime';
import type { Factor } from './trigger';

const MIN_ENTRIES = 4;
/** From this association up, one factor's effect can show in the other. */
export const RELATED = 0.3;

export type AnalysedEntry = PlaceEntry & Pick<Entry, 'utcOffset' | 'localDate'>;
/** Entries, oldest first. A row is a position in it. */
export type History = readonly AnalysedEntry[];

/** The entries of which one factor is true. */
export interface Group {
  factor: Factor;
  entries: AnalysedEntry[];
  rows: number[];
  days: number;
  /** 1 in each of its rows and 0 in the others. */
  indicator: Float64Array;
}

function entriesBy<Key>(history: History, keysOf: (entry: AnalysedEntry) => readonly Key[]) {
  const lists = new Map<Key, AnalysedEntry[]>();
  for (const entry of history) {
    for (const key of keysOf(entry)) {
      const list = lists.get(key);
      if (!list) lists.set(key, [entry]);
      else if (list.at(-1) !== entry) list.push(entry);
    }
  }
  return [...lists];
}

function* factorsIn(
  history: History,
  namedPlaces: readonly NamedPlace[],
): Generator<[Factor, AnalysedEntry[]]> {
  for (const [key, entries] of entriesBy(history, (entry) => entry.situations)) {
    yield [{ id: `situation:${key}`, kind: 'situation', key }, entries];
  }
  for (const { id, category, centre, entries } of clusterPlaces(
    history,
    namedPlaces,
    MIN_ENTRIES,
  )) {
    yield [{ id: `place:${id}`, kind: 'place', category, ...centre }, entries];
  }
  const dayPart = ({ createdAt, utcOffset }: AnalysedEntry) => [dayPartAt(createdAt, utcOffset)];
  for (const [key, entries] of entriesBy(history, dayPart)) {
    yield [{ id: `daypart:${key}`, kind: 'daypart', key }, entries];
  }
  for (const [key, entries] of entriesBy(history, (entry) => [weekdayOf(entry.localDate)])) {
    yield [{ id: `weekday:${key}`, kind: 'weekday', key }, entries];
  }
}

/** Every factor that has 4 entries or more, and some other entry to compare them with. */
export function groupByFactor(history: History, namedPlaces: readonly NamedPlace[]): Group[] {
  const rowOf = new Map(history.map((entry, row) => [entry, row]));
  return [...factorsIn(history, namedPlaces)]
    .filter(([, entries]) => entries.length >= MIN_ENTRIES && entries.length < history.length)
    .map(([factor, entries]) => {
      const rows = entries.map((entry) => rowOf.get(entry) as number);
      const indicator = new Float64Array(history.length);
      for (const row of rows) indicator[row] = 1;
      return { factor, entries, rows, days: countDays(entries), indicator };
    });
}

export function countShared(a: Group, b: Group): number {
  if (a.rows.length > b.rows.length) return countShared(b, a);
  return a.rows.reduce((count, row) => count + (b.indicator[row] as number), 0);
}

/** The phi coefficient: 1 for the same entries, −1 for exactly the others, 0 for no connection. */
export function association(a: Group, b: Group): number {
  const total = a.indicator.length;
  const [sizeA, sizeB] = [a.rows.length, b.rows.length];
  const surplus = total * countShared(a, b) - sizeA * sizeB;
  return surplus / Math.sqrt(sizeA * (total - sizeA) * sizeB * (total - sizeB));
}

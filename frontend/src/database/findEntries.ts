import type { ListedEntry } from '@pado/core/model/entry';
import type { SituationKey } from '@pado/core/model/situation';
import type { Feeling } from '@pado/core/mood/feelings';
import type { DateRange } from '@pado/core/time/localTime';
import { and, sql as fragment, inArray, or, type SQL } from 'drizzle-orm';
import { isOneOf } from './content';
import type { Sql } from './Database';
import { isWithin, listEntries } from './entries';
import { entries } from './tables/content';

export const ENTRIES_PER_PAGE = 50;

/** An entry has to meet every condition that is given. */
export interface EntryFilter {
  among?: DateRange | string[];
  situations?: SituationKey[];
  labels?: Feeling[];
  /** Text to find in the note, with the labels and situations whose names hold it. */
  search?: { text: string; labels: Feeling[]; situations: SituationKey[] };
}

function hasAnySituation(keys: SituationKey[]): SQL | undefined {
  return or(...keys.map((key) => fragment`instr(${entries.situations}, ${JSON.stringify(key)})`));
}

/** A GLOB for the text as it is, in either case. LIKE would fold the case of ASCII only. */
function globFor(text: string): string {
  const pieces = [...text].map((character) => {
    const cases = [character.toLowerCase(), character.toUpperCase()];
    const forms = new Set([character, ...cases.filter((form) => form.length === character.length)]);
    return forms.size > 1 || '*?['.includes(character) ? `[${[...forms].join('')}]` : character;
  });
  return `*${pieces.join('')}*`;
}

/** The page that follows an entry, newest first. */
export function findEntries(
  sql: Sql,
  { among, situations, labels, search }: EntryFilter,
  after: ListedEntry | null,
): Promise<ListedEntry[]> {
  const position = fragment`(${entries.localDate}, ${entries.createdAt}, ${entries.id})`;
  const conditions = and(
    after
      ? fragment`${position} < (${after.localDate}, ${after.createdAt}, ${after.id})`
      : undefined,
    among && (Array.isArray(among) ? isOneOf(entries.id, among) : isWithin(among)),
    situations && hasAnySituation(situations),
    labels?.length ? inArray(entries.label, labels) : undefined,
    search &&
      or(
        fragment`${entries.note} glob ${globFor(search.text)}`,
        inArray(entries.label, search.labels),
        hasAnySituation(search.situations),
      ),
  );
  return listEntries(sql, conditions, ENTRIES_PER_PAGE);
}

import { z } from 'zod';
import { healthDaySchema } from '../model/health';
import { namedPlaceSchema } from '../model/place';
import { ownSituationSchema } from '../model/situation';
import { EXPORT_FORMAT, EXPORT_VERSION, type Reading } from './archive';
import { check, createEntryReader } from './exportedEntry';
import { RefusedFile, sift, type Flaw } from './problems';
import { createSituationList } from './stableIds';

const headSchema = z.object({ format: z.literal(EXPORT_FORMAT), version: z.coerce.number() });

const listSchema = z.array(z.unknown());
const listsSchema = z.object({
  entries: listSchema,
  healthDays: listSchema.nullish(),
  situations: listSchema.nullish(),
  places: listSchema.nullish(),
});

const exportedDaySchema = healthDaySchema.extend({
  steps: healthDaySchema.shape.steps.default(null),
  sleepHours: healthDaySchema.shape.sleepHours.default(null),
});
const exportedSituationSchema = ownSituationSchema.extend({
  name: ownSituationSchema.shape.name.unwrap(),
});

/** Reads the text of a Pado JSON export. Throws `RefusedFile` if it is not one. */
export function readExport(text: string, now = Infinity): Reading {
  const lists = openLists(parseJson(text));
  const own = readList(lists.situations, (row) =>
    check(exportedSituationSchema, row, 'situations'),
  );
  const situationList = createSituationList(own.kept);
  const entries = readList(lists.entries, createEntryReader(situationList, now));
  const days = readList(lists.healthDays, (row) => check(exportedDaySchema, row, 'healthDays'));
  const places = readList(lists.places, (row) => check(namedPlaceSchema, row, 'places'));
  return {
    entries: entries.kept,
    healthDays: days.kept,
    situations: situationList.situations,
    places: places.kept,
    skipped: [entries, days, own, places].flatMap((list) => list.skipped),
  };
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.trim());
  } catch {
    throw new RefusedFile('damagedJson');
  }
}

function openLists(json: unknown): z.infer<typeof listsSchema> {
  const head = headSchema.safeParse(json);
  if (!head.success) throw new RefusedFile('unknownFormat');
  if (head.data.version > EXPORT_VERSION) throw new RefusedFile('newerVersion');
  const lists = listsSchema.safeParse(json);
  if (!lists.success) throw new RefusedFile('damagedJson');
  return lists.data;
}

function readList<Value>(
  list: unknown[] | null | undefined,
  read: (row: unknown) => Value | Flaw,
): ReturnType<typeof sift<Value>> {
  return sift((list ?? []).map((row, index) => [index + 1, read(row)]));
}

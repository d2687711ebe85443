import { z } from 'zod';
import { entrySchema, SITUATIONS_PER_ENTRY_LIMIT } from '../model/entry';
import { ownSituationSchema } from '../model/situation';
import { instantSchema, localDateAt, utcOffsetSchema } from '../time/localTime';
import type { Archive, ArchivedEntry } from './archive';
import { Flaw } from './problems';
import type { SituationList } from './stableIds';
import { foldKey } from './table/values';
import { readTimestamp, writeTimestamp } from './timestamp';

const { shape } = entrySchema;

const timestampSchema = z
  .string()
  .overwrite((text) => text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(z.iso.datetime({ offset: true }))
  .transform(readTimestamp)
  .pipe(z.object({ createdAt: instantSchema, utcOffset: utcOffsetSchema }));

const situationNameSchema = z.string().trim().pipe(ownSituationSchema.shape.name.unwrap());

/** Also takes a key as a person would type it: `At ease` for `atEase`. */
function typedKey<Keys extends Record<string, string>>(
  schema: z.ZodEnum<Keys>,
): z.ZodType<Keys[keyof Keys], string> {
  const keys = new Map<string, string>(schema.options.map((key) => [foldKey(key), key]));
  return z.preprocess(
    (text: string) => (typeof text === 'string' && keys.get(foldKey(text))) || text,
    schema,
  );
}

/** An entry as files hold it: times carry their offset, and own situations go by name. */
const exportedEntrySchema = z.object({
  createdAt: timestampSchema,
  id: shape.id.toLowerCase(),
  pleasure: shape.pleasure,
  arousal: shape.arousal.default(null),
  dominance: shape.dominance.default(null),
  label: typedKey(shape.label.unwrap()).nullable().default(null),
  situations: z.array(situationNameSchema).max(SITUATIONS_PER_ENTRY_LIMIT).default([]),
  note: shape.note.default(null),
  lat: shape.lat.default(null),
  lng: shape.lng.default(null),
  accuracy: shape.accuracy.default(null),
  placeName: typedKey(shape.placeName.unwrap()).nullable().default(null),
  source: typedKey(shape.source).default('import'),
  updatedAt: timestampSchema.nullish(),
});
export type ExportedEntry = Required<z.input<typeof exportedEntrySchema>>;

export function exportEntries({ entries, situations }: Archive): ExportedEntry[] {
  const names = new Map(situations.map(({ id, name }) => [id, name]));
  return entries.map((entry) => ({
    id: entry.id,
    pleasure: entry.pleasure,
    arousal: entry.arousal,
    dominance: entry.dominance,
    label: entry.label,
    situations: entry.situations.map((key) => names.get(key) ?? key),
    note: entry.note,
    lat: entry.lat,
    lng: entry.lng,
    accuracy: entry.accuracy,
    placeName: entry.placeName,
    source: entry.source,
    createdAt: writeTimestamp(entry.createdAt, entry.utcOffset),
    updatedAt: writeTimestamp(entry.updatedAt, entry.utcOffset),
  }));
}

/** The parsed value, or a flaw that names the first field at fault. */
export function check<Value>(schema: z.ZodType<Value>, input: unknown, list = ''): Value | Flaw {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const field = result.error.issues[0]?.path[0];
  const value = field === undefined ? input : (input as Record<PropertyKey, unknown>)[field];
  const shown = typeof value === 'string' ? value : JSON.stringify(value ?? undefined);
  return new Flaw('badValue', [list, field].filter(Boolean).join('.') || 'entries', shown);
}

/** Every format's rows pass through here, so whatever is imported is also valid to sync. */
export function createEntryReader(
  { keyOf }: SituationList,
  now: number,
): (input: unknown) => ArchivedEntry | Flaw {
  const ids = new Set<string>();
  return (input) => {
    const entry = check(exportedEntrySchema, input);
    if (entry instanceof Flaw) return entry;
    const { createdAt, utcOffset } = entry.createdAt;
    if (createdAt > now) {
      const clockTime = writeTimestamp(createdAt, utcOffset).slice(0, 16).replace('T', ' ');
      return new Flaw('future', 'createdAt', clockTime);
    }
    if (ids.has(entry.id)) return new Flaw('repeatedId');
    ids.add(entry.id);
    return {
      ...entry,
      note: entry.note || null,
      situations: [...new Set(entry.situations.map(keyOf))],
      createdAt,
      utcOffset,
      localDate: localDateAt(createdAt, utcOffset),
      updatedAt: Math.min(entry.updatedAt?.createdAt ?? createdAt, now),
    };
  };
}

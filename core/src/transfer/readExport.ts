import { z } from 'zod';
import { entrySchema, type Entry } from '../model/entry';
import { healthDaySchema, type HealthDay } from '../model/health';
import { localDateAt, MINUTE_MS } from '../time/localTime';

const exportedEntrySchema = entrySchema
  .omit({ utcOffset: true, localDate: true })
  .extend({
    accuracy: entrySchema.shape.accuracy.default(null),
    createdAt: z.iso.datetime({ offset: true }),
  })
  .transform((entry): Entry => {
    const createdAt = Date.parse(entry.createdAt);
    const wallClock = Date.parse(entry.createdAt.replace(/(Z|[+-]\d\d:\d\d)$/, 'Z'));
    const utcOffset = (wallClock - createdAt) / MINUTE_MS;
    return { ...entry, createdAt, utcOffset, localDate: localDateAt(createdAt, utcOffset) };
  });

const exportSchema = z.object({
  format: z.literal('pado-export'),
  entries: z.array(exportedEntrySchema),
  healthDays: z.array(healthDaySchema).default([]),
});

/** Reads the text of a Pado JSON export. Throws if it is not one. */
export function readExport(text: string): { entries: Entry[]; healthDays: HealthDay[] } {
  return exportSchema.parse(JSON.parse(text));
}

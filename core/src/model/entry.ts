import { z } from 'zod';
import { FEELINGS } from '../mood/feelings';
import { instantSchema, localDateSchema, utcOffsetSchema } from '../time/localTime';
import { latitudeSchema, longitudeSchema, PLACE_CATEGORIES } from './place';
import { situationKeySchema } from './situation';

export const TYPED_NOTE_LIMIT = 500;
/** Notes from other apps are kept whole, so storage allows far more than the editor does. */
export const STORED_NOTE_LIMIT = 100_000;
export const SITUATIONS_PER_ENTRY_LIMIT = 200;

export const axisSchema = z.number().min(-1).max(1);

export const entrySchema = z.object({
  id: z.uuid(),
  pleasure: axisSchema,
  arousal: axisSchema.nullable(),
  dominance: axisSchema.nullable(),
  label: z.enum(FEELINGS).nullable(),
  situations: z.array(situationKeySchema).max(SITUATIONS_PER_ENTRY_LIMIT),
  note: z.string().max(STORED_NOTE_LIMIT).nullable(),
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  /** Metres, where the phone reported it. */
  accuracy: z.number().min(0).nullable(),
  placeName: z.enum(PLACE_CATEGORIES).nullable(),
  source: z.enum(['manual', 'notification', 'import']),
  createdAt: instantSchema,
  utcOffset: utcOffsetSchema,
  localDate: localDateSchema,
});
export type Entry = z.infer<typeof entrySchema>;

/** An entry as lists show it. */
export interface ListedEntry extends Entry {
  updatedAt: number;
  syncState: 'local' | 'synced' | 'conflict';
  /** Its note or place is sealed with a key that this phone lacks. */
  isLocked: boolean;
}

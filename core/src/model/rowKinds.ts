import type { z } from 'zod';
import { entrySchema } from './entry';
import { healthReadingSchema } from './health';
import { insightSchema } from './insight';
import { namedPlaceSchema } from './place';
import { promptWindowSchema } from './promptWindow';
import { recommendationSchema } from './recommendation';
import { settingSchema } from './settings';
import { ownSituationSchema } from './situation';
import { wrappedKeySchema } from './wrappedKey';

/** Everything that syncs, by its name on the wire. */
export const ROW_SCHEMAS = {
  setting: settingSchema,
  window: promptWindowSchema,
  situation: ownSituationSchema,
  place: namedPlaceSchema,
  entry: entrySchema,
  health: healthReadingSchema,
  recommendation: recommendationSchema,
  insight: insightSchema,
  key: wrappedKeySchema,
};

export type RowKind = keyof typeof ROW_SCHEMAS;
export type RowOf<Kind extends RowKind> = z.infer<(typeof ROW_SCHEMAS)[Kind]>;
export const ROW_KINDS = Object.keys(ROW_SCHEMAS) as RowKind[];

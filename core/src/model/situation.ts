import { z } from 'zod';

export const BUILT_IN_SITUATIONS = [
  'work',
  'commute',
  'meeting',
  'exercise',
  'social',
  'home',
  'cafe',
  'other',
] as const;
export type BuiltInSituation = (typeof BUILT_IN_SITUATIONS)[number];

/** One of the eight, or the id of one of the user's own. */
export const situationKeySchema = z.union([z.enum(BUILT_IN_SITUATIONS), z.uuid()]);
export type SituationKey = z.infer<typeof situationKeySchema>;

export function isBuiltInSituation(key: SituationKey): key is BuiltInSituation {
  return (BUILT_IN_SITUATIONS as readonly string[]).includes(key);
}

export const ownSituationSchema = z.object({
  id: z.uuid(),
  /** Private text. Null only while it is locked on this phone. */
  name: z.string().min(1).max(200).nullable(),
  hidden: z.boolean(),
});
export type OwnSituation = z.infer<typeof ownSituationSchema>;

/** The eight, then the user's own, hidden ones included. */
export function allSituationKeys(own: OwnSituation[]): SituationKey[] {
  return [...BUILT_IN_SITUATIONS, ...own.map(({ id }) => id)];
}

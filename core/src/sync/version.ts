import { z } from 'zod';
import { instantSchema } from '../time/localTime';

/** Forgetting an install can only raise a needless conflict; it never hides one. */
const LINEAGE_LIMIT = 16;

const installIdSchema = z.string().regex(/^[\w-]{1,40}$/);

export const versionSchema = z.object({
  updatedAt: instantSchema,
  installId: installIdSchema,
  /** The last stamp of each other install that this version has taken into account. */
  lineage: z.record(installIdSchema, instantSchema).default({}),
});
export type Version = z.infer<typeof versionSchema>;
export type Stamp = Pick<Version, 'updatedAt' | 'installId'>;

/** Positive when `a` wins, zero when they are the same version. */
export function compareVersions(a: Stamp, b: Stamp): number {
  if (a.updatedAt !== b.updatedAt) return a.updatedAt - b.updatedAt;
  if (a.installId === b.installId) return 0;
  return a.installId > b.installId ? 1 : -1;
}

/** The version of an edit. It beats the one it replaces, however slow this phone's clock is. */
export function nextVersion(
  previous: Version | undefined,
  installId: string,
  now: number,
): Version {
  if (!previous) return { updatedAt: now, installId, lineage: {} };
  const edit = { updatedAt: Math.max(now, previous.updatedAt + 1), installId, lineage: {} };
  return havingSeen(edit, previous);
}

/** False when the two were written apart, neither knowing of the other. */
export function hasSeen(later: Version, earlier: Stamp): boolean {
  if (later.installId === earlier.installId) return later.updatedAt >= earlier.updatedAt;
  return (later.lineage[earlier.installId] ?? -1) >= earlier.updatedAt;
}

/** `later`, with `earlier` and everything behind it added to its lineage. */
export function havingSeen<Later extends Version>(later: Later, earlier: Version): Later {
  const oldestFirst = [
    ...Object.entries(later.lineage),
    ...Object.entries(earlier.lineage),
    [earlier.installId, earlier.updatedAt] as const,
  ]
    .filter(([installId]) => installId !== later.installId)
    .sort(([, a], [, b]) => a - b);
  return { ...later, lineage: Object.fromEntries(oldestFirst.slice(-LINEAGE_LIMIT)) };
}

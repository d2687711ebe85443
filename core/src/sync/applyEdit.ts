import { ROW_SCHEMAS } from '../model/rowKinds';
import type { LocalCopy } from './mergePulled';
import { filledParts } from './sealing';
import type { KnownRow } from './syncRow';
import { nextVersion } from './version';

export type Edit = Pick<KnownRow, 'kind' | 'id' | 'deleted' | 'fields'>;

/** A phone's copy after a change made on it. What the phone cannot read is carried along. */
export function applyEdit(
  local: LocalCopy | undefined,
  { kind, id, deleted, fields: given }: Edit,
  { installId, now }: { installId: string; now: number },
): LocalCopy {
  const header = { kind, id, deleted, ...nextVersion(local?.row, installId, now) };
  if (deleted) return { row: { ...header, fields: {}, sealed: {} }, unsent: true, rivals: [] };

  const fields = { ...local?.row.fields };
  for (const name in given) if (name in ROW_SCHEMAS[kind].shape) fields[name] = given[name];
  if (!local) return { row: { ...header, fields, sealed: {} }, unsent: true, rivals: [] };

  const written = filledParts({ kind, fields }).map(([part]) => part);
  const locked = Object.entries(local.row.sealed);
  const carried = locked.filter(([part]) => !written.includes(part));
  // Writing over a note that nobody here could read is a conflict like any other.
  const isBlind = kind === 'entry' && carried.length < locked.length;
  return {
    row: { ...header, fields, sealed: Object.fromEntries(carried) },
    unsent: true,
    rivals: isBlind ? [...local.rivals, local.row] : local.rivals,
  };
}

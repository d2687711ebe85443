import type { RowKind, RowOf } from '@pado/core/model/rowKinds';
import { applyEdit, type Edit } from '@pado/core/sync/applyEdit';
import type { LocalCopy } from '@pado/core/sync/mergePulled';
import { rowKey } from '@pado/core/sync/syncRow';
import { readRows } from './content';
import { readCopies, storeCopies } from './copies';
import type { Writer } from './Database';
import { findOrphanedInsights } from './orphanedInsights';

async function saveEdits(writer: Writer, edits: Edit[]): Promise<void> {
  if (edits.length === 0) return;
  const copies = await readCopies(writer.sql, edits);
  const edited = edits.map((edit) => applyEdit(copies.get(rowKey(edit)), edit, writer));
  await storeCopies(writer, edited);
  writer.touch('edits');
  const losesNote = edited.some((copy) => hasNote(copies.get(rowKey(copy.row))) && !hasNote(copy));
  if (losesNote) await deleteOrphanedInsights(writer);
}

function hasNote(copy: LocalCopy | undefined): boolean {
  return Boolean(copy?.row.fields.note ?? copy?.row.sealed.note);
}

/** Deleting a note deletes what the AI wrote from it. */
export async function deleteOrphanedInsights(writer: Writer): Promise<void> {
  await deleteRows(writer, 'insight', await findOrphanedInsights(writer.sql));
}

/** Adds or replaces whole rows, and marks them for sync. */
export function putRows<Kind extends RowKind>(
  writer: Writer,
  kind: Kind,
  rows: readonly RowOf<Kind>[],
): Promise<void> {
  const edits = rows.map(({ id, ...fields }) => ({ kind, id, deleted: false, fields }));
  return saveEdits(writer, edits);
}

/** Changes some fields of a row. False means that the row is gone, and stays gone. */
export async function patchRow<Kind extends RowKind>(
  writer: Writer,
  kind: Kind,
  id: string,
  changes: Partial<RowOf<Kind>>,
): Promise<boolean> {
  const [row] = await readRows(writer.sql, kind, [id]);
  if (row) await putRows(writer, kind, [{ ...row, ...changes }]);
  return row !== undefined;
}

export function deleteRows(writer: Writer, kind: RowKind, ids: readonly string[]): Promise<void> {
  const edits = ids.map((id) => ({ kind, id, deleted: true, fields: {} }));
  return saveEdits(writer, edits);
}

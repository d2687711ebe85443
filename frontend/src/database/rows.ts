import type { RowKind, RowOf } from '@pado/core/model/rowKinds';
import { readRows, removeContent, storeContent } from './content';
import type { Writer } from './Database';

// An edit always outranks the version it was made on, whatever the phone's clock says.
const STAMP = `
  insert into row_versions (kind, id, updated_at, install_id, deleted, unsent)
  select ?, value, ?, ?, ?, 1 from json_each(?) where true
  on conflict do update set
    updated_at = max(excluded.updated_at, updated_at + 1),
    install_id = excluded.install_id,
    deleted = excluded.deleted,
    unsent = 1,
    locked = iif(excluded.deleted, null, locked),
    unknown = iif(excluded.deleted, null, unknown),
    rival = iif(excluded.deleted, null, rival)`;

async function stamp(
  writer: Writer,
  kind: RowKind,
  ids: readonly string[],
  deleted: boolean,
): Promise<void> {
  if (ids.length === 0) return;
  const { now, installId } = writer;
  await writer.run(STAMP, [kind, now, installId, Number(deleted), JSON.stringify(ids)]);
  writer.touch('versions');
}

/** Adds or replaces whole rows, and marks them for sync. */
export async function putRows<Kind extends RowKind>(
  writer: Writer,
  kind: Kind,
  rows: readonly RowOf<Kind>[],
): Promise<void> {
  const ids = rows.map((row) => row.id);
  await storeContent(writer, kind, rows);
  await stamp(writer, kind, ids, false);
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

export async function deleteRows(
  writer: Writer,
  kind: RowKind,
  ids: readonly string[],
): Promise<void> {
  await removeContent(writer, kind, ids);
  await stamp(writer, kind, ids, true);
}

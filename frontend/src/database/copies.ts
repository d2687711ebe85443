import { ROW_SCHEMAS, type RowKind } from '@pado/core/model/rowKinds';
import type { LocalCopy } from '@pado/core/sync/mergePulled';
import { contentOf, type KnownRow, rowKey } from '@pado/core/sync/syncRow';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { isOneOf, readRows, removeContent, storeContent } from './content';
import type { Sql, Writer } from './Database';
import { hasRivals, rowVersions } from './tables/rowVersions';
import { upsertMany } from './upsertMany';

// Sync works on whole copies. On disk each is split between its content table and `row_versions`.

type VersionRecord = typeof rowVersions.$inferSelect;

const VERSION_COLUMNS = Object.entries(getTableColumns(rowVersions));

function byKind<Row extends { kind: RowKind }>(rows: Row[]): [RowKind, Row[]][] {
  const kinds = new Set(rows.map((row) => row.kind));
  return [...kinds].map((kind) => [kind, rows.filter((row) => row.kind === kind)]);
}

const idsOf = (rows: { id: string }[]): string[] => rows.map((row) => row.id);

function nullIfEmpty<Value extends object>(value: Value): Value | null {
  return Object.keys(value).length > 0 ? value : null;
}

function toCopy(record: VersionRecord, content: object | undefined): LocalCopy {
  const { unsent, lineage, locked, unknown, rivals, ...header } = record;
  const fields = { ...unknown, ...content };
  const row = { ...header, lineage: lineage ?? {}, fields, sealed: locked ?? {} };
  return { row, unsent, rivals: rivals ?? [] };
}

function toRecord({ row, unsent, rivals }: LocalCopy): VersionRecord {
  const { kind, id, updatedAt, installId, deleted, lineage, fields, sealed } = row;
  const unknown = Object.entries(fields).filter(([name]) => !(name in ROW_SCHEMAS[kind].shape));
  return {
    kind,
    id,
    updatedAt,
    installId,
    deleted,
    unsent,
    lineage: nullIfEmpty(lineage),
    locked: nullIfEmpty(sealed),
    unknown: nullIfEmpty(Object.fromEntries(unknown)),
    rivals: nullIfEmpty(rivals),
  };
}

/** In order of kind, then id. */
export async function findCopies(
  sql: Sql,
  where: SQL | undefined,
  limit = -1,
): Promise<LocalCopy[]> {
  const records = await sql
    .select()
    .from(rowVersions)
    .where(where)
    .orderBy(rowVersions.kind, rowVersions.id)
    .limit(limit);
  const contents = new Map<string, object>();
  for (const [kind, ofKind] of byKind(records)) {
    for (const { id, ...fields } of await readRows(sql, kind, idsOf(ofKind))) {
      contents.set(rowKey({ kind, id }), fields);
    }
  }
  return records.map((record) => toCopy(record, contents.get(rowKey(record))));
}

export async function hasCopy(sql: Sql, where: SQL | undefined): Promise<boolean> {
  const found = await sql.select({ id: rowVersions.id }).from(rowVersions).where(where).limit(1);
  return found.length > 0;
}

/** This phone's copies of the given rows, by `rowKey`. */
export async function readCopies(
  sql: Sql,
  rows: Pick<KnownRow, 'kind' | 'id'>[],
): Promise<Map<string, LocalCopy>> {
  const copies = new Map<string, LocalCopy>();
  for (const [kind, ofKind] of byKind(rows)) {
    const isWanted = and(eq(rowVersions.kind, kind), isOneOf(rowVersions.id, idsOf(ofKind)));
    for (const copy of await findCopies(sql, isWanted)) copies.set(rowKey(copy.row), copy);
  }
  return copies;
}

export async function readEntryCopy(sql: Sql, id: string): Promise<LocalCopy | null> {
  const [copy] = (await readCopies(sql, [{ kind: 'entry', id }])).values();
  return copy ?? null;
}

/** The entries that have a conflict for the user to settle. */
export async function readConflictIds(sql: Sql): Promise<string[]> {
  return idsOf(await sql.select({ id: rowVersions.id }).from(rowVersions).where(hasRivals));
}

/** For copies whose content is already on disk. */
export async function storeVersions(writer: Writer, copies: LocalCopy[]): Promise<void> {
  await upsertMany(writer, rowVersions, VERSION_COLUMNS, copies.map(toRecord));
  if (copies.length > 0) writer.touch('versions');
}

export async function storeCopies(writer: Writer, copies: LocalCopy[]): Promise<void> {
  for (const [kind, rows] of byKind(copies.map((copy) => copy.row))) {
    await storeContent(writer, kind, rows.filter((row) => !row.deleted).map(contentOf));
    await removeContent(writer, kind, idsOf(rows.filter((row) => row.deleted)));
  }
  await storeVersions(writer, copies);
}

import type { RowKind } from '@pado/core/model/rowKinds';
import { PAGE_ROWS } from '@pado/core/sync/limits';
import type { LocalCopy } from '@pado/core/sync/mergePulled';
import type { KnownRow } from '@pado/core/sync/syncRow';
import { and, eq, sql as fragment } from 'drizzle-orm';
import { findCopies, hasCopy } from './copies';
import type { Sql, Writer } from './Database';
import { isUnsent, rowVersions } from './tables/rowVersions';

const { kind, id, updatedAt } = rowVersions;

/** Changes that the server is not yet known to hold, of one kind or of every kind. */
export async function countUnsent(sql: Sql, only?: RowKind): Promise<number> {
  return sql.$count(rowVersions, and(isUnsent, only && eq(kind, only)));
}

export function hasUnsent(sql: Sql): Promise<boolean> {
  return hasCopy(sql, isUnsent);
}

/** The next page of them, without those whose `rowKey` is in `except`. */
export function readUnsent(sql: Sql, except: string[]): Promise<LocalCopy[]> {
  const excluded = fragment`select value from json_each(${JSON.stringify(except)})`;
  const isWanted = and(isUnsent, fragment`${kind} || '/' || ${id} not in (${excluded})`);
  return findCopies(sql, isWanted, PAGE_ROWS);
}

export async function markAllUnsent(writer: Writer): Promise<void> {
  await writer.sql.update(rowVersions).set({ unsent: true });
  writer.touch('versions');
}

/** Does nothing to a row that has been edited since it was offered. */
export async function restamp(writer: Writer, offered: KnownRow, stamp: number): Promise<void> {
  await writer.sql
    .update(rowVersions)
    .set({ updatedAt: stamp })
    .where(and(eq(kind, offered.kind), eq(id, offered.id), eq(updatedAt, offered.updatedAt)));
  writer.touch('versions');
}

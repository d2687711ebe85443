import type { RowKind } from '@pado/core/model/rowKinds';
import type { KnownRow } from '@pado/core/sync/syncRow';
import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// SQLite uses a partial index only for a query that spells out the same condition.
export const isUnsent = sql`unsent = 1`;
export const isLocked = sql`locked is not null`;
export const hasRivals = sql`rivals is not null`;

/** What sync knows about each row, living or deleted. An empty JSON column is null. */
export const rowVersions = sqliteTable(
  'row_versions',
  {
    kind: text('kind').$type<RowKind>().notNull(),
    id: text('id').notNull(),
    updatedAt: integer('updated_at').notNull(),
    installId: text('install_id').notNull(),
    deleted: integer('deleted', { mode: 'boolean' }).notNull(),
    unsent: integer('unsent', { mode: 'boolean' }).notNull(),
    lineage: text('lineage', { mode: 'json' }).$type<KnownRow['lineage']>(),
    /** Envelopes that this phone has no key for, by part. */
    locked: text('locked', { mode: 'json' }).$type<KnownRow['sealed']>(),
    /** Fields written by a newer version of the app. */
    unknown: text('unknown', { mode: 'json' }).$type<KnownRow['fields']>(),
    /** The losing copies of an entry that was also changed on another phone. */
    rivals: text('rivals', { mode: 'json' }).$type<KnownRow[]>(),
  },
  (table) => [
    primaryKey({ columns: [table.kind, table.id] }),
    index('row_versions_unsent').on(table.kind, table.id).where(isUnsent),
    index('row_versions_locked').on(table.kind, table.id).where(isLocked),
    index('row_versions_rivals').on(table.id).where(hasRivals),
  ],
);

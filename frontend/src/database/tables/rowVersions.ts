import type { RowKind } from '@pado/core/model/rowKinds';
import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** What sync knows about each row, living or deleted. */
export const rowVersions = sqliteTable(
  'row_versions',
  {
    kind: text('kind').$type<RowKind>().notNull(),
    id: text('id').notNull(),
    updatedAt: integer('updated_at').notNull(),
    installId: text('install_id').notNull(),
    deleted: integer('deleted', { mode: 'boolean' }).notNull(),
    unsent: integer('unsent', { mode: 'boolean' }).notNull(),
    /** Envelopes that this phone has no key for. */
    locked: text('locked', { mode: 'json' }),
    /** Fields written by a newer version of the app. */
    unknown: text('unknown', { mode: 'json' }),
    /** The losing copy of a row that was also changed on another phone. */
    rival: text('rival', { mode: 'json' }),
  },
  (table) => [
    primaryKey({ columns: [table.kind, table.id] }),
    index('row_versions_unsent')
      .on(table.kind, table.id)
      .where(sql`unsent = 1`),
  ],
);

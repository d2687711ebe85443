import { isNotNull } from 'drizzle-orm';
import { bigint, index, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { bytes, instant } from '../columns';
import { owner } from '../owner';

/** The latest version of every synced row, of every kind. */
export const syncRows = pgTable(
  'sync_rows',
  {
    userId: owner(),
    kind: text().notNull(),
    id: text().notNull(),
    /** Its place in the user's sequence of changes. */
    position: bigint({ mode: 'number' }).notNull(),
    updatedAt: instant().notNull(),
    installId: text().notNull(),
    sealedBody: bytes().notNull(),
    /** Set on a tombstone, until it has been purged. */
    purgeAt: instant(),
  },
  (table) => [
    primaryKey({ name: 'sync_rows_key', columns: [table.userId, table.kind, table.id] }),
    uniqueIndex('sync_rows_position').on(table.userId, table.position),
    index('sync_rows_purge').on(table.purgeAt).where(isNotNull(table.purgeAt)),
  ],
);

/** One for each push that changed something. A cursor proves its history by quoting a token. */
export const syncPushes = pgTable(
  'sync_pushes',
  {
    userId: owner(),
    position: bigint({ mode: 'number' }).notNull(),
    token: uuid().notNull(),
    /** The size of all the user's rows after this push, so that the quota needs no sum. */
    accountBytes: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ name: 'sync_pushes_key', columns: [table.userId, table.position] })],
);

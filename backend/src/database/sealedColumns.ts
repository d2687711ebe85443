import { type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { users } from './tables/account';
import { supportTickets } from './tables/support';
import { syncRows } from './tables/sync';

export interface SealedColumn {
  column: PgColumn;
  /** Finds one row, by an index. */
  key: PgColumn[];
  /** What a value is bound to, given the first columns of `key`. */
  contextOf: (...key: string[]) => string;
}

/** Every column that `keys.seal` writes. One left out would be lost when a key is retired. */
export const SEALED = {
  email: {
    column: users.sealedEmail,
    key: [users.id],
    contextOf: (userId) => `email:${userId}`,
  },
  ticket: {
    column: supportTickets.sealedRequest,
    key: [supportTickets.userId, supportTickets.id],
    contextOf: (userId, id) => `ticket:${userId}:${id}`,
  },
  syncRow: {
    column: syncRows.sealedBody,
    key: [syncRows.userId, syncRows.kind, syncRows.id],
    contextOf: (userId) => `sync:${userId}`,
  },
} satisfies Record<string, SealedColumn>;

export const keyVersionOf = (column: PgColumn): SQL => sql`get_byte(${column}, 0)`;

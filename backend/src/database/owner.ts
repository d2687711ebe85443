import type { NotNull } from 'drizzle-orm';
import { type PgUUIDBuilderInitial, uuid } from 'drizzle-orm/pg-core';
import { users } from './tables/account';

/** The `userId` column of every row that belongs to a user: it goes when the account does. */
export const owner = (): NotNull<PgUUIDBuilderInitial<''>> =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

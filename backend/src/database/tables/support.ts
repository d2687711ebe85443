import { boolean, index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { bytes, instant } from '../columns';
import { owner } from '../owner';

export const supportTickets = pgTable(
  'support_tickets',
  {
    id: uuid().primaryKey(),
    userId: owner(),
    /** The subject, the message and the reply address. */
    sealedRequest: bytes().notNull(),
    priority: boolean().notNull(),
    createdAt: instant().notNull(),
    /** When to try mailing it again. Null once the SMTP server has taken it. */
    retryAt: instant(),
  },
  (table) => [
    index('support_tickets_user').on(table.userId),
    index('support_tickets_retry').on(table.retryAt),
  ],
);

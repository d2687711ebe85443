import { date, integer, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { owner } from '../owner';

export const aiUsage = pgTable(
  'ai_usage',
  {
    userId: owner(),
    localDate: date().notNull(),
    /** Calls that were answered, and those still in flight. */
    calls: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.localDate] })],
);

import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const localValues = sqliteTable('local_values', {
  name: text('name').primaryKey(),
  value: text('value', { mode: 'json' }),
});

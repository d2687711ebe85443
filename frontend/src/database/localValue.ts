import { eq } from 'drizzle-orm';
import type { Sql, Topic, Writer } from './Database';
import { localValues } from './tables/localValues';

/** A small JSON value that belongs to one account on one phone, and never syncs. */
export interface LocalValue<Value> {
  topic: Topic;
  read: (sql: Sql) => Promise<Value>;
  write: (writer: Writer, value: Value) => Promise<void>;
}

export function defineLocalValue<Value>(name: string, initial: Value): LocalValue<Value> {
  const topic: Topic = `local:${name}`;
  return {
    topic,
    read: async (sql) => {
      const [row] = await sql.select().from(localValues).where(eq(localValues.name, name));
      return row ? (row.value as Value) : initial;
    },
    write: async (writer, value) => {
      await writer.sql
        .insert(localValues)
        .values({ name, value })
        .onConflictDoUpdate({ target: localValues.name, set: { value } });
      writer.touch(topic);
    },
  };
}

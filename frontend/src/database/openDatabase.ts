import { drizzle } from 'drizzle-orm/sqlite-proxy';
import { v4 as uuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import type { Clock } from '../device/Clock';
import type { SqlConnection, SqlValue } from '../device/Sql';
import { createQueue } from './createQueue';
import type { Database, Sql, Topic, Writer } from './Database';
import { defineLocalValue } from './localValue';
import { migrate } from './migrate';
import migrations from './migrations.json';
import { inTransaction } from './transaction';

interface Listener {
  topics: readonly Topic[] | 'anything';
  notify: (touched: ReadonlySet<Topic>) => void;
}

interface Mirror {
  topic: Topic;
  /** Reads inside the transaction, and returns the step that publishes after it commits. */
  prepare: () => Promise<() => void>;
}

const savedInstallId = defineLocalValue<string | null>('installId', null);

function builderOn(connection: SqlConnection): Sql {
  return drizzle(async (statement, params, method) => {
    const rows = await connection.execute(statement, params as SqlValue[]);
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });
}

export async function openDatabase(connection: SqlConnection, clock: Clock): Promise<Database> {
  await migrate(connection, migrations);
  const sql = builderOn(connection);
  const knownInstallId = await savedInstallId.read(sql);
  const installId = knownInstallId ?? uuid();
  // One connection cannot keep two transactions apart, so every call waits its turn.
  const enqueue = createQueue();
  const listeners = new Set<Listener>();
  const mirrors: Mirror[] = [];

  async function commit<Result>(change: (writer: Writer) => Promise<Result>): Promise<Result> {
    const touched = new Set<Topic>();
    const publishers: (() => void)[] = [];
    const result = await inTransaction(connection, async () => {
      const outcome = await change({
        sql,
        run: (statement, params) => connection.execute(statement, params),
        now: clock.now(),
        installId,
        touch: (topic) => touched.add(topic),
      });
      for (const { topic, prepare } of mirrors) {
        if (touched.has(topic)) publishers.push(await prepare());
      }
      return outcome;
    });
    for (const publish of publishers) publish();
    for (const { topics, notify } of [...listeners]) {
      if (topics === 'anything' || topics.some((topic) => touched.has(topic))) notify(touched);
    }
    return result;
  }

  if (knownInstallId === null) await commit((writer) => savedInstallId.write(writer, installId));

  return {
    installId,
    read: (query) => enqueue(() => query(sql)),
    write: (change) => enqueue(() => commit(change)),
    onChange: (topics, notify) => {
      const listener = { topics, notify };
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    mirror: (topic, query) =>
      enqueue(async () => {
        const first = await query(sql);
        const store = createStore(() => first);
        const prepare = async (): Promise<() => void> => {
          const value = await query(sql);
          return () => store.setState(() => value, true);
        };
        mirrors.push({ topic, prepare });
        return store;
      }),
    close: () => enqueue(connection.close),
    erase: () => enqueue(connection.erase),
  };
}

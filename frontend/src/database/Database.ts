import type { RowKind } from '@pado/core/model/rowKinds';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqlValue } from '../device/Sql';
import type { Unsubscribe, Watched } from '../device/Watched';

export type Sql = SqliteRemoteDatabase;

/**
 * What a write changed: a kind of row, the rows' sync state, or one local value. `edits` is any
 * row changed on this phone, as opposed to pulled.
 */
export type Topic = RowKind | 'versions' | 'edits' | `local:${string}`;

/** One open transaction. */
export interface Writer {
  sql: Sql;
  /** Runs a statement without the query builder, which is slow on thousands of rows. */
  run: (statement: string, params: SqlValue[]) => Promise<unknown>;
  now: number;
  installId: string;
  touch: (topic: Topic) => void;
}

/** One account's store. Calls run one at a time, so never start one from inside another. */
export interface Database {
  installId: string;
  read: <Result>(query: (sql: Sql) => Promise<Result>) => Promise<Result>;
  write: <Result>(change: (writer: Writer) => Promise<Result>) => Promise<Result>;
  onChange: (
    topics: readonly Topic[] | 'anything',
    listener: (touched: ReadonlySet<Topic>) => void,
  ) => Unsubscribe;
  /** Keeps a small result in memory. It is current by the time a write resolves. */
  mirror: <Value>(topic: Topic, query: (sql: Sql) => Promise<Value>) => Promise<Watched<Value>>;
  close: () => Promise<void>;
  erase: () => Promise<void>;
}

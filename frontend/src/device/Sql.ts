export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Rows come back positionally. */
  execute: (sql: string, params: SqlValue[]) => Promise<SqlValue[][]>;
  close: () => Promise<void>;
  /** Closes the database and deletes its file. */
  erase: () => Promise<void>;
}

export interface SqlDriver {
  /** The key is 32 random bytes, in hexadecimal. */
  open: (name: string, encryptionKey: string) => Promise<SqlConnection>;
}

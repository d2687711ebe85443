export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Rows come back positionally, and only when `wantRows` is set. */
  execute: (sql: string, params: SqlValue[], wantRows: boolean) => Promise<SqlValue[][]>;
  close: () => Promise<void>;
  /** Closes the database and deletes its file. */
  erase: () => Promise<void>;
}

export interface SqlDriver {
  open: (name: string, encryptionKey: string) => Promise<SqlConnection>;
}

import type { Database } from '@sqlite.org/sqlite-wasm';

/** The statements that make the same database again. */
export function dumpSqlite(database: Database): string {
  const values = (query: string): string[] => database.selectValues(query).map(String);

  function insertsOf(table: string): string[] {
    const columns = values(`select name from pragma_table_info('${table}')`);
    const row = columns.map((column) => `quote("${column}")`).join(` || ', ' || `);
    return values(`select 'INSERT INTO ${table} VALUES (' || ${row} || ')' from ${table}`);
  }

  const statements = [
    ...values('select sql from sqlite_schema where sql is not null'),
    ...values("select name from sqlite_schema where type = 'table'").flatMap(insertsOf),
    `PRAGMA user_version = ${values('pragma user_version').join()}`,
  ];
  return statements.map((statement) => `${statement};\n`).join('');
}

import type { SqlConnection } from '../device/Sql';
import { inTransaction } from './transaction';

/** Applies the pending migrations, each whole or not at all. */
export async function migrate(connection: SqlConnection, migrations: string[][]): Promise<void> {
  const [row] = await connection.execute('pragma user_version', []);
  let version = Number(row?.[0]);
  if (version > migrations.length) throw new Error('The database is from a newer version of Pado.');

  for (const statements of migrations.slice(version)) {
    version += 1;
    await inTransaction(connection, async () => {
      for (const statement of [...statements, `pragma user_version = ${version}`]) {
        await connection.execute(statement, []);
      }
    });
  }
}

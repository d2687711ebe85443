import type { SqlConnection } from '../device/Sql';

export async function inTransaction<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('begin immediate', []);
  try {
    const result = await work();
    await connection.execute('commit', []);
    return result;
  } catch (error) {
    // A full disk has already rolled back, and refuses a second rollback.
    await connection.execute('rollback', []).catch(() => undefined);
    throw error;
  }
}

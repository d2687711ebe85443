import type { SqlConnection } from '../device/Sql';

export async function inTransaction<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('begin immediate', [], false);
  try {
    const result = await work();
    await connection.execute('commit', [], false);
    return result;
  } catch (error) {
    // A full disk has already rolled back, and refuses a second rollback.
    await connection.execute('rollback', [], false).catch(() => undefined);
    throw error;
  }
}

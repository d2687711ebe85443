import { pullRows, pushRows } from '@pado/core/api/sync';
import { eq } from 'drizzle-orm';
import { syncPushes, syncRows } from '../../backend/src/database/tables/sync';
import { purgeTombstones } from '../../backend/src/services/sync/purgeTombstones';

/** Saves one user's sync tables, and returns the step that puts them back as a restore would. */
async function backUpSync({ db }, userId) {
  const tables = [syncRows, syncPushes];
  const saved = await Promise.all(
    tables.map((table) => db.select().from(table).where(eq(table.userId, userId))),
  );
  return async () => {
    for (const [index, table] of tables.entries()) {
      await db.delete(table).where(eq(table.userId, userId));
      if (saved[index].length > 0) await db.insert(table).values(saved[index]);
    }
  };
}

/** A new account on the real server, behind the same calls as the in-memory stand-in. */
export async function realSyncServer(server) {
  const { token, profile } = await server.signUp();
  return {
    push: (input) => server.call(pushRows, input, token),
    pull: (input) => server.call(pullRows, input, token),
    purge: () => purgeTombstones(server.dependencies),
    backUp: () => backUpSync(server.dependencies, profile.id),
  };
}

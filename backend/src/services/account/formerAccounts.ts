import { hash, randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../../database/connection';
import { deletedAccounts, users } from '../../database/tables/account';

/** PostgreSQL reads an id in either case as the same one. */
const hashId = (userId: string): Buffer => hash('sha256', userId.toLowerCase(), 'buffer');

export async function recordDeletion(tx: Queryable, userId: string): Promise<void> {
  await tx
    .insert(deletedAccounts)
    .values({ idHash: hashId(userId) })
    .onConflictDoNothing();
}

export async function wasDeleted(db: Queryable, userId: string): Promise<boolean> {
  return (await db.$count(deletedAccounts, eq(deletedAccounts.idHash, hashId(userId)))) > 0;
}

/**
 * An id that is neither in use nor deleted was lost when a backup was restored. It is given again,
 * because the phone's database and every envelope are bound to it.
 */
export async function idForNewAccount(db: Queryable, formerId?: string): Promise<string> {
  // In this order, an account that is being deleted is found in one table or the other.
  const isLost =
    formerId &&
    (await db.$count(users, eq(users.id, formerId))) === 0 &&
    !(await wasDeleted(db, formerId));
  return isLost ? formerId.toLowerCase() : randomUUID();
}

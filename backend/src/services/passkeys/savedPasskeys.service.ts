import type { SavedPasskey } from '@pado/core/api/passkeys';
import { and, eq } from 'drizzle-orm';
import { type Database, type Queryable, transaction } from '../../database/connection';
import { users } from '../../database/tables/account';
import { passkeys } from '../../database/tables/auth';
import { ApiError } from '../../http/ApiError';

export function readPasskeys(db: Queryable, userId: string): Promise<SavedPasskey[]> {
  return db
    .select({ id: passkeys.id, phoneName: passkeys.phoneName, createdAt: passkeys.createdAt })
    .from(passkeys)
    .where(eq(passkeys.userId, userId))
    .orderBy(passkeys.createdAt);
}

export function deletePasskey(db: Database, userId: string, id: string): Promise<void> {
  return transaction(db, async (tx) => {
    // The lock keeps two phones from each removing one of the last two.
    const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
    await tx.delete(passkeys).where(and(eq(passkeys.userId, userId), eq(passkeys.id, id)));
    if (!user?.emailHash && (await readPasskeys(tx, userId)).length === 0) {
      throw new ApiError('invalid_request', 'This passkey is the only way to sign in.');
    }
  });
}

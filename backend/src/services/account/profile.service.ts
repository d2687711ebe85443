import { type Profile, tierAt } from '@pado/core/model/profile';
import { eq } from 'drizzle-orm';
import { users } from '../../database/tables/account';
import { passkeys } from '../../database/tables/auth';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { openEmail } from './storedEmail';

export async function readProfile({ db, keys, now }: Dependencies, id: string): Promise<Profile> {
  const [found] = await db
    .select({ user: users, passkeyCount: db.$count(passkeys, eq(passkeys.userId, id)) })
    .from(users)
    .where(eq(users.id, id));
  if (!found) throw new ApiError('account_deleted', 'This account was just deleted.');

  const { sealedEmail, premiumUntil, createdAt } = found.user;
  return {
    id,
    email: sealedEmail && openEmail(keys, id, sealedEmail),
    hasPasskey: found.passkeyCount > 0,
    tier: tierAt(premiumUntil, now()),
    premiumUntil,
    createdAt,
  };
}

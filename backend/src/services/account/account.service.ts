import type { setEmail } from '@pado/core/api/account';
import { eq } from 'drizzle-orm';
import { transaction } from '../../database/connection';
import { users } from '../../database/tables/account';
import { deletedTokens, emailCodes, passkeyChallenges, sessions } from '../../database/tables/auth';
import type { Dependencies } from '../../dependencies';
import { describeError } from '../../describeError';
import { ApiError } from '../../http/ApiError';
import type { InputOf } from '../../http/route';
import { redeemCode } from '../auth/emailCodes.service';
import { forgetLimits } from '../limits/limits.service';
import { readSettings } from '../sync/readSettings';
import { ADDRESS_CHANGE_MAIL } from './addressChangeMail';
import { recordDeletion } from './formerAccounts';
import { readProfile } from './profile.service';
import { emailColumns, hashEmail, openEmail } from './storedEmail';

const UNIQUE_VIOLATION = '23505';

/** Only someone who has just proved the mailbox learns that it has an account. */
export async function changeEmail(
  dependencies: Dependencies,
  userId: string,
  proof: InputOf<typeof setEmail>,
): Promise<void> {
  const { db, keys } = dependencies;
  await redeemCode(dependencies, proof);
  const { email: oldEmail } = await readProfile(dependencies, userId);
  try {
    const address = emailColumns(keys, userId, proof.email);
    await db.update(users).set(address).where(eq(users.id, userId));
  } catch (error) {
    if (describeError(error).code !== UNIQUE_VIOLATION) throw error;
    throw new ApiError('email_taken', 'Another account uses this address.');
  }
  if (oldEmail && oldEmail !== proof.email) await tellOldAddress(dependencies, userId, oldEmail);
}

/** Never rejects: a mailbox that has closed is a common reason for the change. */
async function tellOldAddress(
  dependencies: Dependencies,
  userId: string,
  to: string,
): Promise<void> {
  const { mailer, site, logger } = dependencies;
  try {
    const { locale } = await readSettings(dependencies, userId);
    const notice = ADDRESS_CHANGE_MAIL[locale ?? 'en'](userId);
    await mailer.send({ to, replyTo: site.supportEmail, ...notice });
  } catch (error) {
    logger.warn({ error: describeError(error) }, 'old address not told');
  }
}

/** The user's own rows cascade. What is removed by hand here can exist without an account. */
export function eraseAccount(dependencies: Dependencies, userId: string): Promise<void> {
  const { db, keys } = dependencies;
  return transaction(db, async (tx) => {
    // The lock keeps a phone from signing in between the copy of the tokens and the deletion.
    const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('update');
    if (!user) return;

    const tokens = tx
      .select({ tokenHash: sessions.tokenHash })
      .from(sessions)
      .where(eq(sessions.userId, userId));
    await tx.insert(deletedTokens).select(tokens);
    await recordDeletion(tx, userId);
    await tx.delete(users).where(eq(users.id, userId));
    await tx.delete(passkeyChallenges).where(eq(passkeyChallenges.userId, userId));
    await forgetLimits(dependencies, tx, userId);

    if (user.sealedEmail) {
      const email = openEmail(keys, userId, user.sealedEmail);
      await tx.delete(emailCodes).where(eq(emailCodes.emailHash, hashEmail(keys, email)));
      await forgetLimits(dependencies, tx, email);
    }
  });
}

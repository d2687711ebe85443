import { randomInt, timingSafeEqual } from 'node:crypto';
import {
  EMAIL_CODE_DIGITS,
  EMAIL_CODE_MINUTES,
  type requestEmailCode,
  type SignIn,
  type verifyEmailCode,
} from '@pado/core/api/auth';
import { MINUTE_MS } from '@pado/core/time/localTime';
import { and, eq, gt, sql } from 'drizzle-orm';
import { users } from '../../database/tables/account';
import { emailCodes } from '../../database/tables/auth';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import type { InputOf } from '../../http/route';
import type { Keys } from '../../keys';
import { idForNewAccount } from '../account/formerAccounts';
import { emailColumns, hashEmail } from '../account/storedEmail';
import { refundLimit, spendLimit } from '../limits/limits.service';
import { CODE_MAIL } from './codeMail';
import { startSession } from './sessions.service';

const TRIES_PER_CODE = 5;
const ADDRESS_LIMITS = ['codesPerAddress', 'dailyCodesPerAddress'] as const;

const hashCode = (keys: Keys, email: string, code: string): Buffer =>
  keys.hash('email-code', `${email}:${code}`);

const refuseCode = (): ApiError =>
  new ApiError('code_refused', 'The code is wrong, used or expired.');

/** Never looks at the accounts, so neither the reply nor its timing tells whether one exists. */
export async function sendCode(
  dependencies: Dependencies,
  { email, locale }: InputOf<typeof requestEmailCode>,
): Promise<void> {
  const { db, keys, mailer, now } = dependencies;
  for (const limit of ADDRESS_LIMITS) await spendLimit(dependencies, limit, email);

  const code = String(randomInt(10 ** EMAIL_CODE_DIGITS)).padStart(EMAIL_CODE_DIGITS, '0');
  await mailer.send({ to: email, ...CODE_MAIL[locale](code) }).catch(async (cause: unknown) => {
    for (const limit of ADDRESS_LIMITS) await refundLimit(dependencies, limit, email);
    throw new ApiError('mail_unavailable', 'The code could not be mailed.', { cause });
  });

  // Only now: a code that was not counted must neither be open to guesses nor cancel the last.
  const fresh = {
    codeHash: hashCode(keys, email, code),
    triesLeft: TRIES_PER_CODE,
    expiresAt: now() + EMAIL_CODE_MINUTES * MINUTE_MS,
  };
  await db
    .insert(emailCodes)
    .values({ emailHash: hashEmail(keys, email), ...fresh })
    .onConflictDoUpdate({ target: emailCodes.emailHash, set: fresh });
}

/** Proves that the caller reads that mailbox, and uses the code up. */
export async function redeemCode(
  { db, keys, now }: Dependencies,
  { email, code }: { email: string; code: string },
): Promise<void> {
  const isForAddress = eq(emailCodes.emailHash, hashEmail(keys, email));
  const codeHash = hashCode(keys, email, code);

  // The try is counted before the comparison, so guesses sent together get no extra ones.
  const [pending] = await db
    .update(emailCodes)
    .set({ triesLeft: sql`${emailCodes.triesLeft} - 1` })
    .where(and(isForAddress, gt(emailCodes.triesLeft, 0), gt(emailCodes.expiresAt, now())))
    .returning();
  if (!pending || !timingSafeEqual(pending.codeHash, codeHash)) throw refuseCode();

  const used = await db
    .delete(emailCodes)
    .where(and(isForAddress, eq(emailCodes.codeHash, codeHash)));
  if (!used.rowCount) throw refuseCode();
}

export async function signInWithCode(
  dependencies: Dependencies,
  { email, code, phoneName, formerId }: InputOf<typeof verifyEmailCode>,
): Promise<SignIn> {
  const { db, keys, now } = dependencies;
  await redeemCode(dependencies, { email, code });

  const newId = await idForNewAccount(db, formerId);
  // The update changes nothing: it makes one statement return the account, new or not.
  const [account] = await db
    .insert(users)
    .values({ id: newId, ...emailColumns(keys, newId, email), createdAt: now() })
    .onConflictDoUpdate({ target: users.emailHash, set: { createdAt: sql`${users.createdAt}` } })
    .returning({ id: users.id });
  const userId = account?.id ?? newId;
  return startSession(dependencies, { userId, isNew: userId === newId, phoneName });
}

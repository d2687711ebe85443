import { randomBytes } from 'node:crypto';
import type { CreationOptions, RequestOptions } from '@pado/core/api/passkeys';
import { MINUTE_MS } from '@pado/core/time/localTime';
import { and, eq, gt } from 'drizzle-orm';
import { passkeyChallenges } from '../../database/tables/auth';
import type { Dependencies } from '../../dependencies';
import { idForNewAccount } from '../account/formerAccounts';
import { readProfile } from '../account/profile.service';
import { ALGORITHMS, relyingPartyId } from './relyingParty';
import { readPasskeys } from './savedPasskeys.service';

const CHALLENGE_BYTES = 32;
const CHALLENGE_MS = 5 * MINUTE_MS;

async function issueChallenge(
  { db, now }: Dependencies,
  userId: string | null,
): Promise<{ challenge: string; timeout: number }> {
  const challenge = randomBytes(CHALLENGE_BYTES).toString('base64url');
  await db.insert(passkeyChallenges).values({ challenge, userId, expiresAt: now() + CHALLENGE_MS });
  return { challenge, timeout: CHALLENGE_MS };
}

/** Uses a challenge up. Gives nothing for one that is unknown, used or expired. */
export async function redeemChallenge(
  { db, now }: Dependencies,
  challenge: string,
): Promise<{ userId: string | null } | undefined> {
  const [issued] = await db
    .delete(passkeyChallenges)
    .where(and(eq(passkeyChallenges.challenge, challenge), gt(passkeyChallenges.expiresAt, now())))
    .returning({ userId: passkeyChallenges.userId });
  return issued;
}

/** Without an account, the passkey is made for an id that the new account will take. */
export async function creationOptions(
  dependencies: Dependencies,
  accountId?: string,
  formerId?: string,
): Promise<CreationOptions> {
  const userId = accountId ?? (await idForNewAccount(dependencies.db, formerId));
  const profile = accountId ? await readProfile(dependencies, accountId) : null;
  const saved = accountId ? await readPasskeys(dependencies.db, accountId) : [];
  // The suffix tells two accounts without an address apart in the phone's list of passkeys.
  const name = profile?.email ?? `Pado ${userId.slice(0, 4).toUpperCase()}`;

  return {
    ...(await issueChallenge(dependencies, userId)),
    rp: { id: relyingPartyId(dependencies.site), name: 'Pado' },
    user: { id: Buffer.from(userId).toString('base64url'), name, displayName: name },
    pubKeyCredParams: ALGORITHMS.map((alg) => ({ type: 'public-key', alg })),
    excludeCredentials: saved.map(({ id }) => ({ type: 'public-key', id })),
    authenticatorSelection: {
      residentKey: 'required',
      requireResidentKey: true,
      userVerification: 'required',
    },
    attestation: 'none',
  };
}

/** Names no passkey, so the phone offers its own and the reply reveals no account. */
export async function requestOptions(dependencies: Dependencies): Promise<RequestOptions> {
  return {
    ...(await issueChallenge(dependencies, null)),
    rpId: relyingPartyId(dependencies.site),
    userVerification: 'required',
  };
}

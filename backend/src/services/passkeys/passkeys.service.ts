import type { SignIn } from '@pado/core/api/auth';
import type { registerPasskey, verifyPasskey } from '@pado/core/api/passkeys';
import { eq } from 'drizzle-orm';
import { type Queryable, transaction } from '../../database/connection';
import { users } from '../../database/tables/account';
import { passkeys } from '../../database/tables/auth';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import type { InputOf } from '../../http/route';
import { startSession } from '../auth/sessions.service';
import { redeemChallenge } from './challenges.service';
import { verifyAssertion, verifyAttestation } from './verifyResponses';

type Registration = InputOf<typeof registerPasskey>;
type Passkey = typeof passkeys.$inferInsert;

function refuse(cause?: unknown): never {
  throw new ApiError('passkey_refused', 'The passkey could not be verified.', { cause });
}

async function acceptRegistration(
  dependencies: Dependencies,
  { credential: attestation, phoneName }: Registration,
): Promise<Passkey> {
  const { site, now } = dependencies;
  const { challenge, credential } = await verifyAttestation(site, attestation).catch(refuse);
  const issued = await redeemChallenge(dependencies, challenge);
  return {
    id: credential.id,
    userId: issued?.userId ?? refuse(),
    publicKey: Buffer.from(credential.publicKey),
    counter: credential.counter,
    phoneName: phoneName || null,
    createdAt: now(),
  };
}

async function insertPasskey(db: Queryable, passkey: Passkey): Promise<void> {
  const { rowCount } = await db.insert(passkeys).values(passkey).onConflictDoNothing();
  if (!rowCount) refuse();
}

export async function signUpWithPasskey(
  dependencies: Dependencies,
  registration: Registration,
): Promise<SignIn> {
  const passkey = await acceptRegistration(dependencies, registration);
  const { userId, createdAt } = passkey;
  await transaction(dependencies.db, async (tx) => {
    const made = await tx.insert(users).values({ id: userId, createdAt }).onConflictDoNothing();
    if (!made.rowCount) refuse();
    await insertPasskey(tx, passkey);
  });
  return startSession(dependencies, { userId, isNew: true, phoneName: registration.phoneName });
}

export async function attachPasskey(
  dependencies: Dependencies,
  userId: string,
  registration: Registration,
): Promise<void> {
  const passkey = await acceptRegistration(dependencies, registration);
  if (passkey.userId !== userId) refuse();
  await insertPasskey(dependencies.db, passkey);
}

export async function signInWithPasskey(
  dependencies: Dependencies,
  { credential: assertion, phoneName }: InputOf<typeof verifyPasskey>,
): Promise<SignIn> {
  const { db, site } = dependencies;
  const isThatPasskey = eq(passkeys.id, assertion.id);
  const [saved] = await db.select().from(passkeys).where(isThatPasskey);
  if (!saved) throw new ApiError('not_found', 'This passkey belongs to no account.');

  const credential = { ...saved, publicKey: new Uint8Array(saved.publicKey) };
  const { challenge, counter } = await verifyAssertion(site, assertion, credential).catch(refuse);
  const issued = await redeemChallenge(dependencies, challenge);
  if (!issued || issued.userId) refuse();

  await db.update(passkeys).set({ counter }).where(isThatPasskey);
  return startSession(dependencies, { userId: saved.userId, isNew: false, phoneName });
}

import { hash, randomBytes, randomUUID } from 'node:crypto';
import type { Phone } from '@pado/core/api/account';
import type { SignIn } from '@pado/core/api/auth';
import { type Tier, tierAt } from '@pado/core/model/profile';
import { HOUR_MS } from '@pado/core/time/localTime';
import { and, desc, eq, sql } from 'drizzle-orm';
import { type Database, prepared } from '../../database/connection';
import { users } from '../../database/tables/account';
import { deletedTokens, sessions } from '../../database/tables/auth';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { readProfile } from '../account/profile.service';

const TOKEN_BYTES = 32;
const LAST_SEEN_PRECISION_MS = HOUR_MS;

export interface User {
  id: string;
  tier: Tier;
  sessionId: string;
}

/** A token is too random to guess, so a plain hash protects it. */
const hashToken = (token: string): Buffer => hash('sha256', token, 'buffer');

const findSession = prepared((db) =>
  db
    .select({
      id: sessions.id,
      userId: sessions.userId,
      lastSeenAt: sessions.lastSeenAt,
      premiumUntil: users.premiumUntil,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session'),
);

const signInAgain = (): ApiError => new ApiError('unauthenticated', 'Sign in to continue.');

async function explainUnknown(db: Database, tokenHash: Buffer): Promise<ApiError> {
  const wasDeleted = await db.$count(deletedTokens, eq(deletedTokens.tokenHash, tokenHash));
  return wasDeleted ? new ApiError('account_deleted', 'This account was deleted.') : signInAgain();
}

export async function authenticate({ db, now }: Dependencies, authorization = ''): Promise<User> {
  const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  if (!token) throw signInAgain();

  const tokenHash = hashToken(token);
  const [session] = await findSession(db).execute({ tokenHash });
  if (!session) throw await explainUnknown(db, tokenHash);

  const time = now();
  if (time - session.lastSeenAt > LAST_SEEN_PRECISION_MS) {
    await db.update(sessions).set({ lastSeenAt: time }).where(eq(sessions.tokenHash, tokenHash));
  }
  return { id: session.userId, tier: tierAt(session.premiumUntil, time), sessionId: session.id };
}

export async function startSession(
  dependencies: Dependencies,
  { userId, isNew, phoneName }: { userId: string; isNew: boolean; phoneName?: string },
): Promise<SignIn> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  const time = dependencies.now();
  await dependencies.db.insert(sessions).values({
    tokenHash: hashToken(token),
    id: randomUUID(),
    userId,
    phoneName: phoneName || null,
    createdAt: time,
    lastSeenAt: time,
  });
  return { token, profile: await readProfile(dependencies, userId), isNew };
}

export function readSessions({ db }: Dependencies, user: User): Promise<Phone[]> {
  const isCurrent = eq(sessions.id, user.sessionId).mapWith(Boolean);
  return db
    .select({
      id: sessions.id,
      name: sessions.phoneName,
      lastSeenAt: sessions.lastSeenAt,
      isCurrent,
    })
    .from(sessions)
    .where(eq(sessions.userId, user.id))
    .orderBy(desc(isCurrent), desc(sessions.lastSeenAt));
}

export async function endSession(
  { db }: Dependencies,
  userId: string,
  sessionId: string,
): Promise<void> {
  await db.delete(sessions).where(and(eq(sessions.userId, userId), eq(sessions.id, sessionId)));
}

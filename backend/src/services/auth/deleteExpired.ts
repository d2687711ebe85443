import { DAY_MS } from '@pado/core/time/localTime';
import { lte } from 'drizzle-orm';
import { emailCodes, passkeyChallenges, sessions } from '../../database/tables/auth';
import { rateLimits } from '../../database/tables/server';
import type { Dependencies } from '../../dependencies';

const UNUSED_SESSION_MS = 365 * DAY_MS;

export async function deleteExpired({ db, now }: Dependencies): Promise<void> {
  for (const table of [emailCodes, passkeyChallenges, rateLimits]) {
    await db.delete(table).where(lte(table.expiresAt, now()));
  }
  await db.delete(sessions).where(lte(sessions.lastSeenAt, now() - UNUSED_SESSION_MS));
}

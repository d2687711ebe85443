import { lte } from 'drizzle-orm';
import { emailCodes, passkeyChallenges } from '../../database/tables/auth';
import { rateLimits } from '../../database/tables/server';
import type { Dependencies } from '../../dependencies';

export async function deleteExpired({ db, now }: Dependencies): Promise<void> {
  for (const table of [emailCodes, passkeyChallenges, rateLimits]) {
    await db.delete(table).where(lte(table.expiresAt, now()));
  }
}

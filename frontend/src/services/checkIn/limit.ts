import { FREE_CHECK_INS_PER_DAY, type Tier } from '@pado/core/model/profile';
import type { LocalDate } from '@pado/core/time/localTime';
import type { Sql } from '../../database/Database';
import { countCheckInsOn } from '../../database/entries';
import { currentTier } from '../account/profile';
import type { Session } from '../session/Session';
import { today } from '../time';

export async function readAllowance(sql: Sql, tier: Tier, date: LocalDate): Promise<number> {
  if (tier === 'premium') return Infinity;
  // Two offline phones can pass the limit together.
  return Math.max(0, FREE_CHECK_INS_PER_DAY - (await countCheckInsOn(sql, date)));
}

/** How many more check-ins a date allows. Infinity on premium. */
export function checkInsLeft(
  session: Session,
  date: LocalDate = today(session.device.clock),
): Promise<number> {
  return session.db.read((sql) => readAllowance(sql, currentTier(session), date));
}

import { ne } from 'drizzle-orm';
import { listLatestEntries } from '../../database/entries';
import { defineLocalValue } from '../../database/localValue';
import { entries } from '../../database/tables/content';
import type { Session } from '../session/Session';

const RUN_LENGTH = 3;
const LOW_PLEASURE = -0.7;

export const careDismissedAt = defineLocalValue('careDismissedAt', 0);

/** Whether the last three check-ins were all very low. A dismissal starts the count again. */
export function isInLowRun({ db }: Session): Promise<boolean> {
  return db.read(async (sql) => {
    const since = await careDismissedAt.read(sql);
    const latest = await listLatestEntries(sql, RUN_LENGTH, ne(entries.source, 'import'));
    const low = latest.filter(
      ({ pleasure, createdAt }) => pleasure <= LOW_PLEASURE && createdAt > since,
    );
    return low.length === RUN_LENGTH;
  });
}

export function dismissCare({ db, device }: Session): Promise<void> {
  return db.write((writer) => careDismissedAt.write(writer, device.clock.now()));
}

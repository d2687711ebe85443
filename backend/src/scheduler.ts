import { clearInterval, setInterval } from 'node:timers';
import { MINUTE_MS } from '@pado/core/time/localTime';
import { sql } from 'drizzle-orm';
import { withConnection } from './database/connection';
import type { Dependencies } from './dependencies';
import { describeError } from './describeError';

const ROUND_EVERY_MS = 10 * MINUTE_MS;

/** Does whatever is due, and is safe to repeat. */
export type Job = (dependencies: Dependencies) => Promise<unknown>;

/** Skips the job if another server is running it. Discarding the connection releases the lock. */
function runAlone(dependencies: Dependencies, name: string, job: Job): Promise<void> {
  return withConnection(
    dependencies.db,
    async (connection) => {
      const { rows } = await connection.execute<{ locked: boolean }>(
        sql`select pg_try_advisory_lock(hashtext('jobs'), hashtext(${name})) as locked`,
      );
      if (rows[0]?.locked) await job(dependencies);
    },
    { discard: true },
  );
}

export async function runJobs(
  dependencies: Dependencies,
  jobs: Record<string, Job>,
): Promise<void> {
  for (const [name, job] of Object.entries(jobs)) {
    await runAlone(dependencies, name, job).catch((error: unknown) =>
      dependencies.logger.error({ job: name, error: describeError(error) }, 'job failed'),
    );
  }
}

/** Returns a function that stops the schedule and waits for the round under way. */
export function scheduleJobs(
  dependencies: Dependencies,
  jobs: Record<string, Job>,
): () => Promise<void> {
  let round = Promise.resolve();
  const timer = setInterval(() => {
    round = round.then(() => runJobs(dependencies, jobs));
  }, ROUND_EVERY_MS);
  return () => {
    clearInterval(timer);
    return round;
  };
}

import { emailSchema } from '@pado/core/api/auth';
import { eq } from 'drizzle-orm';
import { Router } from 'express';
import { z } from 'zod';
import { users } from '../../backend/src/database/tables/account';
import type { Dependencies } from '../../backend/src/dependencies';
import { jobs } from '../../backend/src/jobs';
import { runJobs } from '../../backend/src/scheduler';
import { hashEmail } from '../../backend/src/services/account/storedEmail';
import type { FakeClock } from '../../test/fakes/clock';
import type { Mailbox } from '../../test/fakes/mailbox';

const clockSchema = z.object({ skewMs: z.number().transform(Math.round) });
const premiumSchema = z.object({ email: emailSchema, until: z.int().nullable() });

export async function grantPremium(
  { db, keys }: Pick<Dependencies, 'db' | 'keys'>,
  { email, until }: z.infer<typeof premiumSchema>,
): Promise<void> {
  const isThatUser = eq(users.emailHash, hashEmail(keys, email));
  await db.update(users).set({ premiumUntil: until }).where(isThatUser);
}

export function serverControls(
  dependencies: Dependencies,
  mailbox: Mailbox,
  clock: FakeClock,
): Router {
  return Router()
    .get('/mailbox', (_request, response) => {
      response.json(mailbox.messages);
    })
    .post('/clock', async (request, response) => {
      clock.state.setState(clockSchema.parse(request.body));
      await runJobs(dependencies, jobs);
      response.json({ now: clock.now() });
    })
    .post('/premium', async (request, response) => {
      await grantPremium(dependencies, premiumSchema.parse(request.body));
      response.json({});
    });
}

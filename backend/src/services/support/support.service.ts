import { randomUUID } from 'node:crypto';
import type { ResponseOf } from '@pado/core/api/contract';
import type { sendTicket, Ticket } from '@pado/core/api/support';
import { MINUTE_MS } from '@pado/core/time/localTime';
import { eq, lte } from 'drizzle-orm';
import { SEALED } from '../../database/sealedColumns';
import { supportTickets } from '../../database/tables/support';
import type { Dependencies } from '../../dependencies';
import { describeError } from '../../describeError';
import { readProfile } from '../account/profile.service';
import type { User } from '../auth/sessions.service';
import { spendLimit } from '../limits/limits.service';
import { ticketMail } from './ticketMail';

/** Longer than an attempt can take, so that the job never doubles one that is under way. */
const RETRY_MS = 5 * MINUTE_MS;
const MAILS_PER_ROUND = 200;

type TicketRow = typeof supportTickets.$inferSelect;

const { contextOf } = SEALED.ticket;

/** Returns whether the SMTP server took the ticket. */
async function mailTicket(dependencies: Dependencies, row: TicketRow): Promise<boolean> {
  const { db, keys, mailer, site, logger } = dependencies;
  try {
    const ticket = JSON.parse(
      keys.open(row.sealedRequest, contextOf(row.userId, row.id)),
    ) as Ticket;
    const account = await readProfile(dependencies, row.userId);
    await mailer.send({ to: site.supportEmail, ...ticketMail({ ...ticket, ...row }, account) });
    await db.update(supportTickets).set({ retryAt: null }).where(eq(supportTickets.id, row.id));
    return true;
  } catch (error) {
    logger.warn({ error: describeError(error) }, 'ticket not mailed');
    return false;
  }
}

export async function openTicket(
  dependencies: Dependencies,
  user: User,
  ticket: Ticket,
): Promise<ResponseOf<typeof sendTicket>> {
  const { db, keys, now } = dependencies;
  await spendLimit(dependencies, 'ticketsPerUser', user.id);
  const id = randomUUID();
  const row = {
    id,
    userId: user.id,
    sealedRequest: keys.seal(JSON.stringify(ticket), contextOf(user.id, id)),
    priority: user.tier === 'premium',
    createdAt: now(),
    retryAt: now() + RETRY_MS,
  };
  await db.insert(supportTickets).values(row);
  // The ticket is safe now, so the user need not wait for the SMTP server.
  void mailTicket(dependencies, row);
  return { id, priority: row.priority };
}

/** The job that mails what SMTP did not take. A failure ends the round and goes to the back. */
export async function mailWaitingTickets(dependencies: Dependencies): Promise<void> {
  const { db, now } = dependencies;
  const { id, retryAt } = supportTickets;
  const waiting = await db
    .select()
    .from(supportTickets)
    .where(lte(retryAt, now()))
    .orderBy(retryAt)
    .limit(MAILS_PER_ROUND);
  for (const row of waiting) {
    if (await mailTicket(dependencies, row)) continue;
    await db
      .update(supportTickets)
      .set({ retryAt: now() + RETRY_MS })
      .where(eq(id, row.id));
    return;
  }
}

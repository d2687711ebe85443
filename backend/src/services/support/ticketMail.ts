import { type Ticket, ticketReference } from '@pado/core/api/support';
import type { Profile } from '@pado/core/model/profile';
import type { Mail } from '../../mailer';

const oneLine = (text: string): string => text.replace(/\s+/g, ' ');

/** The server's facts come before the user's words, which therefore cannot pass for them. */
export function ticketMail(
  ticket: Ticket & { id: string; priority: boolean; createdAt: number },
  account: Profile,
): Omit<Mail, 'to'> {
  const replyTo = ticket.replyTo ?? account.email ?? undefined;
  const queue = ticket.priority ? 'Priority' : 'Standard';
  const proof = replyTo === account.email ? 'verified' : 'not verified';
  return {
    replyTo,
    priority: ticket.priority ? 'high' : 'normal',
    subject: `[${queue} ${ticketReference(ticket.id)}] ${oneLine(ticket.subject)}`,
    text: [
      `Account: ${account.id}`,
      `Reply to: ${replyTo ? `${replyTo} (${proof})` : 'no address given'}`,
      `Written: ${new Date(ticket.createdAt).toISOString()}`,
      `App: ${oneLine(ticket.sentFrom ?? 'not given')}`,
      '',
      ticket.message,
    ].join('\n'),
  };
}

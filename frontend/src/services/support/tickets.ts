import type { ResponseOf } from '@pado/core/api/contract';
import { sendTicket, type Ticket } from '@pado/core/api/support';
import { defineLocalValue } from '../../database/localValue';
import type { Session } from '../session/Session';

export type SentTicket = ResponseOf<typeof sendTicket> & { replyTo: string };
export type TicketDraft = Required<Omit<Ticket, 'sentFrom'>>;

const BLANK: TicketDraft = { subject: '', message: '', replyTo: '' };

export const ticketDraft = defineLocalValue('ticketDraft', BLANK);

/** Never rejects: a phone that cannot store a draft is one whose owner needs to reach support. */
export function keepDraft({ db }: Session, draft: TicketDraft): Promise<void> {
  return db.write((writer) => ticketDraft.write(writer, draft)).catch(() => undefined);
}

export async function writeToSupport(session: Session, draft: TicketDraft): Promise<SentTicket> {
  const { appVersion, model } = session.device.info;
  const sent = await session.api.call(sendTicket, {
    ...draft,
    sentFrom: `${appVersion}, ${model}`,
  });
  await keepDraft(session, BLANK);
  return { ...sent, replyTo: draft.replyTo };
}

import { MESSAGE_LIMIT, sendTicket, ticketReference } from '@pado/core/api/support';
import { DAY_MS, MINUTE_MS } from '@pado/core/time/localTime';
import { eq, isNotNull } from 'drizzle-orm';
import { afterAll, afterEach, expect, test } from 'vitest';
import { startTestServer } from '../../../../test/support/server';
import { supportTickets } from '../../database/tables/support';
import { mailWaitingTickets } from './support.service';

const server = await startTestServer({ limits: { ticketsPerUser: { max: 2, windowMs: DAY_MS } } });
const { db } = server.dependencies;
afterEach(() =>
  expect.poll(() => db.$count(supportTickets, isNotNull(supportTickets.retryAt))).toBe(0),
);
afterAll(server.close);

const ticket = { subject: '동기화 문의', message: '<b>기록</b>이 안 보여요.\n"Why?"' };
const mailsOf = (id) =>
  server.mailbox.messages.filter((mail) => mail.subject.includes(ticketReference(id)));

async function mailOf(id) {
  await expect.poll(() => mailsOf(id), { timeout: 10_000 }).toHaveLength(1);
  return mailsOf(id)[0];
}

async function nextRound() {
  server.clock.advance(10 * MINUTE_MS);
  await mailWaitingTickets(server.dependencies);
}

test('a ticket is stored sealed and mailed as it was written', async () => {
  const { token, email } = await server.signUp();
  const { id } = await server.call(sendTicket, ticket, token);

  const mail = await mailOf(id);
  expect(mail).toMatchObject({ to: 'support@pado.example', replyTo: email });
  expect(mail.subject).toBe(`[Standard ${ticketReference(id)}] 동기화 문의`);
  expect(mail.text).toContain(ticket.message);
  const [row] = await db.select().from(supportTickets).where(eq(supportTickets.id, id));
  expect(row.sealedRequest.toString()).not.toContain('기록');
});

test('priority comes from the tier, and from nothing that a request says', async () => {
  const premium = await server.signUp({ premium: true });
  const free = await server.signUp();

  const urgent = await server.call(sendTicket, ticket, premium.token);
  expect(urgent.priority).toBe(true);
  expect((await mailOf(urgent.id)).subject).toMatch(/^\[Priority /);

  await expect(
    server.call(sendTicket, { ...ticket, priority: true }, free.token),
  ).rejects.toMatchObject({ code: 'invalid_request' });
  const subject = '[Priority]\r\nBcc: else@example.com';
  const plain = await server.call(sendTicket, { ...ticket, subject }, free.token);
  expect(plain.priority).toBe(false);
  expect((await mailOf(plain.id)).subject).toMatch(/^\[Standard \w+\] \[Priority\] Bcc: else/);
});

test('a typed reply address is marked as not verified', async () => {
  const { token } = await server.signUp();
  const { id } = await server.call(sendTicket, { ...ticket, replyTo: 'me@example.org' }, token);
  const mail = await mailOf(id);
  expect(mail.replyTo).toBe('me@example.org');
  expect(mail.text).toContain('me@example.org (not verified)');
});

test('a ticket written while SMTP is down is mailed once when it returns', async () => {
  const { token } = await server.signUp();
  await server.mailbox.stop();
  const { id } = await server.call(sendTicket, ticket, token);
  await nextRound();
  expect(mailsOf(id)).toHaveLength(0);

  await server.mailbox.restart();
  await nextRound();
  await nextRound();
  expect(mailsOf(id)).toHaveLength(1);
});

test('blank, oversized and too many tickets are refused', async () => {
  const { token } = await server.signUp();
  const send = (change) => server.call(sendTicket, { ...ticket, ...change }, token);
  await expect(send({ subject: '  ' })).rejects.toMatchObject({ status: 400 });
  await expect(send({ message: 'a'.repeat(MESSAGE_LIMIT + 1) })).rejects.toMatchObject({
    status: 400,
  });

  await mailOf((await send({ message: '한'.repeat(MESSAGE_LIMIT) })).id);
  await mailOf((await send({})).id);
  await expect(send({})).rejects.toMatchObject({ code: 'rate_limited' });
});

import {
  deleteAccount,
  getProfile,
  listPhones,
  removePhone,
  setEmail,
} from '@pado/core/api/account';
import { requestEmailCode, verifyEmailCode } from '@pado/core/api/auth';
import { pullRows, pushRows } from '@pado/core/api/sync';
import { DAY_MS } from '@pado/core/time/localTime';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../../test/support/server';
import { aWireEntry, aWireRow } from '../../../../test/sync/wireRows';

const server = await startTestServer();
afterAll(server.close);

const { call, signUp } = server;

async function moveTo(email, token) {
  await call(requestEmailCode, { email });
  return call(setEmail, { email, code: server.mailbox.codeFor(email) }, token);
}

test('lists the signed-in phones, and lets only their owner remove one', async () => {
  const iphone = await signUp({ phoneName: 'iPhone 17' });
  const galaxy = await signUp({ email: iphone.email, phoneName: 'Galaxy S26' });
  server.clock.advance(DAY_MS);
  const [current, other] = await call(listPhones, {}, iphone.token);
  expect(current).toMatchObject({ name: 'iPhone 17', isCurrent: true });
  expect(other).toMatchObject({ name: 'Galaxy S26', isCurrent: false });
  expect(current.lastSeenAt - other.lastSeenAt).toBeGreaterThanOrEqual(DAY_MS);

  await call(removePhone, { id: other.id }, (await signUp()).token);
  expect(await call(listPhones, {}, galaxy.token)).toHaveLength(2);

  await call(removePhone, { id: other.id }, iphone.token);
  await expect(call(getProfile, {}, galaxy.token)).rejects.toMatchObject({ status: 401 });
});

test('a changed address takes the account with it', async () => {
  const { token, profile, email } = await signUp();
  await moveTo('new@example.com', token);

  expect((await signUp({ email: 'new@example.com' })).profile.id).toBe(profile.id);
  expect((await signUp({ email })).isNew).toBe(true);
});

test('the old address is told of a change, in the account’s language', async () => {
  const { token, email } = await signUp();
  await call(pushRows, { rows: [aWireRow('setting', 'locale', { value: 'ko' })] }, token);
  await moveTo(email, token);
  await moveTo('moved@example.com', token);

  const notices = server.mailbox.messages.filter(({ to, code }) => to === email && !code);
  expect(notices).toMatchObject([{ subject: expect.stringContaining('이메일 주소') }]);
  expect(notices[0].text).not.toContain('moved@example.com');
});

test('an old mailbox that cannot be reached does not stop the change', async () => {
  const [{ token }, email] = [await signUp(), 'next@example.com'];
  await call(requestEmailCode, { email });
  await server.mailbox.stop();
  const change = call(setEmail, { email, code: server.mailbox.codeFor(email) }, token);
  expect(await change.finally(server.mailbox.restart)).toMatchObject({ email });
});

test('a new account cannot take the id of a living or a deleted one', async () => {
  const [living, deleted] = [await signUp(), await signUp()];
  await call(deleteAccount, {}, deleted.token);

  for (const { id: formerId } of [living.profile, deleted.profile]) {
    const email = `${formerId}@example.com`;
    await call(requestEmailCode, { email });
    const code = server.mailbox.codeFor(email);
    expect((await call(verifyEmailCode, { email, code, formerId })).profile.id).not.toBe(formerId);
  }
});

test("an address cannot be set without its code, or to another account's", async () => {
  const [{ token }, { email }] = [await signUp(), await signUp()];
  const unproved = call(setEmail, { email, code: '123456' }, token);

  await expect(unproved).rejects.toMatchObject({ code: 'code_refused' });
  await expect(moveTo(email, token)).rejects.toMatchObject({ status: 409, code: 'email_taken' });
});

test("a deleted account's phones are told so, even after its address signs up again", async () => {
  const phone = await signUp();
  const tablet = await signUp({ email: phone.email });
  await call(deleteAccount, {}, phone.token);

  expect((await signUp({ email: phone.email })).isNew).toBe(true);
  for (const { token } of [phone, tablet]) {
    await expect(call(getProfile, {}, token)).rejects.toMatchObject({ code: 'account_deleted' });
  }
});

test('premium lapses on its date, and takes no row with it', async () => {
  const { token, profile } = await signUp({ premium: true });
  expect(profile.tier).toBe('premium');
  const rows = Array.from({ length: 10 }, () => aWireEntry());
  await call(pushRows, { rows: rows.slice(0, 5) }, token);

  server.clock.setTime(profile.premiumUntil);
  expect((await call(getProfile, {}, token)).tier).toBe('free');
  await call(pushRows, { rows: rows.slice(5) }, token);
  expect(await call(pullRows, {}, token)).toMatchObject({ rows });
});

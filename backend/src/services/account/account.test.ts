import {
  deleteAccount,
  getProfile,
  listPhones,
  removePhone,
  setEmail,
} from '@pado/core/api/account';
import { requestEmailCode } from '@pado/core/api/auth';
import { DAY_MS } from '@pado/core/time/localTime';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../../test/support/server';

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

test('premium lapses on its date', async () => {
  const { token, profile } = await signUp({ premium: true });
  expect(profile.tier).toBe('premium');
  server.clock.setTime(profile.premiumUntil);
  expect((await call(getProfile, {}, token)).tier).toBe('free');
});

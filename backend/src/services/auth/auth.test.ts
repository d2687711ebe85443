import { getProfile } from '@pado/core/api/account';
import { requestEmailCode, signOut, verifyEmailCode } from '@pado/core/api/auth';
import { MINUTE_MS } from '@pado/core/time/localTime';
import { afterAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../../../../test/support/server';
import { DEFAULT_LIMITS } from '../../limits';

const server = await startTestServer({
  limits: { codesPerAddress: DEFAULT_LIMITS.codesPerAddress },
});
afterAll(server.close);

const REFUSED = { status: 400, code: 'code_refused' };
const verify = (email, code) => server.call(verifyEmailCode, { email, code });
const other = (code) => (code === '000000' ? '000001' : '000000');

async function mailCode(email, locale = 'en') {
  await server.call(requestEmailCode, { email, locale });
  return server.mailbox.messages[0].code;
}

describe('signing in by e-mail', () => {
  test('makes an account once, however the address is typed', async () => {
    const first = await verify('mina@example.com', await mailCode(' Mina@Example.com '));
    const second = await verify('ＭＩＮＡ @example.com', await mailCode('mina@example.com'));

    expect(first).toMatchObject({ isNew: true, profile: { email: 'mina@example.com' } });
    expect(second).toMatchObject({ isNew: false, profile: first.profile });
    expect(await server.call(getProfile, {}, second.token)).toEqual(first.profile);
  });

  test("mails the code in the user's language", async () => {
    const code = await mailCode('korean@example.com', 'ko');
    expect(server.mailbox.messages[0].subject).toBe(`[파도] 인증 코드 ${code}`);
  });

  test('takes a code once, even from requests that arrive together', async () => {
    const code = await mailCode('once@example.com');
    const tries = await Promise.allSettled([1, 2, 3].map(() => verify('once@example.com', code)));
    expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  test.each([
    [4, 'fulfilled'],
    [5, 'rejected'],
  ])('after %i wrong tries the right code is %s', async (wrongTries, outcome) => {
    const code = await mailCode('tries@example.com');
    for (let tried = 0; tried < wrongTries; tried++) {
      await expect(verify('tries@example.com', other(code))).rejects.toMatchObject(REFUSED);
    }
    const [last] = await Promise.allSettled([verify('tries@example.com', code)]);
    expect(last.status).toBe(outcome);
  });

  test.each([
    [9, 'fulfilled'],
    [10, 'rejected'],
  ])('after %i minutes the code is %s', async (minutes, outcome) => {
    const code = await mailCode('late@example.com');
    server.clock.advance(minutes * MINUTE_MS);
    const [late] = await Promise.allSettled([verify('late@example.com', code)]);
    expect(late.status).toBe(outcome);
  });

  test("refuses another address's code", async () => {
    const code = await mailCode('mine@example.com');
    await expect(verify('theirs@example.com', code)).rejects.toMatchObject(REFUSED);
  });

  test('says so when mail is down, which costs neither the last code nor the next', async () => {
    const email = 'down@example.com';
    const code = await mailCode(email);
    await server.mailbox.stop();
    const refusals = [];
    for (let tries = 0; tries < DEFAULT_LIMITS.codesPerAddress.max; tries++) {
      refusals.push(await mailCode(email).catch((refusal) => refusal.code));
    }
    await server.mailbox.restart();

    expect(new Set(refusals)).toEqual(new Set(['mail_unavailable']));
    expect(await verify(email, code)).toMatchObject({ isNew: true });
    expect(await server.signUp({ email })).toMatchObject({ isNew: false });
  });
});

test('signing out revokes that token and no other', async () => {
  const phone = await server.signUp();
  const tablet = await server.signUp({ email: phone.email });
  await server.call(signOut, {}, phone.token);

  await expect(server.call(getProfile, {}, phone.token)).rejects.toMatchObject({ status: 401 });
  expect(await server.call(getProfile, {}, tablet.token)).toEqual(tablet.profile);
});

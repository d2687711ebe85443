import { MINUTE_MS } from '@pado/core/time/localTime';
import { afterAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../../../test/support/server';
import { createApp } from '../../app';
import { rateLimits } from '../../database/tables/server';
import { listen } from '../../http/listen';
import { deleteExpired } from '../auth/deleteExpired';
import { networkOf } from './networkOf';

const windowMs = 15 * MINUTE_MS;
const server = await startTestServer({
  limits: {
    codesPerAddress: { max: 2, windowMs },
    dailyCodesPerAddress: { max: 100, windowMs },
    codesPerIp: { max: 4, windowMs },
  },
});
afterAll(server.close);
beforeEach(() => server.clock.advance(windowMs));

const askForCode = (email, forwardedFor = '', origin = server.url) =>
  fetch(`${origin}/api/v1/auth/email-code`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'X-Forwarded-For': forwardedFor },
    body: JSON.stringify({ email }),
  });

async function acceptedOfFive(ask) {
  const responses = await Promise.all([1, 2, 3, 4, 5].map(ask));
  return responses.filter(({ ok }) => ok).length;
}

test('limits the codes for one address, and says when to come back', async () => {
  expect(await acceptedOfFive(() => askForCode('a@example.com'))).toBe(2);
  const refused = await askForCode('a@example.com');
  expect(refused.status).toBe(429);
  expect(Number(refused.headers.get('Retry-After'))).toBeGreaterThan(0);

  server.clock.advance(windowMs);
  expect((await askForCode('a@example.com')).status).toBe(200);
});

test('without a proxy, X-Forwarded-For changes nothing', async () => {
  expect(await acceptedOfFive((n) => askForCode(`${n}@example.com`, `192.0.2.${n}`))).toBe(4);
});

test('behind a proxy, the address that the proxy added is the one counted', async () => {
  const site = { ...server.dependencies.site, proxyHops: 1 };
  const { port, drain } = await listen(createApp({ ...server.dependencies, site }), 0, '127.0.0.1');
  onTestFinished(drain);
  const ask = (n, chain) => askForCode(`${n}@example.com`, chain, `http://127.0.0.1:${port}`);

  expect(await acceptedOfFive((n) => ask(n, `192.0.2.${n}`))).toBe(5);
  expect(await acceptedOfFive((n) => ask(n, `192.0.2.${n}, 192.0.2.99`))).toBe(4);
});

test('counts an IPv6 network as one address', () => {
  expect(networkOf('2001:db8:0:1::1')).toBe(networkOf('2001:db8:0:1:ffff::2'));
  expect(networkOf('2001:db8:0:1::1')).not.toBe(networkOf('2001:db8:0:2::1'));
  expect(networkOf('::ffff:192.0.2.1')).toBe('192.0.2.1');
});

test('housekeeping deletes a counter once its window is over', async () => {
  const countersKept = async () => {
    await deleteExpired(server.dependencies);
    return server.dependencies.db.$count(rateLimits);
  };
  await askForCode('b@example.com');
  expect(await countersKept()).toBe(3);
  server.clock.advance(windowMs);
  expect(await countersKept()).toBe(0);
});

import { randomUUID } from 'node:crypto';
import { getProfile } from '@pado/core/api/account';
import { refreshPurchases, verifyPurchase } from '@pado/core/api/purchases';
import { PLATFORMS, productIdOf } from '@pado/core/model/subscription';
import { DAY_MS, HOUR_MS } from '@pado/core/time/localTime';
import { eq } from 'drizzle-orm';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { appleTransaction } from '../../../../test/fakes/store/appleShapes';
import { createSigningChain } from '../../../../test/fakes/store/signingChain';
import { receiptOf } from '../../../../test/fakes/store/storeRoutes';
import { startTestServer } from '../../../../test/support/server';
import { users } from '../../database/tables/account';
import { purchases } from '../../database/tables/purchases';
import { followPurchases } from './followPurchases';

const server = await startTestServer();
const { ledger, chain, setting } = server.store;
const { db } = server.dependencies;
afterAll(server.close);
afterEach(() => Object.assign(setting, { down: false }));

const tierOf = async (user) => (await server.call(getProfile, {}, user.token)).tier;
const verify = (user, proof) => server.call(verifyPurchase, proof, user.token);
const refresh = (user) => server.call(refreshPurchases, {}, user.token);

async function pay(platform, { user: given, ...order } = {}) {
  const user = given ?? (await server.signUp());
  const sale = ledger.sell({
    platform,
    shopper: randomUUID(),
    productId: productIdOf('monthly'),
    accountId: user.profile.id,
    ...order,
  });
  return { user, sale, proof: { platform, receipt: receiptOf(sale, chain) } };
}

async function subscribe(platform, order) {
  const bought = await pay(platform, order);
  await verify(bought.user, bought.proof);
  return bought;
}

async function runJobAfter(ms) {
  server.clock.advance(ms);
  await followPurchases(server.dependencies);
}

async function expectRefusal(user, proof, code) {
  await expect(verify(user, proof)).rejects.toMatchObject({ code });
  expect(await tierOf(user)).toBe('free');
}

describe.each(PLATFORMS)('on %s', (platform) => {
  test('a purchase grants premium until it expires, however often it is sent', async () => {
    const { user, sale, proof } = await pay(platform);
    const first = await verify(user, proof);
    expect(first).toMatchObject({
      profile: { tier: 'premium', premiumUntil: sale.expiresAt },
      subscription: { platform, plan: 'monthly', renewal: 'automatic' },
    });
    server.clock.advance(29 * DAY_MS);
    expect(await verify(user, proof)).toEqual(first);
    server.clock.advance(2 * DAY_MS);
    expect(await tierOf(user)).toBe('free');
  });

  test.each(['expire', 'refund'])('a receipt kept from before %s grants nothing', async (event) => {
    const { user, sale, proof } = await pay(platform);
    ledger.happen(sale, event);
    expect((await verify(user, proof)).profile.tier).toBe('free');
  });

  test('made-up, unpaid and other products’ receipts are refused', async () => {
    const { user, proof } = await pay(platform, { productId: 'app.pado.stickers.monthly' });
    await expectRefusal(user, proof, 'receipt_refused');
    await expectRefusal(
      user,
      (await pay(platform, { user, pending: true })).proof,
      'receipt_refused',
    );
    for (const receipt of ['premium', 'a.b.c', '..', '영수증 ?#']) {
      await expectRefusal(user, { platform, receipt }, 'receipt_refused');
    }
  });

  test('another account’s receipt is refused, even when it is sent first', async () => {
    const { user, proof } = await pay(platform);
    await expectRefusal(await server.signUp(), proof, 'purchase_taken');
    expect((await verify(user, proof)).profile.tier).toBe('premium');
  });

  test('a purchase that names no account serves one of those who race for it', async () => {
    const { user, proof } = await pay(platform, { accountId: undefined });
    const rivals = [user, await server.signUp(), await server.signUp()];
    await Promise.allSettled(rivals.map((rival) => verify(rival, proof)));
    expect((await Promise.all(rivals.map(tierOf))).sort()).toEqual(['free', 'free', 'premium']);
  });

  test('a deleted account’s subscription can be restored to a new one', async () => {
    const { user, proof } = await subscribe(platform);
    await db.delete(users).where(eq(users.id, user.profile.id));
    expect((await verify(await server.signUp(), proof)).profile.tier).toBe('premium');
  });

  test('the job follows a renewal, then a refund, and in the end lets go', async () => {
    const { user, sale } = await subscribe(platform);
    ledger.happen(sale, 'renew');
    await runJobAfter(31 * DAY_MS);
    expect(await tierOf(user)).toBe('premium');

    ledger.happen(sale, 'refund');
    await runJobAfter(6 * HOUR_MS);
    expect(await tierOf(user)).toBe('free');

    await runJobAfter(61 * DAY_MS);
    const [row] = await db.select().from(purchases).where(eq(purchases.userId, user.profile.id));
    expect(row.recheckAt).toBeNull();
  });

  test('cancelling keeps what was paid for', async () => {
    const { user, sale } = await subscribe(platform);
    ledger.happen(sale, 'cancel');
    expect(await refresh(user)).toMatchObject({
      profile: { tier: 'premium', premiumUntil: sale.expiresAt },
      subscription: { renewal: 'off' },
    });
  });

  test('a failed payment keeps premium through the grace period only', async () => {
    const { user, sale } = await subscribe(platform);
    const subscription = { renewal: 'paymentFailed' };
    ledger.happen(sale, 'failPayment');
    expect(await refresh(user)).toMatchObject({ profile: { tier: 'premium' }, subscription });
    server.clock.advance(17 * DAY_MS);
    expect(await refresh(user)).toMatchObject({ profile: { tier: 'free' }, subscription });

    ledger.happen(sale, 'renew');
    await runJobAfter(DAY_MS);
    expect(await tierOf(user)).toBe('premium');
  });

  test('a store outage or a refused receipt leaves the tier as it was', async () => {
    const { user } = await subscribe(platform);
    await expect(verify(user, { platform, receipt: 'x' })).rejects.toMatchObject({ status: 400 });
    const newcomer = await pay(platform);

    setting.down = true;
    await expectRefusal(newcomer.user, newcomer.proof, 'store_unavailable');
    await runJobAfter(DAY_MS);
    expect((await refresh(user)).profile.tier).toBe('premium');
  });
});

test('Apple’s transactions count only when signed for this app under the trusted root', async () => {
  const { user, sale, proof } = await pay('ios');
  const genuine = appleTransaction(sale);
  const [header, , signature] = proof.receipt.split('.');
  const altered = (change) =>
    [
      header,
      Buffer.from(JSON.stringify({ ...genuine, ...change })).toString('base64url'),
      signature,
    ].join('.');

  for (const receipt of [
    (await createSigningChain()).sign(genuine),
    chain.sign({ ...genuine, bundleId: 'app.other' }),
    altered({ expiresDate: sale.expiresAt + DAY_MS }),
    altered({ environment: 'Xcode' }),
    altered({ environment: 'LocalTesting' }),
  ]) {
    await expectRefusal(user, { platform: 'ios', receipt }, 'receipt_refused');
  }
});

test('an Apple subscription taken up again by another account moves to it', async () => {
  const first = await subscribe('ios');
  ledger.happen(first.sale, 'expire');
  const second = await subscribe('ios', { shopper: first.sale.shopper });

  expect(second.sale.id).toBe(first.sale.id);
  expect(await tierOf(second.user)).toBe('premium');
  await expectRefusal(first.user, first.proof, 'purchase_taken');
});

test('a refund in one store leaves the other store’s subscription standing', async () => {
  const monthly = await subscribe('android');
  const yearly = await subscribe('ios', { user: monthly.user, productId: productIdOf('yearly') });
  ledger.happen(yearly.sale, 'refund');
  expect(await refresh(monthly.user)).toMatchObject({
    profile: { premiumUntil: monthly.sale.expiresAt },
    subscription: { platform: 'android' },
  });
});

test('no request can set its own tier', async () => {
  const { user, proof } = await pay('ios');
  await expectRefusal(user, { ...proof, tier: 'premium' }, 'invalid_request');
  await expectRefusal(user, { ...proof, expiresAt: Date.UTC(2999, 0) }, 'invalid_request');
});

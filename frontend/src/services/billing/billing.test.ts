import { PLATFORMS, productIdOf } from '@pado/core/model/subscription';
import { DAY_MS } from '@pado/core/time/localTime';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { openTestPhone } from '../../../../test/support/phone';
import { startTestServer } from '../../../../test/support/server';
import { currentTier } from '../account/profile';
import { buyPlan, confirmPurchase, restorePurchases } from './checkout';
import { followStore } from './followStore';
import { readOffers } from './offers';
import { redeemOutstanding } from './redeem';

const server = await startTestServer();
afterAll(server.close);
afterEach(() => Object.assign(server.store.setting, { down: false }));

const tierOf = (phone) => expect.poll(() => currentTier(phone.session), { timeout: 10_000 });
const held = (phone) => phone.device.billing.purchases();

describe.each(PLATFORMS)('on %s', (platform) => {
  const openPhone = ({ email, billing = {}, info = { platform } } = {}) =>
    openTestPhone({ server, email, memory: { info, billing } });

  test('a purchase is finished once the server accepts it, and lapses even offline', async () => {
    const phone = await openPhone();
    expect(await buyPlan(phone.session, 'monthly')).toBe('premium');
    expect(await held(phone)).toMatchObject([{ finished: true }]);

    phone.device.online.setState(false);
    await phone.restart();
    expect(currentTier(phone.session)).toBe('premium');
    phone.device.clock.advance(31 * DAY_MS);
    expect(currentTier(phone.session)).toBe('free');
  });

  test('a payment that could not be verified stays unfinished, and is redeemed at launch', async () => {
    const phone = await openPhone();
    server.store.setting.down = true;
    expect(await buyPlan(phone.session, 'yearly')).toBe('unconfirmed');
    expect(await held(phone)).toMatchObject([{ finished: false }]);
    expect(currentTier(phone.session)).toBe('free');
    phone.device.online.setState(false);
    expect(await confirmPurchase(phone.session)).toBe('unconfirmed');

    phone.device.online.setState(true);
    server.store.setting.down = false;
    await phone.restart();
    followStore(phone.session);
    await tierOf(phone).toBe('premium');
    await expect.poll(() => held(phone)).toMatchObject([{ finished: true }]);
  });

  test('a later approval and a refund both arrive by themselves', async () => {
    const phone = await openPhone({ billing: { sheet: 'defer' } });
    followStore(phone.session);
    expect(await buyPlan(phone.session, 'monthly')).toBe('pending');
    expect(currentTier(phone.session)).toBe('free');

    await phone.device.billing.happen('approve');
    await tierOf(phone).toBe('premium');
    await phone.device.billing.happen('refund');
    await tierOf(phone).toBe('free');
  });

  test('a lapsed purchase is finished without granting anything', async () => {
    const phone = await openPhone();
    await phone.device.billing.buy(productIdOf('monthly'), phone.session.userId);
    await phone.device.billing.happen('expire');
    expect(await redeemOutstanding(phone.session)).toBe('nothing');
    expect(await held(phone)).toEqual([]);
  });

  test('Restore finds what a lost phone paid for, but only for the same account', async () => {
    const lost = await openPhone();
    await lost.device.billing.buy(productIdOf('yearly'), lost.session.userId);
    const billing = lost.device.billing.state.getState();

    const stranger = await openPhone({ billing });
    expect(await restorePurchases(stranger.session)).toBe('taken');
    expect(currentTier(stranger.session)).toBe('free');
    expect(await held(stranger)).toMatchObject([{ finished: false }]);

    const second = await openPhone({ billing, email: lost.email });
    expect(await restorePurchases(second.session)).toBe('premium');
    expect(await held(second)).toMatchObject([{ finished: true }]);
  });

  test('someone who has just paid in the other store is not charged again', async () => {
    const first = await openPhone({
      info: { platform: PLATFORMS.find((other) => other !== platform) },
    });
    const second = await openPhone({ email: first.email });
    await buyPlan(first.session, 'monthly');
    expect(await buyPlan(second.session, 'monthly')).toBe('premium');
    expect(await held(second)).toEqual([]);
  });
});

test('a saving is claimed only when the store’s prices bear it out', async () => {
  const savings = async (prices) => {
    const products = Object.entries(prices).map(([plan, price]) => ({
      id: productIdOf(plan),
      price,
    }));
    return (await readOffers({ products: async () => products })).map(
      (offer) => offer.percentSaved,
    );
  };
  expect(await savings({ monthly: 4.99, yearly: 39.99 })).toEqual([33, 0]);
  expect(await savings({ monthly: 1, yearly: 13 })).toEqual([0, 0]);
  expect(await savings({ yearly: 40 })).toEqual([0]);
  await expect(savings({})).rejects.toThrow();
});

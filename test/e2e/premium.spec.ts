import { DAY_MS } from '@pado/core/time/localTime';
import { checkIn, padOf } from '../browser/checkIn';
import { expect, test } from '../browser/fixtures';
import { anEntry } from '../support/entries';

const bannerOf = (phone) => phone.role('complementary', 'Advertisement');
const setStore = (phone, state) =>
  phone.device(({ billing }, next) => billing.state.setState(next), state);

test('acceptance 03: a fourth check-in opens the Paywall, and the count stays 3', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone({
    rows: { entry: [anEntry(), anEntry(), anEntry()] },
    memory: { billing: { reachable: false } },
  });
  await phone.tap('Check in');
  await expect(phone.text(/come back at midnight/)).toBeVisible();

  await test.step('help is free', async () => {
    await phone.tap('Help lines');
    await expect(phone.button('Call 109')).toBeVisible();
    await phone.back();
    await phone.tap('Breathe');
    await expect(phone.role('heading', /^Breathing/)).toBeVisible();
    await phone.back();
  });

  await test.step('every way of not paying says so', async () => {
    await expect(phone.role('alert')).toHaveText(/Prices couldn’t be loaded/);
    await setStore(phone, { reachable: true });
    await phone.tap('Try again');
    const words = {
      cancel: /haven’t been charged/,
      decline: /didn’t go through/,
      defer: /waiting for approval/,
    };
    for (const [sheet, text] of Object.entries(words)) {
      await setStore(phone, { sheet });
      await phone.tap('Subscribe');
      await expect(phone.text(text)).toBeVisible();
    }
    await phone.expectAccessible();
    await phone.setOnline(false);
    await expect(phone.text(/You’re offline/)).toBeVisible();
    await expect(phone.button('Subscribe')).toBeDisabled();
    await phone.setOnline(true);
  });

  await phone.tap('Close');
  await expect(phone.text('3 check-ins')).toBeVisible();

  await test.step('a purchase outlasts an outage, and goes on into Check-in', async () => {
    await phone.tap('Check in');
    await setStore(phone, { sheet: 'pay' });
    server.store.setting.down = true;
    try {
      await phone.tap('Subscribe');
      await expect(phone.text(/Your purchase is safe/)).toBeVisible();
    } finally {
      server.store.setting.down = false;
    }
    await phone.tap('Confirm purchase');
    await expect(padOf(phone)).toBeVisible();
  });
});

test('acceptance 04: after buying, ten check-ins are saved and no banner shows', async ({
  openPhone,
}) => {
  const phone = await openPhone({ memory: { info: { platform: 'android', region: 'US' } } });
  await bannerOf(phone).getByRole('button', { name: 'Remove ads' }).click();
  await phone.role('radio', /^Monthly/).click();
  await expect(phone.text(/^Renews at \$4\.99 a month .* Google Play/)).toBeVisible();
  await phone.tap('Subscribe');

  for (let made = 0; made < 10; made++) {
    await checkIn(phone, { pleasure: 0.5 });
    await phone.tap('Back to Home');
  }
  await expect(phone.text('10 check-ins')).toBeVisible();
  await expect(bannerOf(phone)).toHaveCount(0);
  await phone.openTab('Insights');
  await phone.settle();
  await expect(bannerOf(phone)).toHaveCount(0);

  await test.step('expiry brings the banner back and removes nothing', async () => {
    await phone.device(({ clock }, ms) => clock.advance(ms), 31 * DAY_MS);
    await expect(bannerOf(phone)).toHaveCount(1);
    await phone.openTab('History');
    await expect(phone.button(/^Exuberant/)).toHaveCount(10);
  });
});

test('Subscription restores, shows the renewal, and follows a cancellation and a refund', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone({ memory: { billing: { shopper: 'returning' } } });
  await phone.openSettings('Subscription');
  await phone.tap('Restore purchases');
  await expect(phone.text(/No active subscription/)).toBeVisible();

  server.store.ledger.sell({
    platform: 'ios',
    shopper: 'returning',
    productId: 'app.pado.premium.yearly',
  });
  await phone.tap('Restore purchases');
  await expect(phone.text('Renews on Jan 7, 2028')).toBeVisible();
  await phone.tap(/^Manage subscription/);
  expect(await phone.device(({ links }) => links.opened)).toEqual([
    'https://apps.apple.com/account/subscriptions',
  ]);
  await phone.expectAccessible();

  await phone.device(({ billing }) => billing.happen('cancel'));
  await expect(phone.text('Active until Jan 7, 2028')).toBeVisible();
  await phone.device(({ billing }) => billing.happen('refund'));
  await expect(phone.text(/^Premium was refunded on Jan 7, 2027/)).toBeVisible();
  await expect(phone.text(/^Premium is on/)).toHaveCount(0);
});

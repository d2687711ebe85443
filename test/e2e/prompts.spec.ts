import { pullRows } from '@pado/core/api/sync';
import { MINUTE_MS } from '@pado/core/time/localTime';
import { describeMood, padOf, save } from '../browser/checkIn';
import { expect, test } from '../browser/fixtures';
import { finishOnboarding, signInByEmail } from '../browser/signIn';
import { anEntry } from '../support/entries';
import { isInsideAWindow, shortestGap, windowsOf } from '../support/prompts';

const MIDNIGHT = Date.parse('2027-01-08T00:00+09:00');

const everyPad = (phone) => phone.page.getByTestId('mood-pad');

async function todaysPrompts(phone) {
  const pending = await phone.device(({ notifier }) => notifier.pending());
  return pending.filter((date) => date < MIDNIGHT);
}

/** Starts the app from a tap, and returns every heading that was ever on show. */
async function launchFromTap(phone, tapId?) {
  await phone.page.addInitScript(() => {
    window.headingsShown = new Set();
    new MutationObserver(() => {
      for (const heading of document.querySelectorAll('[role=heading]')) {
        if (heading.checkVisibility()) window.headingsShown.add(heading.textContent);
      }
    }).observe(document, { subtree: true, childList: true, attributes: true });
  });
  await phone.device(({ notifier }, id) => notifier.launchWithTap(id), tapId);
  await phone.restart();
  await phone.settle();
  return phone.page.evaluate(() => [...window.headingsShown]);
}

test('acceptance 06: three prompts in 09:00-12:00, and a tap opens Check-in', async ({
  openPhone,
  server,
}) => {
  server.clock.setTime('2027-01-07T08:00+09:00');
  const phone = await openPhone({ settings: { onboarded: false } });
  await phone.tap('Continue');
  await phone.page.getByLabel('End of window 1').fill('10:00');
  await expect(phone.text(/^Only 2 of 3 prompts fit/)).toBeVisible();
  await phone.expectAccessible();
  await phone.page.getByLabel('End of window 1').fill('12:00');
  await expect(phone.text(/^Only/)).toHaveCount(0);
  await phone.tap('Continue');
  await phone.tap(phone.t('onboarding:finish'));

  await expect.poll(() => todaysPrompts(phone)).toHaveLength(3);
  const prompts = await todaysPrompts(phone);
  const window = windowsOf('09:00-12:00');
  expect(prompts.filter((date) => isInsideAWindow(date, window, 'Asia/Seoul'))).toEqual(prompts);
  expect(shortestGap(prompts)).toBeGreaterThanOrEqual(45 * MINUTE_MS);

  await phone.device(({ notifier }, date) => notifier.deliver(date), prompts[0]);
  await phone.tap(/Checking in takes a few seconds/);
  await describeMood(phone, { pleasure: 0.5 });
  await save(phone);

  const { token } = await server.signUp({ email: phone.email });
  const synced = async () =>
    (await server.call(pullRows, {}, token)).rows.filter(({ kind }) => kind === 'entry');
  await expect.poll(synced).toMatchObject([{ fields: { source: 'notification' } }]);
});

test('a tap opens Check-in once, from anywhere, offline, until the free limit', async ({
  openPhone,
}) => {
  const phone = await openPhone({ rows: { entry: [anEntry(), anEntry()] } });
  await phone.setOnline(false);

  await test.step('from a cold start, without Home, and not again when it is repeated', async () => {
    expect(await launchFromTap(phone, 'launch')).not.toContain('Good afternoon');
    await expect(padOf(phone)).toBeVisible();
    await phone.tap('Cancel');
    await phone.device(({ notifier }) => notifier.tap('launch'));
    await phone.settle();
    await expect(phone.role('heading', 'Good afternoon')).toBeVisible();
  });

  await test.step('over a sheet, twice at once', async () => {
    await phone.openTab('History');
    await phone.tap('Filters');
    await expect(phone.role('dialog')).toBeVisible();
    await phone.device(({ notifier }) => Promise.all([notifier.tap(), notifier.tap()]));
    await expect(phone.role('dialog')).toHaveCount(0);
    await expect(everyPad(phone)).toHaveCount(1);
  });

  await test.step('through the link, keeping the draft', async () => {
    await describeMood(phone, { pleasure: -0.4, note: 'Half a thought' });
    await phone.device(({ links }) => links.receive('pado://check-in'));
    await phone.settle();
    await expect(everyPad(phone)).toHaveCount(1);
    await expect(phone.role('textbox')).toHaveValue('Half a thought');
    await save(phone);
  });

  await test.step('at the limit, the Paywall', async () => {
    const title = phone.t('premium:limit.title');
    await phone.device(({ notifier }) => notifier.tap());
    await expect(phone.role('heading', title)).toBeVisible();
    const headings = await launchFromTap(phone);
    expect(headings).toContain(title);
    expect(headings).not.toContain('Good afternoon');
    await expect(everyPad(phone)).toHaveCount(0);
  });
});

test('a tap waits through sign-in', async ({ openPhone, server }) => {
  const phone = await openPhone({ signedOut: true, memory: { launchTap: 'launch' } });
  await signInByEmail(phone, server);
  await finishOnboarding(phone);
  await expect(padOf(phone)).toBeVisible();
});

test('Settings asks for denied notifications, and saves windows as they change', async ({
  openPhone,
}) => {
  const phone = await openPhone({
    rows: { window: windowsOf('16:00-16:45') },
    memory: { notifierAccess: { permission: 'denied' } },
  });
  await phone.openSettings();
  await phone.tap('Open phone settings');
  await expect.poll(() => phone.device(({ notifier }) => notifier.calls)).toEqual(['openSettings']);
  await phone.device(({ notifier, visibility }) => {
    visibility.setState('background');
    notifier.access.setState({ permission: 'granted' });
    visibility.setState('active');
  });
  await expect(phone.text(phone.t('prompts:denied'))).toHaveCount(0);

  await phone.tap(/^Notification windows/);
  await expect(phone.text('2 more prompts to come today.')).toBeVisible();
  await phone.tap('Add a window');
  await phone.tap('Add a window');
  await expect(phone.button('Add a window')).toHaveCount(0);
  await phone.role('radio', '6').click();
  await phone.tap('Remove window 2');
  await phone.role('switch', /^Window 1/).click();
  await expect(phone.text('5 more prompts to come today.')).toBeVisible();
  await phone.expectAccessible();

  await phone.role('switch', /^Window 2/).click();
  await expect(phone.text(/to come today/)).toHaveCount(0);
  expect(await phone.device(({ notifier }) => notifier.pending())).toEqual([]);

  await phone.device(({ sql }) => sql.condition.setState('full'));
  await phone.role('radio', '1').click();
  await expect(phone.text(phone.t('errors:local'))).toBeVisible();
  await expect(phone.role('radio', '6')).toBeChecked();
});

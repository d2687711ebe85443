import { pullRows } from '@pado/core/api/sync';
import { WINDOW_SLOTS } from '@pado/core/model/promptWindow';
import { expect, test } from '../browser/fixtures';
import {
  askForCode,
  codeField,
  enterMailedCode,
  finishOnboarding,
  fitAuthenticator,
  signInByEmail,
} from '../browser/signIn';
import { anEntry } from '../support/entries';

const confirm = (phone, name) =>
  phone.role('dialog').getByRole('button', { name, exact: true }).click();

const leftOnPhone = (phone) =>
  phone.device(({ keystore, notifier }) => ({
    keys: Object.values(keystore.state.getState().items).filter(Boolean).length,
    prompts: notifier.state.getState().scheduled.length,
  }));

async function expectEmptyApp(phone) {
  await expect(phone.text('No check-ins yet')).toBeVisible();
  await phone.openTab('History');
  await expect(phone.text(phone.t('history:emptyTitle'))).toBeVisible();
}

test('acceptance 01: a fresh install signs up and onboards to an empty Home and History', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone({ signedOut: true, locale: 'ko', memory: { online: false } });

  await test.step("Welcome starts in the phone's language and needs a connection", async () => {
    await expect(phone.role('heading', '마음에도 파도가 쳐요')).toBeVisible();
    await phone.tap('English');
    phone.locale = 'en';
    await expect(phone.text('Connect to sign in')).toBeVisible();
    await expect(phone.button('Continue with e-mail')).toBeDisabled();
    await phone.setOnline(true);
    await phone.expectAccessible();
  });

  await test.step('a bad address and a refused code can be tried again', async () => {
    await phone.tap('Continue with e-mail');
    await askForCode(phone, 'mina@');
    await expect(phone.role('alert')).toHaveText(phone.t('signIn:email.invalid'));
    await askForCode(phone, ` ${phone.email.toUpperCase()}`);
    await codeField(phone).waitFor();
    const wrong = server.mailbox.codeFor(phone.email) === '123456' ? '654 321' : '123 456';
    await codeField(phone).fill(wrong);
    await expect(phone.role('alert')).toHaveText(phone.t('signIn:failure.code_refused'));
    await phone.expectAccessible();

    await phone.device((device) => device.clock.advance(30_000));
    await phone.tap('Send a new code');
    await expect(phone.text('A new code is on its way.')).toBeVisible();
    await enterMailedCode(phone, server);
  });

  await finishOnboarding(phone);
  await expectEmptyApp(phone);
});

test('acceptance 12: deleting the account clears both phones, and signing in again is empty', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone({
    rows: {
      entry: [anEntry({ label: 'exuberant', note: 'A good lunch' })],
      window: [{ id: WINDOW_SLOTS[0], start: '09:00', end: '21:00', enabled: true }],
    },
    memory: { notifierAccess: { permission: 'granted' } },
  });
  const other = await openPhone({ email: phone.email, signedOut: true });
  await signInByEmail(other, server);
  await expect(other.button(/Exuberant/)).toBeVisible();
  await other.setOnline(false);
  await expect.poll(async () => Object.values(await leftOnPhone(phone))).not.toContain(0);

  await phone.openSettings('Account');
  await phone.tap('Delete account');
  await expect(phone.role('dialog')).toContainText('This doesn’t end a subscription.');
  await confirm(phone, 'Delete everything');
  await expect(phone.role('heading', 'Feelings come in waves')).toBeVisible();

  await other.setOnline(true);
  for (const cleared of [phone, other]) {
    await expect(cleared.text('Your account and its data have been deleted.')).toBeVisible();
    await expect.poll(() => leftOnPhone(cleared)).toEqual({ keys: 0, prompts: 0 });
  }

  await signInByEmail(phone, server);
  await finishOnboarding(phone);
  await expectEmptyApp(phone);
});

test('a passkey alone signs up and back in, and the account then gains an address', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone({ signedOut: true });
  await fitAuthenticator(phone);
  await phone.tap('Continue with a passkey');
  await phone.tap('Create a new account');
  await finishOnboarding(phone);

  await phone.openSettings('Account');
  await phone.tap(/^Add a passkey/);
  await expect(phone.text(phone.t('signIn:failure.alreadySaved'))).toBeVisible();
  await expect(phone.text('Passkey')).toBeVisible();
  await expect(phone.button(/^Remove the passkey/)).toHaveCount(0);
  await phone.tap('Sign out');
  await confirm(phone, 'Sign out');

  await phone.tap('Continue with a passkey');
  await phone.tap('Sign in with my passkey');
  await phone.openSettings('Account');
  await phone.tap(/^Add an e-mail address/);
  await askForCode(phone);
  await enterMailedCode(phone, server);
  await expect(phone.button(/^Remove the passkey/)).toBeVisible();
  await phone.expectAccessible();
  expect(await server.signUp({ email: phone.email })).toMatchObject({
    isNew: false,
    profile: { hasPasskey: true },
  });
});

test('a phone can be removed, and signing out offline warns and keeps what is unsent', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone();
  const lost = await server.signUp({ email: phone.email, phoneName: 'Galaxy S26' });
  await phone.setOnline(false);
  await phone.openSettings();
  await phone.role('radio', 'Dark').click();
  await phone.tap(/^Account/);
  await phone.tap('Sign out');
  await expect(phone.role('dialog')).toContainText('backed up yet');
  await confirm(phone, 'Sign out');
  await expect(phone.text('Connect to sign in')).toBeVisible();

  await phone.setOnline(true);
  await signInByEmail(phone, server);
  await expect
    .poll(async () => (await server.call(pullRows, {}, lost.token)).rows)
    .toContainEqual(expect.objectContaining({ id: 'theme', fields: { value: 'dark' } }));

  await phone.openSettings('Account');
  await phone.tap('Remove Galaxy S26');
  await confirm(phone, 'Remove');
  await expect(phone.page.getByText('Galaxy S26')).toHaveCount(0);
  await expect(phone.button('Sign out')).toBeVisible();
  await expect(server.call(pullRows, {}, lost.token)).rejects.toMatchObject({ status: 401 });
});

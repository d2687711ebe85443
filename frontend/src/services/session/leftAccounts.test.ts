import { deleteAccount, getProfile } from '@pado/core/api/account';
import { requestEmailCode } from '@pado/core/api/auth';
import { listPasskeys } from '@pado/core/api/passkeys';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { createAuthenticator } from '../../../../test/fakes/authenticator';
import { anEntry } from '../../../../test/support/entries';
import { openTestPhone } from '../../../../test/support/phone';
import { startTestServer } from '../../../../test/support/server';
import { readRows } from '../../database/content';
import { attachPasskey, changeEmail, detachPasskey, leaveAccount } from '../account/manageAccount';
import { mailCode, signInWithCode, signInWithPasskey } from '../account/signIn';
import { readRecoveryCode, unlock } from '../sync/recovery';
import { syncNow } from '../sync/syncNow';
import { launchApp } from './launchApp';

const server = await startTestServer();
afterAll(server.close);

const entry = anEntry({ note: '한강 산책' });
const aPhone = () => openTestPhone({ server, rows: { entry: [entry] } });
const entriesOf = ({ db }) => db.read((sql) => readRows(sql, 'entry'));
const secretsOf = ({ device }) => JSON.stringify(device.keystore.state.getState().items);
const soon = (check) => vi.waitFor(check, 10_000);

async function signInByMail(app, email) {
  await mailCode(app, email);
  await signInWithCode(app, { email: email.toUpperCase(), code: server.mailbox.codeFor(email) });
}

async function signInAgain({ device, email }, signIn = signInByMail) {
  const app = await launchApp(device);
  await signIn(app, email);
  const { session } = app.signInState.getState();
  onTestFinished(() => session.end('expired'));
  await syncNow(session);
  return session;
}

test('a token given up offline is revoked when the connection returns', async () => {
  const { session, device, token, sqlite } = await aPhone();
  device.online.setState(false);
  await leaveAccount(session);
  await launchApp(device);
  device.online.setState(true);

  await soon(() => expect(server.call(getProfile, {}, token)).rejects.toThrow('Sign in'));
  await soon(() => expect(secretsOf({ device })).not.toContain(token));
  expect(sqlite.files.size).toBe(1);
});

test('a signed-out phone erases its copy of an account that was deleted since', async () => {
  const phone = await aPhone();
  await syncNow(phone.session);
  await leaveAccount(phone.session);
  await server.call(deleteAccount, {}, (await server.signUp({ email: phone.email })).token);

  expect(await entriesOf(await signInAgain(phone))).toEqual([]);
  await soon(() => expect(secretsOf(phone)).not.toContain(phone.session.userId));
  expect(phone.sqlite.files.size).toBe(1);
});

async function aPhoneWithPasskey() {
  const phone = await aPhone();
  phone.device.passkeys = createAuthenticator(server.url);
  await attachPasskey(phone.session);
  return phone;
}

test('a removed passkey opens neither its account nor a new one', async () => {
  const phone = await aPhoneWithPasskey();
  const [{ id }] = await phone.session.api.call(listPasskeys, {});
  await detachPasskey(phone.session, id);
  await leaveAccount(phone.session);
  await expect(signInAgain(phone, signInWithPasskey)).rejects.toMatchObject({ code: 'not_found' });
});

test.each([
  ['address', signInByMail],
  ['passkey', signInWithPasskey],
])('an account that a restore lost comes back by its %s, notes included', async (_, signIn) => {
  const phone = await aPhoneWithPasskey();
  await syncNow(phone.session);
  const code = await readRecoveryCode(phone.session);
  await server.dependencies.db.$client.query('delete from users where id = $1', [
    phone.session.userId,
  ]);
  await expect(syncNow(phone.session)).rejects.toMatchObject({ code: 'unauthenticated' });
  await phone.session.end('expired');

  const session = await signInAgain(phone, signIn);
  expect(await entriesOf(session)).toEqual([entry]);
  await server.call(requestEmailCode, { email: phone.email });
  await changeEmail(session, { email: phone.email, code: server.mailbox.codeFor(phone.email) });
  const second = await openTestPhone({ server, email: phone.email });
  await unlock(second.session, code);
  expect(await entriesOf(second.session)).toEqual([entry]);
});

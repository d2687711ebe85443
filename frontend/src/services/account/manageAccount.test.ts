import { deleteAccount, getProfile } from '@pado/core/api/account';
import { listPasskeys } from '@pado/core/api/passkeys';
import { afterAll, expect, test } from 'vitest';
import { createAuthenticator } from '../../../../test/fakes/authenticator';
import { openTestPhone } from '../../../../test/support/phone';
import { startTestServer } from '../../../../test/support/server';
import { passkeyFailure } from '../../native/passkeyFailure';
import { attachPasskey, detachPasskey, eraseAccount, leaveAccount } from './manageAccount';
import { signInFailureText } from './signInFailureText';

const server = await startTestServer();
afterAll(server.close);

test('signing out revokes the token and keeps the data', async () => {
  const { session, sqlite, token } = await openTestPhone({ server });
  await leaveAccount(session);

  await expect(server.call(getProfile, {}, token)).rejects.toMatchObject({ status: 401 });
  expect(sqlite.files.size).toBe(1);
});

test('the phone is cleared only once the server has deleted the account', async () => {
  const { session, device, sqlite } = await openTestPhone({ server });
  device.online.setState(false);
  await expect(eraseAccount(session)).rejects.toMatchObject({ code: 'offline' });
  expect(sqlite.files.size).toBe(1);

  device.online.setState(true);
  await eraseAccount(session);
  expect(sqlite.files.size).toBe(0);
});

test('a deletion whose reply was lost is finished by trying again', async () => {
  const { session, sqlite, token } = await openTestPhone({ server });
  await server.call(deleteAccount, {}, token);

  await eraseAccount(session);
  expect(sqlite.files.size).toBe(0);
});

test('the saved profile follows a passkey that is added and removed', async () => {
  const { session, device } = await openTestPhone({ server });
  device.passkeys = createAuthenticator(server.url);
  await attachPasskey(session);
  expect(session.profile.getState().hasPasskey).toBe(true);

  const [{ id }] = await session.api.call(listPasskeys, {});
  await detachPasskey(session, id);
  expect(session.profile.getState().hasPasskey).toBe(false);
});

test.each([
  ['UserCancelled', undefined],
  ['NoCreateOption', expect.stringContaining('screen lock')],
  ['BadConfiguration', expect.stringContaining('didn’t work')],
])("explains the phone's %s, unless the user chose it", async (error, text) => {
  const { session, device } = await openTestPhone({ server });
  device.passkeys = { ...device.passkeys, create: async () => passkeyFailure({ error }) };
  const failure = await attachPasskey(session).catch((thrown) => thrown);

  expect(failure).toBeInstanceOf(Error);
  expect(signInFailureText('en', failure)).toEqual(text);
});

import { setEmail } from '@pado/core/api/account';
import { requestEmailCode } from '@pado/core/api/auth';
import * as api from '@pado/core/api/passkeys';
import { MINUTE_MS } from '@pado/core/time/localTime';
import { afterAll, expect, test } from 'vitest';
import { createAuthenticator } from '../../../../test/fakes/authenticator';
import { startTestServer } from '../../../../test/support/server';

const server = await startTestServer();
afterAll(server.close);

const { call } = server;
const REFUSED = { status: 400, code: 'passkey_refused' };
const newPasskey = (options?) => createAuthenticator(server.url, options);
const attest = async (passkey, token?) => ({
  credential: await passkey.create(await call(api.getCreationOptions, {}, token)),
});
const assert = async (passkey) => ({
  credential: await passkey.get(await call(api.getRequestOptions, {})),
});
const signUp = async (passkey) => call(api.registerPasskey, await attest(passkey));
const signIn = async (passkey) => call(api.verifyPasskey, await assert(passkey));

test('a passkey alone signs up and in, and an address can be added later', async () => {
  const passkey = newPasskey();
  const first = await signUp(passkey);
  expect(first).toMatchObject({ isNew: true, profile: { email: null, hasPasskey: true } });
  expect(await signIn(passkey)).toMatchObject({ isNew: false, profile: first.profile });

  const email = 'later@example.com';
  await call(requestEmailCode, { email });
  await call(setEmail, { email, code: server.mailbox.codeFor(email) }, first.token);
  expect((await server.signUp({ email })).profile).toEqual({ ...first.profile, email });
});

test('a passkey can be added to an e-mail account, and removed again', async () => {
  const { token, profile } = await server.signUp();
  const passkey = newPasskey();
  await call(api.addPasskey, { ...(await attest(passkey, token)), phoneName: 'Pixel' }, token);
  expect((await signIn(passkey)).profile).toEqual({ ...profile, hasPasskey: true });

  const [{ id, phoneName }] = await call(api.listPasskeys, {}, token);
  const { excludeCredentials } = await call(api.getCreationOptions, {}, token);
  expect([phoneName, excludeCredentials]).toMatchObject(['Pixel', [{ id }]]);

  expect(await call(api.removePasskey, { id }, token)).toEqual(profile);
  await expect(signIn(passkey)).rejects.toMatchObject({ code: 'not_found' });
});

test('neither its owner nor a stranger can remove the only way to sign in', async () => {
  const passkey = newPasskey();
  const { token } = await signUp(passkey);
  const [{ id }] = await call(api.listPasskeys, {}, token);

  await expect(call(api.removePasskey, { id }, token)).rejects.toMatchObject({ status: 400 });
  await call(api.removePasskey, { id }, (await server.signUp()).token);
  expect(await signIn(passkey)).toMatchObject({ isNew: false });
});

test('the Android app named in assetlinks.json can sign up', async () => {
  const [{ target }] = await (await fetch(`${server.url}/.well-known/assetlinks.json`)).json();
  const hash = Buffer.from(target.sha256_cert_fingerprints[0].replaceAll(':', ''), 'hex');
  const android = createAuthenticator(`android:apk-key-hash:${hash.toString('base64url')}`);
  expect(await signUp(android)).toMatchObject({ isNew: true });
});

test('iOS is told which app may use the passkeys', async () => {
  const response = await fetch(`${server.url}/.well-known/apple-app-site-association`);
  const { appleTeamId, iosBundleId } = server.dependencies.site;
  expect(response.headers.get('content-type')).toContain('application/json');
  expect((await response.json()).webcredentials.apps).toEqual([`${appleTeamId}.${iosBundleId}`]);
});

test.each([
  ['made for another site', () => createAuthenticator('https://other.example')],
  ['that did not verify its user', () => newPasskey({ verifiesUser: false })],
  ['with a certificate format', () => newPasskey({ format: 'android-key' })],
])('refuses a passkey %s', async (_, make) => {
  await expect(signUp(make())).rejects.toMatchObject(REFUSED);
});

test('refuses an assertion that is replayed, late or signed by another key', async () => {
  const passkey = newPasskey();
  await signUp(passkey);

  const used = await assert(passkey);
  await call(api.verifyPasskey, used);
  await expect(call(api.verifyPasskey, used)).rejects.toMatchObject(REFUSED);

  const late = await assert(passkey);
  server.clock.advance(5 * MINUTE_MS);
  await expect(call(api.verifyPasskey, late)).rejects.toMatchObject(REFUSED);

  const credential = { ...(await assert(newPasskey())).credential, id: used.credential.id };
  await expect(call(api.verifyPasskey, { credential })).rejects.toMatchObject(REFUSED);
});

test("one account's challenge neither signs up nor adds to another", async () => {
  const [mine, theirs] = [await server.signUp(), await server.signUp()];
  const forMine = () => attest(newPasskey(), mine.token);

  await expect(call(api.registerPasskey, await forMine())).rejects.toMatchObject(REFUSED);
  await expect(call(api.addPasskey, await forMine(), theirs.token)).rejects.toMatchObject(REFUSED);
});

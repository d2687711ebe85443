import { randomUUID } from 'node:crypto';
import * as account from '@pado/core/api/account';
import * as ai from '@pado/core/api/ai';
import * as auth from '@pado/core/api/auth';
import type { Contract } from '@pado/core/api/contract';
import * as passkeys from '@pado/core/api/passkeys';
import { verifyPurchase } from '@pado/core/api/purchases';
import { sendTicket } from '@pado/core/api/support';
import { pushRows } from '@pado/core/api/sync';
import { productIdOf } from '@pado/core/model/subscription';
import { createAuthenticator } from '../fakes/authenticator';
import { receiptOf } from '../fakes/store/storeRoutes';
import * as aiRequests from '../support/aiRequests';
import type { TestUser } from '../support/apiClient';
import type { TestServer } from '../support/server';
import { aWireEntry, aWireRow } from '../sync/wireRows';

type Arrange = (server: TestServer, user: TestUser) => object | Promise<object>;

const mailedCode: Arrange = async ({ call, mailbox }, { email }) => {
  await call(auth.requestEmailCode, { email });
  return { email, code: mailbox.codeFor(email) };
};

async function attestation({ call, url }: TestServer, token?: string) {
  const passkey = createAuthenticator(url);
  const credential = await passkey.create(await call(passkeys.getCreationOptions, {}, token));
  return { passkey, input: { credential, phoneName: 'iPhone 17' } };
}

async function savedPasskey(server: TestServer, { token }: TestUser) {
  const { passkey, input } = await attestation(server, token);
  await server.call(passkeys.addPasskey, input, token);
  return { ...passkey, id: input.credential.id };
}

const assertion: Arrange = async (server, user) => {
  const passkey = await savedPasskey(server, user);
  return { credential: await passkey.get(await server.call(passkeys.getRequestOptions, {})) };
};

const receipt: Arrange = ({ store }, { profile }) => {
  const order = { shopper: randomUUID(), productId: productIdOf('yearly'), accountId: profile.id };
  const sale = store.ledger.sell({ platform: 'ios', ...order });
  return { platform: 'ios', receipt: receiptOf(sale, store.chain) };
};

/** Routes that take nothing are left out. */
const INPUTS = new Map<Contract, Arrange>([
  [auth.requestEmailCode, (_, { email }) => ({ email, locale: 'ko' })],
  [auth.verifyEmailCode, mailedCode],
  [auth.checkDeletion, (_, { profile }) => ({ id: profile.id })],
  [account.setEmail, mailedCode],
  [account.removePhone, () => ({ id: randomUUID() })],
  [passkeys.registerPasskey, async (server) => (await attestation(server)).input],
  [passkeys.addPasskey, async (server, { token }) => (await attestation(server, token)).input],
  [passkeys.verifyPasskey, assertion],
  [passkeys.removePasskey, async (server, user) => ({ id: (await savedPasskey(server, user)).id })],
  [pushRows, () => ({ rows: [aWireEntry()] })],
  [verifyPurchase, receipt],
  [sendTicket, () => ({ subject: 'Prompts', message: 'Can they come later?' })],
  [ai.wordInsight, () => aiRequests.anInsightRequest()],
  [ai.chooseActions, () => aiRequests.anActionsRequest()],
  [ai.wordTriggers, () => aiRequests.aTriggersRequest()],
  [ai.writeReport, () => aiRequests.aReportRequest()],
]);

/** Does what has to come first, and gives an input that the route will accept from this user. */
export async function validInput(
  server: TestServer,
  user: TestUser,
  contract: Contract,
): Promise<object> {
  return INPUTS.get(contract)?.(server, user) ?? {};
}

/** Someone whom no route turns away. */
export async function entitledUser(server: TestServer): Promise<TestUser> {
  const user = await server.signUp({ premium: true, phoneName: 'iPhone 17' });
  const rows = [aWireRow('setting', 'aiConsent', { value: true })];
  await server.call(pushRows, { rows }, user.token);
  return user;
}

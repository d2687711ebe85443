import { randomUUID } from 'node:crypto';
import { requestEmailCode, type SignIn, verifyEmailCode } from '@pado/core/api/auth';
import {
  API_PREFIX,
  type Contract,
  type Reply,
  type RequestOf,
  type ResponseOf,
} from '@pado/core/api/contract';
import type { Mailbox } from '../fakes/mailbox';

/** Resolves with the reply's data, checked by the contract. Rejects with `{ status, code }`. */
export type Call = <Route extends Contract>(
  contract: Route,
  input: RequestOf<Route>,
  token?: string,
) => Promise<ResponseOf<Route>>;

function toQuery(input: unknown): string {
  const given = Object.entries(input ?? {}).filter(([, value]) => value !== undefined);
  return `?${new URLSearchParams(given.map(([name, value]) => [name, String(value)]))}`;
}

export function createCall(origin: string): Call {
  return async (contract, input, token) => {
    const hasBody = contract.method === 'post';
    const url = origin + API_PREFIX + contract.path + (hasBody ? '' : toQuery(input));
    const response = await fetch(url, {
      method: contract.method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: hasBody ? JSON.stringify(input) : undefined,
    });
    const reply = (await response.json()) as Reply<unknown>;
    if (reply.success) return contract.response.parse(reply.data) as ResponseOf<typeof contract>;

    const { code, message } = reply.error;
    throw Object.assign(new Error(message), { status: response.status, code });
  };
}

export type TestUser = SignIn & { email: string };

export async function signInByMail(
  call: Call,
  mailbox: Mailbox,
  { email = `${randomUUID()}@example.com`, phoneName }: { email?: string; phoneName?: string } = {},
): Promise<TestUser> {
  await call(requestEmailCode, { email, locale: 'en' });
  const signIn = await call(verifyEmailCode, { email, code: mailbox.codeFor(email), phoneName });
  return { ...signIn, email };
}

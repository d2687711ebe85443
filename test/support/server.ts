import { createServer } from 'node:http';
import { getProfile } from '@pado/core/api/account';
import { DAY_MS } from '@pado/core/time/localTime';
import type { Express } from 'express';
import { grantPremium } from '../../dev/server/controls';
import { createThrowawayDatabase, execute } from '../../dev/server/postgres';
import { GENEROUS_LIMITS } from '../../dev/server/settings';
import { type Stack, type StackOptions, startStack } from '../../dev/server/stack';
import { listenLocally } from '../fakes/listenLocally';
import { type Call, createCall, signInByMail, type TestUser } from './apiClient';

interface TestServerOptions extends Pick<StackOptions, 'logger' | 'limits'> {
  mount?: (app: Express) => void;
  /** SQL to restore before the server starts. */
  backup?: string;
}

export interface TestServer extends Stack {
  url: string;
  databaseUrl: string;
  call: Call;
  /** An address that has an account signs in to it, as a second phone would. */
  signUp: (user?: { email?: string; premium?: boolean; phoneName?: string }) => Promise<TestUser>;
}

/** The whole stack on a database and a port of its own. Only the limits given can be reached. */
export async function startTestServer({
  mount,
  backup,
  logger,
  limits,
}: TestServerOptions = {}): Promise<TestServer> {
  const database = await createThrowawayDatabase();
  if (backup) await execute(database.url, backup);
  const http = createServer();
  const url = `http://localhost:${await listenLocally(http)}`;

  const stack = await startStack({
    databaseUrl: database.url,
    origin: url,
    logger,
    limits: { ...GENEROUS_LIMITS, ...limits },
  });
  mount?.(stack.app);
  http.on('request', stack.app);
  const call = createCall(url);

  return {
    ...stack,
    url,
    databaseUrl: database.url,
    call,
    async signUp({ premium = false, ...identity } = {}) {
      const user = await signInByMail(call, stack.mailbox, identity);
      if (!premium) return user;
      const until = stack.clock.now() + 365 * DAY_MS;
      await grantPremium(stack.dependencies, { email: user.email, until });
      return { ...user, profile: await call(getProfile, {}, user.token) };
    },
    async close() {
      http.close().closeAllConnections();
      await stack.close();
      await database.drop();
    },
  };
}

import { generateKeyPairSync } from 'node:crypto';
import { createServer } from 'node:http';
import { AppStoreServerAPIClient, type Environment } from '@apple/app-store-server-library';
import { APP_ID } from '@pado/core/model/subscription';
import express, { type Router } from 'express';
import { OAuth2Client } from 'google-auth-library';
import { createAppStore } from '../../../backend/src/services/purchases/appStore';
import { createPlayStore } from '../../../backend/src/services/purchases/playStore';
import type { Stores } from '../../../backend/src/services/purchases/Store';
import { listenLocally } from '../listenLocally';
import { Ledger } from './ledger';
import { createSigningChain, type SigningChain } from './signingChain';
import { phoneRoutes, serverRoutes } from './storeRoutes';

export interface StoreStandIn {
  /** The server's real verifiers, handed this stand-in's root certificate and address. */
  stores: Stores;
  /** For the fake phone, which calls them under `/dev/store`. */
  phoneRoutes: Router;
  ledger: Ledger;
  chain: SigningChain;
  /** While `down`, the stores answer the server with 503. Phones can still pay. */
  setting: { down: boolean };
  close: () => void;
}

type AppleReply = Awaited<ReturnType<AppStoreServerAPIClient['makeFetchRequest']>>;

/** Apple's client takes no address, and leaves this one method for a subclass to redirect. */
class LocalAppleClient extends AppStoreServerAPIClient {
  private readonly base: string;

  constructor(origin: string, environment: Environment) {
    const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const key = privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
    super(key, 'stand-in', 'stand-in', APP_ID, environment);
    this.base = `${origin}/${environment}`;
  }

  protected override async makeFetchRequest(
    ...[path, query, method, , headers]: Parameters<AppStoreServerAPIClient['makeFetchRequest']>
  ): Promise<AppleReply> {
    const reply = await fetch(`${this.base}${path}?${query}`, { method, headers });
    return reply as unknown as AppleReply;
  }
}

/** The App Store and Google Play, on a free local port. */
export async function startStoreStandIn(now: () => number): Promise<StoreStandIn> {
  const ledger = new Ledger(now);
  const chain = await createSigningChain();
  const setting = { down: false };
  const app = express()
    .use((_request, response, next) => (setting.down ? response.sendStatus(503) : next()))
    .use(serverRoutes(ledger, chain));
  const http = createServer(app);
  const origin = `http://127.0.0.1:${await listenLocally(http)}`;

  return {
    stores: {
      ios: createAppStore({
        bundleId: APP_ID,
        appAppleId: 1,
        rootCertificates: [chain.root],
        onlineChecks: false,
        apiFor: (environment) => new LocalAppleClient(origin, environment),
      }),
      android: createPlayStore({
        packageName: APP_ID,
        origin,
        // A token without an expiry is never refreshed, so nothing is asked of Google.
        auth: new OAuth2Client({ credentials: { access_token: 'stand-in' } }),
      }),
    },
    phoneRoutes: phoneRoutes(ledger, chain),
    ledger,
    chain,
    setting,
    close: () => http.close().closeAllConnections(),
  };
}

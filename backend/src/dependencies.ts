import type { Logger } from 'pino';
import type { Database } from './database/connection';
import type { Keys } from './keys';
import type { Limits } from './limits';
import type { Mailer } from './mailer';
import type { AiGateway } from './services/ai/gateway';
import type { Stores } from './services/purchases/Store';

/** Where this server stands, and which apps are its own. */
export interface Site {
  /** Passkeys are bound to this origin's host name. */
  origin: string;
  supportEmail: string;
  /** How many proxies in front of the server add to `X-Forwarded-For`. */
  proxyHops: number;
  appleTeamId: string;
  iosBundleId: string;
  androidPackage: string;
  /** SHA-256 fingerprints of the signing certificates, in colon-separated hex. */
  androidCertificates: string[];
}

/** Everything the server needs from outside itself. The entry point builds it and hands it in. */
export interface Dependencies {
  db: Database;
  logger: Logger;
  now: () => number;
  keys: Keys;
  mailer: Mailer;
  ai: AiGateway;
  stores: Stores;
  site: Site;
  limits: Limits;
}

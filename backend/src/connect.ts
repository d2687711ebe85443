import type { Logger } from 'pino';
import type { Config } from './config';
import { openDatabase } from './database/connection';
import type { Dependencies } from './dependencies';
import { createKeys, type KeyMaterial } from './keys';
import { DEFAULT_LIMITS } from './limits';
import { createMailer } from './mailer';
import { migrateDatabase } from './migrate';
import { createAiGateway } from './services/ai/gateway';
import { connectStores } from './services/purchases/connectStores';
import { checkKeys } from './startup/checkKeys';

export function keyMaterialOf(config: Config): KeyMaterial {
  return { encryption: config.ENCRYPTION_KEYS, hash: config.HASH_KEY };
}

/** Builds the real clients from the settings, on a database that is ready to serve. */
export async function connect(config: Config, logger: Logger): Promise<Dependencies> {
  const keyMaterial = keyMaterialOf(config);
  const db = openDatabase(config.DATABASE_URL, logger, config.DATABASE_POOL_SIZE);
  await migrateDatabase(db);
  await checkKeys(db, keyMaterial);

  return {
    db,
    logger,
    now: Date.now,
    keys: createKeys(keyMaterial),
    mailer: createMailer(config.SMTP_URL, config.MAIL_FROM),
    stores: connectStores(config),
    ai: createAiGateway(config),
    site: {
      origin: config.PUBLIC_ORIGIN,
      supportEmail: config.SUPPORT_EMAIL,
      proxyHops: config.PROXY_HOPS,
      appleTeamId: config.APPLE_TEAM_ID,
      iosBundleId: config.IOS_BUNDLE_ID,
      androidPackage: config.ANDROID_PACKAGE,
      androidCertificates: config.ANDROID_CERTIFICATES,
    },
    limits: DEFAULT_LIMITS,
  };
}

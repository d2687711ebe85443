import { AppStoreServerAPIClient } from '@apple/app-store-server-library';
import { JWT } from 'google-auth-library';
import type { Config } from '../../config';
import { StartupError } from '../../startup/StartupError';
import { createAppStore } from './appStore';
import { createPlayStore } from './playStore';
import type { Store, Stores } from './Store';
import { appStoreSettings } from './storeSettings';

function connectAppStore(config: Config): Store | undefined {
  const names = appStoreSettings.keyof().options;
  const missing = names.filter((name) => config[name] === undefined);
  if (missing.length === names.length) return undefined;
  if (missing.length > 0) throw new StartupError(missing.map((name) => `${name}: is missing.`));

  const { IOS_BUNDLE_ID: bundleId, ...apple } = config as Required<Config>;
  return createAppStore({
    bundleId,
    appAppleId: apple.APP_STORE_APP_ID,
    rootCertificates: [apple.APP_STORE_ROOT_FILE],
    onlineChecks: true,
    apiFor: (environment) =>
      new AppStoreServerAPIClient(
        apple.APP_STORE_KEY_FILE,
        apple.APP_STORE_KEY_ID,
        apple.APP_STORE_ISSUER_ID,
        bundleId,
        environment,
      ),
  });
}

function connectPlayStore({ ANDROID_PACKAGE, PLAY_KEY_FILE }: Config): Store | undefined {
  if (!PLAY_KEY_FILE) return undefined;
  return createPlayStore({
    packageName: ANDROID_PACKAGE,
    origin: 'https://androidpublisher.googleapis.com',
    auth: new JWT({
      email: PLAY_KEY_FILE.client_email,
      key: PLAY_KEY_FILE.private_key,
      scopes: ['https://www.googleapis.com/auth/androidpublisher'],
    }),
  });
}

/** The real stores. No setting changes their addresses, so only they can vouch for a purchase. */
export function connectStores(config: Config): Stores {
  return { ios: connectAppStore(config), android: connectPlayStore(config) };
}

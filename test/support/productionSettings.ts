import { DEV_KEYS, DEV_SITE } from '../../dev/server/settings';

interface Addresses {
  databaseUrl: string;
  smtpUrl: string;
  openAiUrl: string;
}

/** A whole environment that the production server accepts, with the dev stack's keys. */
export function productionSettings({
  databaseUrl,
  smtpUrl,
  openAiUrl,
}: Addresses): Record<string, string> {
  return {
    HOST: '127.0.0.1',
    PORT: '0',
    PUBLIC_ORIGIN: 'https://pado.example',
    PROXY_HOPS: '1',
    DATABASE_URL: databaseUrl,
    ENCRYPTION_KEYS: `1:${DEV_KEYS.encryption[0].key.toString('base64')}`,
    HASH_KEY: DEV_KEYS.hash.toString('base64'),
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Pado <hello@pado.example>',
    SUPPORT_EMAIL: DEV_SITE.supportEmail,
    OPENAI_API_KEY: 'stand-in',
    // Read by the official client itself.
    OPENAI_BASE_URL: openAiUrl,
    APPLE_TEAM_ID: DEV_SITE.appleTeamId,
    IOS_BUNDLE_ID: DEV_SITE.iosBundleId,
    ANDROID_PACKAGE: DEV_SITE.androidPackage,
    ANDROID_CERTIFICATES: DEV_SITE.androidCertificates.join(),
  };
}

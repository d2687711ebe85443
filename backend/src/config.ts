import { z } from 'zod';
import { appStoreSettings, playSettings } from './services/purchases/storeSettings';
import { commaList, secretKey, smtpUrl, versionedKeys } from './startup/settingTypes';
import { StartupError } from './startup/StartupError';

const certificate = z
  .string()
  .toUpperCase()
  .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must be SHA-256 fingerprints such as AB:CD:…');

/** Every setting. `.env.example` explains each. */
export const configSchema = z.object({
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
  PUBLIC_ORIGIN: z
    .url({ protocol: /^https$/, error: 'must be an https:// address.' })
    .transform((url) => new URL(url).origin),
  PROXY_HOPS: z.string().regex(/^\d$/, 'must be a number from 0 to 9.').transform(Number),
  LOG_LEVEL: z.enum(['error', 'warn', 'info']).default('info'),

  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address.'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  ENCRYPTION_KEYS: versionedKeys,
  HASH_KEY: secretKey,

  SMTP_URL: smtpUrl,
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address.'),
  SUPPORT_EMAIL: z.email('must be an e-mail address.'),

  OPENAI_API_KEY: z.string(),
  OPENAI_MODEL: z.string().default('gpt-5.6-luna'),
  OPENAI_REASONING_EFFORT: z.enum(['none', 'minimal', 'low', 'medium', 'high']).default('none'),

  APPLE_TEAM_ID: z.string().regex(/^[0-9A-Z]{10}$/, 'must be ten capitals and digits.'),
  IOS_BUNDLE_ID: z.string(),
  ANDROID_PACKAGE: z.string(),
  ANDROID_CERTIFICATES: commaList.pipe(z.array(certificate)),

  ...appStoreSettings.partial().shape,
  ...playSettings.partial().shape,
});

export type Config = z.infer<typeof configSchema>;

/** Names every missing or weak setting at once. An empty one counts as missing. */
export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const given = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const { data, error } = configSchema.safeParse(given);
  if (data) return data;

  const problems = error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name}: ${given[name] ? message : 'is missing.'}`;
  });
  throw new StartupError([...new Set(problems)]);
}

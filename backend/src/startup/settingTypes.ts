import { z } from 'zod';

const KEY_BYTES = 32;
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

const isLoopback = (url: string): boolean => LOOPBACK_HOSTS.includes(new URL(url).hostname);

export const commaList = z.string().transform((list) => list.split(',').map((item) => item.trim()));

/** Catches a repeated byte or an encoded phrase. A random key fails under once in a billion. */
function looksRandom(key: Buffer): boolean {
  const isText = key.every((byte) => byte >= 0x20 && byte < 0x7f);
  return key.length === KEY_BYTES && new Set(key).size >= KEY_BYTES / 2 && !isText;
}

export const secretKey = z
  .base64('must be in base64.')
  .transform((text): Buffer => Buffer.from(text, 'base64'))
  .refine(looksRandom, `must be ${KEY_BYTES} random bytes, as from: openssl rand -base64 32`);

const versionedKey = z
  .string()
  .regex(/^\d+:/, 'must be a list of version:key.')
  .transform((pair) => ({ version: parseInt(pair), key: pair.slice(pair.indexOf(':') + 1) }))
  .pipe(
    z.object({ version: z.int('needs versions from 1 to 255.').min(1).max(255), key: secretKey }),
  );

export const versionedKeys = commaList
  .pipe(z.tuple([versionedKey], versionedKey))
  .refine(
    (keys) => new Set(keys.map(({ version }) => version)).size === keys.length,
    'must not repeat a version.',
  );

/** Sign-in codes may cross a network only under TLS. */
export const smtpUrl = z
  .url({ protocol: /^smtps?$/, abort: true, error: 'must be an smtp:// or smtps:// address.' })
  .refine(
    (url) =>
      url.startsWith('smtps:') ||
      new URL(url).searchParams.get('requireTLS') === 'true' ||
      isLoopback(url),
    'must use smtps:// or end in ?requireTLS=true.',
  );

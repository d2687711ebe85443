import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';

/** A path, read at start-up so that a wrong file stops the server before anyone pays. */
function fileHolding<Value>(what: string, parse: (contents: Buffer) => Value) {
  return z.string().transform((path, context) => {
    try {
      return parse(readFileSync(path));
    } catch {
      context.addIssue(`must be the path of ${what}.`);
      return z.NEVER;
    }
  });
}

const checkedPem = (key: Buffer | string): string =>
  createPrivateKey(key).export({ type: 'pkcs8', format: 'pem' }).toString();

const serviceAccountSchema = z.object({
  client_email: z.email(),
  private_key: z.string().transform(checkedPem),
});

export const appStoreSettings = z.object({
  APP_STORE_APP_ID: z.coerce.number("must be the app's numeric Apple ID.").int(),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_KEY_FILE: fileHolding('a .p8 private key', checkedPem),
  APP_STORE_ROOT_FILE: fileHolding('a certificate', (file) => new X509Certificate(file).raw),
});

export const playSettings = z.object({
  PLAY_KEY_FILE: fileHolding("a service account's JSON key", (file) =>
    serviceAccountSchema.parse(JSON.parse(file.toString())),
  ),
});

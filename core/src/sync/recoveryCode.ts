import { base32crockford } from '@scure/base';
import type { Cipher } from './cipher';

const SECRET_BYTES = 16;
const CHECKSUM_BYTES = 4;
export const RECOVERY_CODE_LENGTH = 32;

export function createSecret(cipher: Cipher): Uint8Array {
  return cipher.randomBytes(SECRET_BYTES);
}

function encode(cipher: Cipher, secret: Uint8Array): string {
  const checksum = cipher.hkdf(secret, 'pado/v1/checksum', CHECKSUM_BYTES);
  return base32crockford.encode(Uint8Array.of(...secret, ...checksum));
}

/** The secret as people see it: eight groups of four characters. */
export function formatRecoveryCode(cipher: Cipher, secret: Uint8Array): string {
  return encode(cipher, secret).replace(/.{4}(?!$)/g, '$&-');
}

/** Undoes what handwriting, keyboards and note apps do to a code. */
export function tidyRecoveryCode(typed: string): string {
  return typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\u00ad\u200b-\u2015\u2212-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** The secret in a typed code, or null when it was mistyped. */
export function parseRecoveryCode(cipher: Cipher, typed: string): Uint8Array | null {
  const code = tidyRecoveryCode(typed);
  if (code.length !== RECOVERY_CODE_LENGTH || /[^\dA-TV-Z]/.test(code)) return null;
  const secret = base32crockford.decode(code).slice(0, SECRET_BYTES);
  return encode(cipher, secret) === code ? secret : null;
}

import { base64urlnopad, hex, utf8 } from '@scure/base';
import { z } from 'zod';
import type { Cipher } from './cipher';

const FORMAT = 'v1';
const NONCE_BYTES = 12;

/** `v1.<key id>.<nonce>.<ciphertext and tag>`. The pattern leaves room for later formats. */
export const envelopeSchema = z.string().regex(/^v\d+\.[\w.-]+$/);

export interface SealingKey {
  /** Public: every envelope names the key that opens it. */
  id: string;
  key: Uint8Array;
  secret: Uint8Array;
}

/** Where an envelope belongs. Moved anywhere else, it no longer opens. */
export interface Address {
  userId: string;
  kind: string;
  id: string;
}

export function deriveKey(cipher: Cipher, secret: Uint8Array): SealingKey {
  return {
    id: hex.encode(cipher.hkdf(secret, 'pado/v1/key-id', 8)),
    key: cipher.hkdf(secret, 'pado/v1/key', 32),
    secret,
  };
}

function associatedData({ userId, kind, id }: Address, keyId: string): Uint8Array {
  return utf8.decode(JSON.stringify([FORMAT, userId, kind, id, keyId]));
}

export function sealEnvelope(
  cipher: Cipher,
  { id, key }: SealingKey,
  address: Address,
  contents: Record<string, unknown>,
): string {
  const nonce = cipher.randomBytes(NONCE_BYTES);
  const encrypted = cipher.encrypt(utf8.decode(JSON.stringify(contents)), {
    key,
    nonce,
    associatedData: associatedData(address, id),
  });
  return [FORMAT, id, base64urlnopad.encode(nonce), base64urlnopad.encode(encrypted)].join('.');
}

/** Null means locked: the key is missing, the format is newer, or the envelope was altered. */
export function openEnvelope(
  cipher: Cipher,
  keys: SealingKey[],
  address: Address,
  envelope: string,
): Record<string, unknown> | null {
  const [format, keyId, nonce = '', encrypted = ''] = envelope.split('.');
  const opener = keys.find(({ id }) => id === keyId);
  if (format !== FORMAT || !opener) return null;
  try {
    const plaintext = cipher.decrypt(base64urlnopad.decode(encrypted), {
      key: opener.key,
      nonce: base64urlnopad.decode(nonce),
      associatedData: associatedData(address, opener.id),
    });
    return JSON.parse(utf8.encode(plaintext)) as Record<string, unknown>;
  } catch {
    return null;
  }
}

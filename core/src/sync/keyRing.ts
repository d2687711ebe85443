import { hex } from '@scure/base';
import type { WrappedKey } from '../model/wrappedKey';
import type { Cipher } from './cipher';
import { deriveKey, openEnvelope, sealEnvelope, type SealingKey } from './envelope';

export interface KeyOwner {
  cipher: Cipher;
  userId: string;
}

export interface KeyRing extends KeyOwner {
  keys: SealingKey[];
}

/** The key of `secret`, then every key that it unwraps, directly or through another. */
export function buildKeyRing(
  { cipher, userId }: KeyOwner,
  secret: Uint8Array | null,
  wrappedKeys: WrappedKey[],
): KeyRing {
  const keys = secret ? [deriveKey(cipher, secret)] : [];
  // The loop also visits the keys that it appends.
  for (const opener of keys) {
    for (const { id, envelope } of wrappedKeys) {
      const contents = openEnvelope(cipher, [opener], { userId, kind: 'key', id }, envelope);
      if (typeof contents?.secret !== 'string') continue;
      const found = deriveKey(cipher, hex.decode(contents.secret));
      if (!keys.some((key) => key.id === found.id)) keys.push(found);
    }
  }
  return { cipher, userId, keys };
}

/** Each key wrapped under the other, after which either one's code opens everything. */
export function linkKeys(owner: KeyOwner, a: SealingKey, b: SealingKey): WrappedKey[] {
  return [wrapKey(owner, a, b), wrapKey(owner, b, a)];
}

function wrapKey({ cipher, userId }: KeyOwner, inner: SealingKey, outer: SealingKey): WrappedKey {
  const id = `${inner.id}:${outer.id}`;
  const contents = { secret: hex.encode(inner.secret) };
  return { id, envelope: sealEnvelope(cipher, outer, { userId, kind: 'key', id }, contents) };
}

import { gcm } from '@noble/ciphers/aes.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Cipher } from '../../frontend/src/device/Cipher';

/** The phone's algorithms in plain JavaScript, so what it seals a real phone can open. */
export function createFakeCipher(): Cipher {
  return {
    randomBytes,
    hkdf: (secret, info, length) => hkdf(sha256, secret, undefined, utf8ToBytes(info), length),
    encrypt: (plaintext, { key, nonce, associatedData }) =>
      gcm(key, nonce, associatedData).encrypt(plaintext),
    decrypt: (encrypted, { key, nonce, associatedData }) =>
      gcm(key, nonce, associatedData).decrypt(encrypted),
  };
}

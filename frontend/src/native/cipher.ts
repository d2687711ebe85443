import {
  Buffer,
  createCipheriv,
  createDecipheriv,
  hkdfSync,
  randomBytes,
} from 'react-native-quick-crypto';
import type { Cipher } from '../device/Cipher';

const ALGORITHM = 'aes-256-gcm';
const TAG_BYTES = 16;
// RFC 5869 defines an absent salt as one hash length of zeros.
const EMPTY_SALT = new Uint8Array(32);

export const cipher: Cipher = {
  randomBytes: (length) => randomBytes(length),

  hkdf: (secret, info, length) => hkdfSync('sha256', secret, EMPTY_SALT, info, length),

  encrypt: (plaintext, { key, nonce, associatedData }) => {
    const gcm = createCipheriv(ALGORITHM, key, nonce).setAAD(Buffer.from(associatedData));
    return Buffer.concat([gcm.update(plaintext), gcm.final(), gcm.getAuthTag()]);
  },

  decrypt: (encrypted, { key, nonce, associatedData }) => {
    const gcm = createDecipheriv(ALGORITHM, key, nonce)
      .setAAD(Buffer.from(associatedData))
      .setAuthTag(Buffer.from(encrypted.subarray(-TAG_BYTES)));
    return Buffer.concat([gcm.update(encrypted.subarray(0, -TAG_BYTES)), gcm.final()]);
  },
};

import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  type KeyObject,
  randomBytes,
} from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const HEADER_BYTES = 1 + NONCE_BYTES;
const TAG_BYTES = 16;

export interface VersionedKey {
  /** From 1 to 255. */
  version: number;
  key: Buffer;
}

export interface KeyMaterial {
  /** The first seals and all of them open, so every server can learn a key before any uses it. */
  encryption: [VersionedKey, ...VersionedKey[]];
  hash: Buffer;
}

export interface Keys {
  /** `context` names the row and column, so a value that is moved elsewhere will not open. */
  seal: (text: string, context: string) => Buffer;
  open: (sealed: Buffer, context: string) => string;
  /** For finding a secret again without storing it. Each purpose gives unrelated hashes. */
  hash: (purpose: string, value: string) => Buffer;
}

/** A sealed value is the key's version, a nonce, the ciphertext and the tag. */
export function createKeys({ encryption, hash }: KeyMaterial): Keys {
  const versions = new Map(encryption.map(({ version, key }) => [version, createSecretKey(key)]));
  const current = encryption[0].version;
  const hashKey = createSecretKey(hash);

  function keyOf(version: number): KeyObject {
    const key = versions.get(version);
    if (!key) throw new Error(`There is no encryption key with version ${version}.`);
    return key;
  }

  return {
    seal(text, context) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(CIPHER, keyOf(current), nonce).setAAD(Buffer.from(context));
      const body = [cipher.update(text, 'utf8'), cipher.final()];
      return Buffer.concat([Buffer.of(current), nonce, ...body, cipher.getAuthTag()]);
    },
    open(sealed, context) {
      const key = keyOf(sealed.readUInt8(0));
      const nonce = sealed.subarray(1, HEADER_BYTES);
      const decipher = createDecipheriv(CIPHER, key, nonce, { authTagLength: TAG_BYTES })
        .setAAD(Buffer.from(context))
        .setAuthTag(sealed.subarray(-TAG_BYTES));
      const text = decipher.update(sealed.subarray(HEADER_BYTES, -TAG_BYTES));
      decipher.final();
      return text.toString();
    },
    hash: (purpose, value) => createHmac('sha256', hashKey).update(`${purpose}:${value}`).digest(),
  };
}

export interface GcmParameters {
  /** 32 bytes. */
  key: Uint8Array;
  /** 12 bytes, never used twice with one key. */
  nonce: Uint8Array;
  associatedData: Uint8Array;
}

/** The primitives that end-to-end encryption is built from. */
export interface Cipher {
  randomBytes: (length: number) => Uint8Array;
  /** HKDF-SHA-256 with an empty salt. */
  hkdf: (secret: Uint8Array, info: string, length: number) => Uint8Array;
  /** AES-256-GCM. The result is the ciphertext, then its 16-byte tag. */
  encrypt: (plaintext: Uint8Array, parameters: GcmParameters) => Uint8Array;
  /** Throws when the tag does not match. */
  decrypt: (encrypted: Uint8Array, parameters: GcmParameters) => Uint8Array;
}

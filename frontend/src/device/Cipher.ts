export interface Cipher {
  randomBytes: (length: number) => Uint8Array;
}

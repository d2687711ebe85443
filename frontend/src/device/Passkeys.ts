// SEED
export type Passkeys = object;

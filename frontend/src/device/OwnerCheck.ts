// SEED
export type OwnerCheck = object;

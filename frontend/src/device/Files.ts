// SEED
export type Files = object;

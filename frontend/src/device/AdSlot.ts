// SEED
export type AdSlot = object;

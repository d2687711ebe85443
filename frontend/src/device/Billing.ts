// SEED
export type Billing = object;

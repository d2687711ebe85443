// SEED
export type Locator = object;

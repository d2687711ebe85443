// SEED
export type HealthSource = object;

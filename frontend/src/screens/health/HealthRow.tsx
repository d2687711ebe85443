// SEED
export function HealthRow(): null {
  return null;
}

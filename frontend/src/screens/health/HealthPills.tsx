// SEED
export function HealthPills(): null {
  return null;
}

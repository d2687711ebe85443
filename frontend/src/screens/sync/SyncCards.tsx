// SEED
export function SyncCards(): null {
  return null;
}

// SEED
export function AppLockRow(): null {
  return null;
}

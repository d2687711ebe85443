// SEED
export function LocationRow(): null {
  return null;
}

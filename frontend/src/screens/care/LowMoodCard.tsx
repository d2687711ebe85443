// SEED
export function LowMoodCard(): null {
  return null;
}

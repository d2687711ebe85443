// SEED
export function TrendSegment(): null {
  return null;
}

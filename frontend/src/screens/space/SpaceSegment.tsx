// SEED
export function SpaceSegment(): null {
  return null;
}

// SEED
export function TriggersSegment(): null {
  return null;
}

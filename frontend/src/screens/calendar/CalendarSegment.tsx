// SEED
export function CalendarSegment(): null {
  return null;
}

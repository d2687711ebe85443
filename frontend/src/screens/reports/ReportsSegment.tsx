// SEED
export function ReportsSegment(): null {
  return null;
}

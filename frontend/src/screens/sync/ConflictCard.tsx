// SEED
export function ConflictCard(_props: { entryId: string }): null {
  return null;
}

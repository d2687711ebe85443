// SEED
export function LockedNote(_props: { entryId: string }): null {
  return null;
}

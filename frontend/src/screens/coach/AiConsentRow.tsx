// SEED
export function AiConsentRow(): null {
  return null;
}

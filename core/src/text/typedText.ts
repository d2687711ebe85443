/** Keyboards and pasted text can spell one Hangul syllable as two or three code points. */
export function tidyText(typed: string): string {
  return typed.normalize('NFC').trim();
}

export function countCharacters(typed: string): number {
  return [...tidyText(typed)].length;
}

import type { PDFDocument, PDFFont } from '@cantoo/pdf-lib';
import { sum } from 'd3-array';
import * as fontkit from 'fontkit/core';
import { TTFFont } from 'fontkit/formats/TTFFont';

fontkit.registerFormat(TTFFont);

const MISSING = '□';
/** Joiners, variation selectors and skin tones, which only modify the character before them. */
const MODIFIERS = /\u200d|[\ufe00-\ufe0f]|[\u{1f3fb}-\u{1f3ff}]/gu;

export interface Typeface {
  font: PDFFont;
  widthOf: (text: string, size: number) => number;
  /** One line of text, with a box for each character that the font lacks, such as an emoji. */
  printable: (text: string) => string;
}

/** Embeds only the glyphs that get used, of more than 11,000. */
export async function embedTypeface(pdf: PDFDocument, bytes: Uint8Array): Promise<Typeface> {
  pdf.registerFontkit(fontkit);
  const font = await pdf.embedFont(bytes, { subset: true, features: { calt: false, liga: false } });
  const covered = new Set<number | undefined>(font.getCharacterSet());
  const widths: Record<string, number> = {};
  return {
    font,
    widthOf: (text, size) =>
      size * sum(text, (letter) => (widths[letter] ??= font.widthOfTextAtSize(letter, 1))),
    printable: (text) =>
      [...text.normalize('NFC').replace(MODIFIERS, '').replace(/\s+/g, ' ').trim()]
        .map((letter) => (covered.has(letter.codePointAt(0)) ? letter : MISSING))
        .join(''),
  };
}

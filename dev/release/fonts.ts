import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { create } from 'fontkit';
import linkedFonts from '../../frontend/fonts.json';
import { FONTS } from '../../frontend/src/theme/typography';
import { PACKAGES } from './files';

const paths: Record<string, string> = linkedFonts;

function postScriptName(path: string): string | null {
  const font = create(readFileSync(join(PACKAGES, path)));
  return 'postscriptName' in font ? font.postscriptName : null;
}

/** A phone that cannot find a font by its name draws the system's instead, and says nothing. */
export function checkFonts(): string[] {
  return Object.values(FONTS)
    .flatMap((weights) => Object.values(weights))
    .filter((name) => !paths[name] || postScriptName(paths[name]) !== name)
    .map((name) => `fonts.json has no font whose PostScript name is ${name}.`);
}

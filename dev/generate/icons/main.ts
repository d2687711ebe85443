import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { PROJECT } from '../../bundler/paths';
import { androidFiles } from './android';
import { iosFiles } from './ios';

const files = Object.entries({ ...iosFiles(), ...androidFiles() });
for (const [path, contents] of files) {
  mkdirSync(dirname(join(PROJECT, path)), { recursive: true });
  writeFileSync(join(PROJECT, path), contents);
}
console.log(`Wrote ${files.length} files of icons, launch marks and colours.`);

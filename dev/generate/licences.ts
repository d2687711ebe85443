import { existsSync, readdirSync, readFileSync, realpathSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { PROJECT } from '../bundler/paths';

const APP = join(PROJECT, 'frontend');
const OUTPUT = join(APP, 'src/screens/about/licences.generated.json');

/** Libraries list these as dependencies, but they only build the app and are not in it. */
const BUILD_TOOLS =
  /^(@types\/|@babel\/(?!runtime)|babel-|@expo\/|@react-native\/(codegen|community-cli-plugin|gradle-plugin)$|(hermes-compiler|metro-source-map|canvaskit-wasm|yargs|commander)$)/;
const COPYRIGHT_LINE =
  /^[ \t]*(Copyright (?!Holder|Statement|License|and )|COPYRIGHT \(c\)|©).*$/gm;

interface Manifest {
  name: string;
  license?: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

function folderOf(name: string, dependant: string): string {
  const folder = createRequire(join(dependant, 'package.json'))
    .resolve.paths(`${name}/`)
    ?.map((modules) => join(modules, name))
    .find(existsSync);
  if (!folder) throw new Error(`${name} is not installed. Run npm ci first.`);
  return realpathSync(folder);
}

function collect(folder: string, found = new Map<string, Manifest & { folder: string }>()) {
  const manifest = JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8')) as Manifest;
  found.set(manifest.name, { ...manifest, folder });
  for (const name of Object.keys(manifest.dependencies ?? {})) {
    if (!found.has(name) && !BUILD_TOOLS.test(name)) collect(folderOf(name, folder), found);
  }
  return found;
}

function licenceFilesIn(folder: string): string {
  return (
    [folder, join(folder, 'dist')]
      .filter(existsSync)
      .map((place) =>
        readdirSync(place)
          .filter((file) => /^(licen[cs]e|notice)/i.test(file))
          .map((file) => readFileSync(join(place, file), 'utf8'))
          .join('\n\n'),
      )
      .find(Boolean) ?? ''
  );
}

/** Undoes the files' fixed line width, which is wider than a phone. */
function reflow(text: string): string {
  const paragraphs = text
    .split(/\n\s*\n/)
    .map((lines) => lines.replace(/\s+|[-=]{4,}/g, ' ').trim());
  return paragraphs.filter(Boolean).join('\n\n');
}

// Without their copyright lines most licence files are the same, so each text is kept once.
const texts: string[] = [];
const packages = [...collect(APP).values()]
  .filter(({ name }) => !name.startsWith('@pado/'))
  .sort((a, b) => a.name.replace('@', '').localeCompare(b.name.replace('@', ''), 'en'))
  .map(({ name, license, author, folder }) => {
    if (!license) throw new Error(`${name} names no licence.`);
    const file = licenceFilesIn(folder);
    const text = reflow(file.replace(COPYRIGHT_LINE, ''));
    if (!texts.includes(text)) texts.push(text);
    const authorName = typeof author === 'object' ? author.name : author?.replace(/ [<(].*/, '');
    const credit = file.match(COPYRIGHT_LINE)?.map(reflow).join('\n') ?? authorName ?? '';
    return { name, licence: license, credit, text: texts.indexOf(text) };
  });

const lines = (items: unknown[]): string => items.map((item) => JSON.stringify(item)).join(',\n');
writeFileSync(OUTPUT, `{"packages":[\n${lines(packages)}\n],"texts":[\n${lines(texts)}\n]}\n`);
console.log(`Wrote ${packages.length} packages and ${texts.length} licence texts.`);

import { basename, dirname, join, parse } from 'node:path';
import { captures, filesIn, missingFiles, readText, readXml } from './files';

const GRADLE_FILES = ['settings.gradle', 'build.gradle', 'app/build.gradle'];

/** As `drawable/launch_mark`. Only those with a default count: a variant alone would crash. */
function definedResources(files: string[]): string[] {
  return files.flatMap((path) => {
    const kind = basename(dirname(path)).replace('-anydpi', '');
    const elements = readXml(path);
    return kind === 'values'
      ? elements.map((element) => `${element.tagName}/${element.getAttribute('name')}`)
      : `${kind}/${parse(path).name}`;
  });
}

function undefinedResources(app: string, main: string): string[] {
  const defined = definedResources(filesIn(join(main, 'res'), /\.xml$/));
  const inFiles = (folder: string, files: RegExp, reference: RegExp): string[] =>
    filesIn(folder, files).flatMap((path) => captures(readText(path), reference));

  const used = [
    ...inFiles(main, /\.xml$/, /[">]@(\w+\/[\w.]+)/g),
    ...inFiles(main, /\.kt$/, /\bR\.(\w+\.\w+)/g).map((name) => name.replace('.', '/')),
    ...inFiles(join(app, 'src/native'), /\.ts$/, /smallIcon: '(\w+)'/g).map(
      (name) => `drawable/${name}`,
    ),
  ];
  return [...new Set(used)]
    .filter((name) => !defined.includes(name))
    .map((name) => `No Android resource is called ${name}.`);
}

export function checkAndroidProject(app: string): string[] {
  const main = join(app, 'android/app/src/main');
  const classes = readXml(join(main, 'AndroidManifest.xml'))
    .flatMap((element) => [...element.attributes])
    .filter(({ value }) => value.startsWith('.'))
    .map(({ value }) => join(main, 'java/app/pado', `${value.replaceAll('.', '/')}.kt`));
  const inGradle = GRADLE_FILES.map((name) => join(app, 'android', name)).flatMap((script) =>
    captures(readText(script), /"(\.\.\/[^"]+)"/g).map((path) => join(dirname(script), path)),
  );
  return [...missingFiles([...classes, ...inGradle]), ...undefinedResources(app, main)];
}

import { join } from 'node:path';
import {
  APP,
  captures,
  filesIn,
  missingFiles,
  OUTPUT,
  readJson,
  readText,
  runScript,
} from './files';

interface Autolinking {
  dependencies: Record<
    string,
    { platforms: { ios: { podspecPath: string } | null; android: { sourceDir: string } | null } }
  >;
}

interface Manifest {
  'op-sqlite'?: { sqlcipher?: boolean };
}

const textIn = (folder: string, pattern: RegExp): string =>
  filesIn(folder, pattern).map(readText).join('\n');

export async function checkAutolinking(): Promise<string[]> {
  const { dependencies } = JSON.parse(
    await runScript('react-native/cli.js', ['config']),
  ) as Autolinking;
  const problems = missingFiles(
    Object.values(dependencies)
      .flatMap(({ platforms }) => [platforms.ios?.podspecPath, platforms.android?.sourceDir])
      .filter((path) => path !== undefined),
  );
  const isEncrypting = readJson<Manifest>(join(APP, 'package.json'))['op-sqlite']?.sqlcipher;
  if (!dependencies['@op-engineering/op-sqlite'] || !isEncrypting) {
    problems.push('op-sqlite is not linked with SQLCipher.');
  }
  return problems;
}

/** Finds the source that adopts a generated spec, and in it each method the spec demands. */
function unimplemented(sources: string[], spec: string, adoption: RegExp, methods: string[]) {
  const source = sources.map(readText).find((text) => adoption.test(text));
  if (!source) return [`Nothing implements ${spec}.`];
  return methods
    .filter((method) => !source.includes(method))
    .map((method) => `${spec} needs ${method}`);
}

function checkAndroidModules(generated: string): string[] {
  const sources = filesIn(join(APP, 'android/app/src'), /\.kt$/);
  const registry = textIn(join(APP, 'android/app/src'), /PadoPackage\.kt$/);
  const specs = filesIn(generated, /NativePado\w+Spec\.java$/).map(readText);
  if (specs.length === 0) return ['Codegen wrote no spec for Android.'];

  return specs.flatMap((text) => {
    const [spec = ''] = captures(text, /abstract class (\w+)/g);
    const methods = captures(text, /abstract \w+ (\w+)\(/g).map((name) => `override fun ${name}(`);
    return [
      ...unimplemented(sources, spec, new RegExp(`:\\s+${spec}\\(`), methods),
      ...(registry.includes(`${spec}.NAME`) ? [] : [`PadoPackage leaves out ${spec}.`]),
    ];
  });
}

function checkIosModules(generated: string): string[] {
  const registry = textIn(generated, /RCTModuleProviders\.mm$/);
  const registered = filesIn(join(APP, 'ios/Pado'), /\.mm$/).filter((path) =>
    captures(readText(path), /@implementation (\w+)/g).some((name) =>
      registry.includes(`"${name}"`),
    ),
  );
  const protocols = captures(textIn(generated, /PadoSpecs\.h$/), /@protocol (.*?)@end/gs);
  if (protocols.length === 0) return ['Codegen wrote no spec for iOS.'];

  return protocols.flatMap((text) => {
    const [spec = ''] = text.split(' ');
    const methods = captures(text, /^(- \(.+?\)\w+:?)/gm);
    return unimplemented(registered, spec, new RegExp(`<${spec}\\b`), methods);
  });
}

/** Runs codegen for every library, and holds Pado's own modules against what it wrote. */
export async function checkCodegen(): Promise<string[]> {
  const generated = join(OUTPUT, 'codegen');
  await runScript('react-native/scripts/generate-codegen-artifacts.js', [
    `--path=${APP}`,
    '--targetPlatform=all',
    `--outputPath=${generated}`,
  ]);
  return [...checkAndroidModules(generated), ...checkIosModules(generated)];
}

import { mkdirSync, rmSync } from 'node:fs';
import { checkAndroidProject } from './androidProject';
import { checkBundle, checkBytecode } from './bundle';
import { APP, OUTPUT } from './files';
import { checkFonts } from './fonts';
import { checkIosProject } from './iosProject';
import { checkAutolinking, checkCodegen } from './nativeModules';
import { checkWorklets } from './worklets';

type Outcome = string[] | 'skipped';

async function step(name: string, check: () => Outcome | Promise<Outcome>): Promise<boolean> {
  const outcome = await Promise.resolve()
    .then(check)
    .catch((error: Error) => [error.message]);
  if (outcome === 'skipped') console.log(`- ${name}: skipped, as this machine has no tool for it`);
  else if (outcome.length === 0) console.log(`✓ ${name}`);
  else {
    console.error([`✗ ${name}`, ...outcome].join('\n    '));
    process.exitCode = 1;
  }
  return outcome.length === 0;
}

/** One after the other, so that the second bundle can reuse the work of the first. */
async function checkReleases(): Promise<void> {
  const compilations = [];
  for (const platform of ['ios', 'android']) {
    if (!(await step(`Release bundle for ${platform}`, () => checkBundle(platform)))) break;
    compilations.push(step(`Hermes bytecode for ${platform}`, () => checkBytecode(platform)));
  }
  await Promise.all(compilations);
}

rmSync(OUTPUT, { recursive: true, force: true });
mkdirSync(OUTPUT, { recursive: true });

// The tools start first, and the checks that read files run while they work.
await Promise.all([
  checkReleases(),
  step('Autolinking', checkAutolinking),
  step('Codegen, and the modules written for it', checkCodegen),
  step('Xcode project', () => checkIosProject(APP)),
  step('Android project', () => checkAndroidProject(APP)),
  step('Fonts', checkFonts),
  step('Worklets', () => checkWorklets(APP)),
]);

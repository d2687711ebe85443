import { cpSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { checkAndroidProject } from './androidProject';
import { APP, PACKAGES, readText } from './files';
import { checkIosProject } from './iosProject';

const MAIN = 'android/app/src/main';
const XCODE = 'ios/Pado.xcodeproj/project.pbxproj';
const BUILD_OUTPUT = ['Pods', 'build', '.cxx', '.gradle'];

function problemsAfter(path, damage) {
  const root = mkdtempSync(join(tmpdir(), 'pado-'));
  onTestFinished(() => rmSync(root, { recursive: true }));
  const app = join(root, 'frontend');
  const filter = (source) => !BUILD_OUTPUT.includes(basename(source));
  for (const part of ['ios', 'android', 'src/native', 'fonts.json']) {
    cpSync(join(APP, part), join(app, part), { recursive: true, filter });
  }
  symlinkSync(join(APP, 'assets'), join(app, 'assets'));
  symlinkSync(PACKAGES, join(root, 'node_modules'));

  damage(join(app, path));
  return [...checkIosProject(app), ...checkAndroidProject(app)];
}

const replacing = (text, by) => (path) => writeFileSync(path, readText(path).replace(text, by));

it.each([
  ['ios/Pado/Billing/PadoStore.swift', rmSync, 'PadoStore.swift is named but does not exist'],
  ['ios/Pado/Images.xcassets/AppIcon.appiconset/dark.png', rmSync, 'dark.png is named'],
  [XCODE, replacing(/.*map in Resources \*\/,\n/, ''), 'target leaves out map'],
  ['ios/Pado/Info.plist', replacing('Pretendard-Bold', 'Other'), 'UIAppFonts leaves out'],
  ['ios/Pado/ko.lproj/InfoPlist.strings', replacing('FaceID', ''), 'ko.lproj has no text'],
  [`${MAIN}/res/drawable/ic_notification.xml`, rmSync, 'drawable/ic_notification'],
  [`${MAIN}/AndroidManifest.xml`, replacing('.MainActivity', '.Main'), 'Main.kt is named'],
  ['android/settings.gradle', replacing('../../', '../'), 'gradle-plugin is named'],
])('notices a fault in %s', (path, damage, problem) => {
  expect(problemsAfter(path, damage)).toEqual([expect.stringContaining(problem)]);
});

it.each([
  ['ios/Pado/Pado.entitlements', replacing('</dict>', ''), 'not well-formed'],
  [`${MAIN}/AndroidManifest.xml`, replacing('</activity>', ''), 'not well-formed'],
  [XCODE, replacing(/.*AppDelegate.swift \*\/ = .*\n/, ''), 'which it does not hold'],
])('refuses a broken %s', (path, damage, message) => {
  expect(() => problemsAfter(path, damage)).toThrow(message);
});

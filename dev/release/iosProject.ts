import { basename, dirname, join } from 'node:path';
import { parse, parseOpenStep } from 'plist';
import linkedFonts from '../../frontend/fonts.json';
import { captures, filesIn, missingFiles, readJson, readText, readXml } from './files';
import { readXcodeProject, type XcodeProject } from './xcodeProject';

type InfoPlist = { UIAppFonts: string[]; UILaunchStoryboardName: string };

const SHOWN_TO_USERS = /UsageDescription$|^CFBundleDisplayName$/;

function namedAssets(sources: string): string[] {
  const catalogue = join(sources, 'Images.xcassets');
  const pictures = filesIn(catalogue, /Contents\.json$/).flatMap((listing) => {
    const { images = [] } = readJson<{ images?: { filename: string }[] }>(listing);
    return images.map(({ filename }) => join(dirname(listing), filename));
  });
  const code = filesIn(sources, /\.(swift|storyboard)$/)
    .map(readText)
    .join('\n');
  const sets = [
    ...captures(code, /(?:UIImage\(named: |image=)"(\w+)"/g).map((name) => `${name}.imageset`),
    ...captures(code, /(?:UIColor\(named: |Color" name=)"(\w+)"/g).map(
      (name) => `${name}.colorset`,
    ),
  ];
  return [...pictures, ...sets.map((set) => join(catalogue, set))];
}

function leftOut(app: string, { compiled, bundled }: XcodeProject, info: InfoPlist): string[] {
  const sources = join(app, 'ios/Pado');
  const needed = [
    ...filesIn(sources, /\.(swift|mm|strings|xcassets|xcprivacy)$/),
    ...Object.values(linkedFonts).map((path) => join(app, '../node_modules', path)),
    join(sources, `${info.UILaunchStoryboardName}.storyboard`),
    join(app, 'assets/map'),
  ];
  return needed
    .filter((path) => !compiled.includes(path) && !bundled.includes(path))
    .map((path) => `The Xcode target leaves out ${basename(path)}.`);
}

function untranslated(sources: string, info: InfoPlist): string[] {
  return filesIn(sources, /InfoPlist\.strings$/).flatMap((path) => {
    const texts = parseOpenStep(`{${readText(path)}}`) as Record<string, string>;
    return Object.keys(info)
      .filter((key) => SHOWN_TO_USERS.test(key) && !texts[key])
      .map((key) => `${basename(dirname(path))} has no text for ${key}.`);
  });
}

export function checkIosProject(app: string): string[] {
  const ios = join(app, 'ios');
  const sources = join(ios, 'Pado');
  filesIn(join(ios, 'Pado.xcodeproj'), /\.xcscheme$/).forEach(readXml);
  filesIn(sources, /\.(plist|entitlements|xcprivacy|storyboard)$/).forEach(readXml);
  const info = parse(readText(join(sources, 'Info.plist'))) as InfoPlist;
  const project = readXcodeProject(ios);
  const podScripts = captures(readText(join(ios, 'Podfile')), /require_relative '(.+)'/g);

  return [
    ...missingFiles([
      ...project.named,
      ...namedAssets(sources),
      ...podScripts.map((path) => join(ios, path)),
    ]),
    ...leftOut(app, project, info),
    ...untranslated(sources, info),
    ...Object.values(linkedFonts)
      .filter((path) => !info.UIAppFonts.includes(basename(path)))
      .map((path) => `UIAppFonts leaves out ${basename(path)}.`),
  ];
}

import { join } from 'node:path';
import { parseOpenStep } from 'plist';
import { captures, readText } from './files';

interface XcodeObject {
  isa: string;
  path?: string;
  sourceTree?: string;
  children?: string[];
  files?: string[];
  fileRef?: string;
  buildSettings?: Record<string, string>;
}

export interface XcodeProject {
  /** Every file that it names, apart from those that CocoaPods and the build will make. */
  named: string[];
  compiled: string[];
  bundled: string[];
}

export function readXcodeProject(ios: string): XcodeProject {
  const text = readText(join(ios, 'Pado.xcodeproj/project.pbxproj'));
  const { objects } = parseOpenStep(text) as unknown as { objects: Record<string, XcodeObject> };
  const ids = Object.keys(objects);

  function object(id = ''): XcodeObject {
    if (!objects[id]) throw new Error(`The Xcode project refers to ${id}, which it does not hold.`);
    return objects[id];
  }
  captures(text, /\b([0-9A-F]{24})\b/g).forEach((id) => object(id));

  function pathOf(id: string): string {
    const group = ids.find((other) => object(other).children?.includes(id));
    return join(group ? pathOf(group) : ios, object(id).path ?? '');
  }
  const ofKind = (isa: string): string[] => ids.filter((id) => object(id).isa === isa);
  const inPhase = (isa: string): string[] =>
    ofKind(isa)
      .flatMap((phase) => object(phase).files ?? [])
      .map((entry) => object(entry).fileRef ?? '')
      .flatMap((file) => object(file).children ?? [file])
      .map(pathOf);

  const referenced = ofKind('PBXFileReference')
    .filter((id) => object(id).sourceTree === '<group>')
    .map(pathOf)
    .filter((path) => !path.startsWith(join(ios, 'Pods')));
  const inSettings = ofKind('XCBuildConfiguration')
    .map((id) => object(id).buildSettings ?? {})
    .flatMap((settings) => [settings.INFOPLIST_FILE, settings.CODE_SIGN_ENTITLEMENTS])
    .flatMap((path) => (path ? join(ios, path) : []));

  return {
    named: [...referenced, ...inSettings],
    compiled: inPhase('PBXSourcesBuildPhase'),
    bundled: inPhase('PBXResourcesBuildPhase'),
  };
}

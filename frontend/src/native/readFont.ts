import { MainBundlePath, readFile, readFileAssets } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { toByteArray } from 'react-native-quick-base64';
import type { ReportFont } from '../device/Files';

/** The bytes of a font that the phone projects link into the app. */
export async function readFont(name: ReportFont): Promise<Uint8Array> {
  return toByteArray(
    Platform.OS === 'ios'
      ? await readFile(`${MainBundlePath}/${name}.otf`, 'base64')
      : await readFileAssets(`fonts/${name}.otf`, 'base64'),
  );
}

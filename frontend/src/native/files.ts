import {
  CachesDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import Share from 'react-native-share';
import { v4 as uuid } from 'uuid';
import type { Files } from '../device/Files';
import { readFont } from './readFont';

// Android can share only from the cache, and neither system backs it up.
const TEMPORARY = `${CachesDirectoryPath}/transfer`;

async function temporaryPath(name: string): Promise<string> {
  await mkdir(TEMPORARY);
  return `${TEMPORARY}/${name}`;
}

/** Android lends the file where it is. iOS hands over a copy, which is ours to delete. */
async function takeOver(uri: string): Promise<string> {
  if (Platform.OS === 'android') return uri;
  const path = await temporaryPath(uuid());
  await moveFile(decodeURIComponent(uri), path);
  return path;
}

export const files: Files = {
  share: async ({ name, mimeType, bytes }) => {
    const path = await temporaryPath(name);
    await writeFile(path, fromByteArray(bytes), 'base64');
    const result = await Share.open({ url: `file://${path}`, type: mimeType, failOnCancel: false });
    // On Android the receiving app may not have read it yet, so it waits for `removeTemporary`.
    if (Platform.OS === 'ios') await unlink(path);
    return result.success;
  },

  choose: async () => {
    try {
      // Any type is offered, because mail and cloud apps label CSV files in a dozen ways.
      const [{ uri, name, size }] = await pick({ mode: 'import' });
      const path = await takeOver(uri);
      const read = async (): Promise<Uint8Array> => toByteArray(await readFile(path, 'base64'));
      return { name: name ?? '', size: size ?? 0, read };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
      throw error;
    }
  },

  removeTemporary: async () => {
    if (await exists(TEMPORARY)) await unlink(TEMPORARY);
  },

  readFont,
};

import {
  CachesDirectoryPath,
  copyFileAssets,
  MainBundlePath,
  read,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { toByteArray } from 'react-native-quick-base64';
import type { MapTiles } from '../device/MapTiles';
import { readFont } from './readFont';

const ARCHIVE = 'world.tiles';

/** An Android asset can only be read whole, so ranges come from a copy made once a launch. */
async function findArchive(): Promise<string> {
  if (Platform.OS === 'ios') return `${MainBundlePath}/map/${ARCHIVE}`;
  const copy = `${CachesDirectoryPath}/${ARCHIVE}`;
  await copyFileAssets(`map/${ARCHIVE}`, copy);
  return copy;
}

let archive: Promise<string> | null = null;

export const mapTiles: MapTiles = {
  async read(offset, length) {
    try {
      archive ??= findArchive();
      return toByteArray(await read(await archive, length, offset, 'base64'));
    } catch (error) {
      // The system may empty the cache at any time, so the next read starts from a new copy.
      archive = null;
      throw error;
    }
  },
  readLabelFont: () => readFont('Pretendard-SemiBold'),
};

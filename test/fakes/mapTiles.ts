import type { MapTiles } from '../../frontend/src/device/MapTiles';

const ARCHIVE = new URL('../../frontend/assets/map/world.tiles', import.meta.url);
const FONT = new URL('pretendard/dist/public/static/Pretendard-SemiBold.otf', import.meta.url);

async function download(file: URL, headers = {}): Promise<Uint8Array> {
  const response = await fetch(file, { headers });
  if (!response.ok) throw new Error(`${file.pathname} answered ${response.status}.`);
  return new Uint8Array(await response.arrayBuffer());
}

/** The real map files, served by the preview where a phone reads them from its own bundle. */
export function createFakeMapTiles(): MapTiles {
  return {
    read: (offset, length) =>
      download(ARCHIVE, { range: `bytes=${offset}-${offset + length - 1}` }),
    readLabelFont: () => download(FONT),
  };
}

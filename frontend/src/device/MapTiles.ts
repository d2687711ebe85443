/** The map's files, which ship inside the app but outside its JavaScript. */
export interface MapTiles {
  /** A run of bytes from the tile archive, `assets/map/world.tiles`. */
  read: (offset: number, length: number) => Promise<Uint8Array>;
  /** A font file with Latin and Hangul, since Skia cannot see the fonts linked into the app. */
  readLabelFont: () => Promise<Uint8Array>;
}

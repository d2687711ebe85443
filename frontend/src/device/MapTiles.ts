// SEED
export type MapTiles = object;

import type { Scheme } from './colours';

export interface MapColours {
  land: string;
  water: string;
  border: string;
  grid: string;
  pinRim: string;
}

/** A quiet ground, so that the only strong colours on the map are moods. */
export const MAP_COLOURS: Record<Scheme, MapColours> = {
  light: {
    land: '#F7F4EE',
    water: '#C6E2E0',
    border: '#C9C0B4',
    grid: '#27292B0F',
    pinRim: '#FFFFFF',
  },
  dark: {
    land: '#2D3538',
    water: '#10282C',
    border: '#566166',
    grid: '#F2F0EC0D',
    pinRim: '#DAD8D3',
  },
};

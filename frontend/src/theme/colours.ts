export type Scheme = 'light' | 'dark';

/** Five colours, one for each of `PLEASURE_STOPS`. */
export type Ramp = readonly [string, string, string, string, string];

export interface Colours {
  background: string;
  card: string;
  soft: string;
  /** Stands out from `soft`. */
  raised: string;
  hairline: string;
  ink: string;
  muted: string;
  primary: string;
  onPrimary: string;
  primaryTint: string;
  danger: string;
  dangerTint: string;
  shadow: string;
  /** Pleasure from −1 to +1. Indigo to amber: red would make feeling low look like a fault. */
  pleasure: Ramp;
  /** The same ramp, stronger in the middle, so that a so-so wave never looks switched off. */
  water: Ramp;
}

/** Where each colour lies. Most moods and nearly all averages are mild, so colour comes early. */
export const PLEASURE_STOPS = [-1, -0.35, 0, 0.35, 1];

export const COLOURS: Record<Scheme, Colours> = {
  light: {
    background: '#FBF9F6',
    card: '#FFFFFF',
    soft: '#F3EFEA',
    raised: '#FFFFFF',
    hairline: '#E6E0D9',
    ink: '#27292B',
    muted: '#6B6762',
    primary: '#12706F',
    onPrimary: '#FFFFFF',
    primaryTint: '#E4F2F0',
    danger: '#B8324A',
    dangerTint: '#FBECEE',
    shadow: '#27292B1F',
    pleasure: ['#5B5FC7', '#9FA6DD', '#D9D4CB', '#F5C16C', '#EE8F35'],
    water: ['#5B5FC7', '#939BDA', '#B9AFA0', '#F3BA60', '#EE8F35'],
  },
  dark: {
    background: '#15191B',
    card: '#202629',
    soft: '#2B3235',
    raised: '#475155',
    hairline: '#343C40',
    ink: '#F2F0EC',
    muted: '#A7A6A1',
    primary: '#6FD0C8',
    onPrimary: '#15191B',
    primaryTint: '#1D3737',
    danger: '#FF8E9B',
    dangerTint: '#3A2529',
    shadow: '#00000066',
    pleasure: ['#7C80F0', '#565C9E', '#4A4F52', '#B98D47', '#F7A54A'],
    water: ['#7C80F0', '#757BC2', '#8B9092', '#D3A158', '#F7A54A'],
  },
};

/** The pad's thumb lies on the ramp, not on a surface, so it is the same in both schemes. */
export const THUMB_COLOURS = { rim: '#FFFFFF', halo: '#FFFFFF47' };

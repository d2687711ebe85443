export type Scheme = 'light' | 'dark';

export interface Colours {
  background: string;
  card: string;
  soft: string;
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
  pleasure: readonly [string, string, string, string, string];
}

/** Where each colour of the ramp lies. */
export const PLEASURE_STOPS = [-1, -0.5, 0, 0.5, 1];

export const COLOURS: Record<Scheme, Colours> = {
  light: {
    background: '#FBF9F6',
    card: '#FFFFFF',
    soft: '#F3EFEA',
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
  },
  dark: {
    background: '#15191B',
    card: '#202629',
    soft: '#2B3235',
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
  },
};

/** The pad's thumb lies on the ramp, not on a surface, so it is the same in both schemes. */
export const THUMB_COLOURS = { rim: '#FFFFFF', halo: '#FFFFFF47' };

import { clamp, toHundredths } from '../numbers';

/** The eight corners of Pleasure-Arousal-Dominance space, from + + + to − − −. */
export const OCTANTS = [
  'exuberant',
  'dependent',
  'relaxed',
  'docile',
  'hostile',
  'anxious',
  'disdainful',
  'bored',
] as const;
export type Octant = (typeof OCTANTS)[number];

export const EVERYDAY_WORDS = {
  exuberant: ['excited', 'happy', 'hopeful', 'proud'],
  dependent: ['grateful', 'loved', 'moved', 'curious'],
  relaxed: ['atEase', 'secure', 'relieved', 'satisfied'],
  docile: ['calm', 'comforted', 'cosy', 'drowsy'],
  hostile: ['angry', 'irritated', 'frustrated', 'wronged'],
  anxious: ['tense', 'worried', 'overwhelmed', 'upset'],
  disdainful: ['unimpressed', 'disapproving', 'cantBeBothered', 'fedUp'],
  bored: ['sad', 'lonely', 'tired', 'listless'],
} as const satisfies Record<Octant, readonly string[]>;

export const FEELINGS = [...OCTANTS, ...Object.values(EVERYDAY_WORDS).flat()] as const;
export type Feeling = (typeof FEELINGS)[number];

/** Each axis runs from −1 to 1. Only an imported entry may lack Arousal and Dominance. */
export interface Mood {
  pleasure: number;
  arousal: number | null;
  dominance: number | null;
}

const NEUTRAL_REACH = 0.15;

export const TONES = ['low', 'neutral', 'high'] as const;
export type PleasureTone = (typeof TONES)[number];

export function toneOf({ pleasure }: Pick<Mood, 'pleasure'>): PleasureTone {
  if (Math.abs(pleasure) <= NEUTRAL_REACH) return 'neutral';
  return pleasure > 0 ? 'high' : 'low';
}

/** The nearest value that the editor can set. */
export function toAxisValue(value: number): number {
  'worklet';
  return toHundredths(clamp(value, -1, 1));
}

function octantOf(pleasure: number, arousal: number, dominance: number): Octant {
  'worklet';
  const isPleasant = pleasure >= 0;
  // An untouched slider follows Pleasure, so the pad alone gives the four familiar quadrants.
  const isInControl = dominance === 0 ? isPleasant : dominance > 0;
  return OCTANTS[(isPleasant ? 0 : 4) + (arousal >= 0 ? 0 : 2) + (isInControl ? 0 : 1)] as Octant;
}

/** The octant to offer as a label, or null near the centre, where none would be honest. */
export function suggestLabel({ pleasure, arousal, dominance }: Mood): Octant | null {
  'worklet';
  if (arousal === null || dominance === null) return null;
  const reach = Math.max(Math.abs(pleasure), Math.abs(arousal), Math.abs(dominance));
  return reach <= NEUTRAL_REACH ? null : octantOf(pleasure, arousal, dominance);
}

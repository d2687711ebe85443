import type { Mood } from '@pado/core/mood/feelings';

/** The wave is drawn in a square of this side, and scaled. */
export const WAVE_BOX = 100;

/** Pado's own mark, shown where there is no feeling to show. */
export const RESTING_MOOD: Mood = { pleasure: 0, arousal: 0.1, dominance: 0.1 };

export const SKY_OPACITY = 0.18;
export const BACK_WAVE_OPACITY = 0.45;

/**
 * The water as an SVG path: choppiness is Arousal and level is Dominance. `phase` counts
 * wavelengths travelled. The back wave runs the other way, a little higher.
 */
export function wavePath(mood: Mood, layer: 'front' | 'back', phase: number): string {
  'worklet';
  const energy = ((mood.arousal ?? 0) + 1) / 2;
  const halfLength = 42 - 24 * energy;
  const height = 2 + 13 * energy;
  const level = 52 - 20 * (mood.dominance ?? 0) - (layer === 'back' ? 3 : 0);
  const travelled = layer === 'back' ? 0.55 - 0.6 * phase : 0.15 + phase;

  let x = -2 * halfLength * (travelled - Math.floor(travelled));
  let path = `M${x} ${WAVE_BOX}V${level}`;
  for (let side = -1; x < WAVE_BOX; side = -side, x += halfLength) {
    path += `q${halfLength / 2} ${side * height} ${halfLength} 0`;
  }
  return `${path}V${WAVE_BOX}Z`;
}

import { toAxisValue } from '@pado/core/mood/feelings';

/** The value at a point along a track that keeps `inset` free at each end, to two decimals. */
export function valueAt(position: number, length: number, inset: number): number {
  'worklet';
  return toAxisValue((2 * (position - inset)) / (length - 2 * inset) - 1);
}

/** How far from the track's middle a value lies. */
export function offsetOf(value: number | null, length: number, inset: number): number {
  'worklet';
  return (value ?? 0) * Math.max(0, length / 2 - inset);
}

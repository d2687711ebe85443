/** Far more than binary fractions lose in a sum, and far less than anything that is shown. */
const ROUNDING_ERROR = 1e-9;

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.max(min, Math.min(max, value));
}

/** The one rounding of every figure. Halves go away from zero, however their sum was reached. */
export function toHundredths(value: number): number {
  'worklet';
  const size = Math.round(100 * Math.abs(value) + ROUNDING_ERROR) / 100;
  return value < 0 ? 0 - size : size; // Unlike negation, this never gives −0.
}

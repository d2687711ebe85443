import { expect, test } from 'vitest';
import { toHundredths } from './numbers';

test('a half rounds away from zero, whichever side binary fractions leave it on', () => {
  const halves = [0.125, -0.125, 0.615, 0.285, (0.1 + 0.19) / 2];
  expect(halves.map(toHundredths)).toEqual([0.13, -0.13, 0.62, 0.29, 0.15]);
});

test('a small negative value becomes plain zero', () => {
  expect(toHundredths(-0.004)).toBe(0);
});

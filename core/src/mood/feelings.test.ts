import { describe, expect, it } from 'vitest';
import { suggestLabel } from './feelings';

describe('the suggested label', () => {
  it.each([
    [0.6, 0.5, 0.4, 'exuberant'],
    [0.6, 0.5, -0.4, 'dependent'],
    [0.6, -0.5, 0.4, 'relaxed'],
    [0.6, -0.5, -0.4, 'docile'],
    [-0.6, 0.5, 0.4, 'hostile'],
    [-0.6, 0.5, -0.4, 'anxious'],
    [-0.6, -0.5, 0.4, 'disdainful'],
    [-0.6, -0.5, -0.4, 'bored'],
    [0.6, -0.5, 0, 'relaxed'],
    [-0.6, 0.5, 0, 'anxious'],
    [0, 0, 0.5, 'exuberant'],
    [0.15, -0.15, 0.1, null],
    [0.8, null, null, null],
  ])('for %s, %s, %s is %s', (pleasure, arousal, dominance, label) => {
    expect(suggestLabel({ pleasure, arousal, dominance })).toBe(label);
  });
});

import { mean } from 'd3-array';
import { describe, expect, it } from 'vitest';
import {
  isTrue,
  score,
  simulatePeople,
  strongTriggers,
} from '../../../test/support/simulation/scoring';

const rates = (people, life) => score(simulatePeople(people, life).map(strongTriggers), life);

describe('on simulated people', () => {
  it('shows a strong trigger to few who have none', () => {
    expect(rates(400, { days: 30 }).misled).toBeLessThanOrEqual(2.5);
  });

  it('does not blame the hotel for a low fortnight spent in it', () => {
    expect(rates(200, { days: 45, hasSlump: true }).misled).toBeLessThanOrEqual(2.5);
  });

  it('finds meetings for most, and seldom blames the cafe they are held in', () => {
    const { found, misled } = rates(100, { days: 90, effects: { meeting: -0.35 } });
    expect(found).toBeGreaterThanOrEqual(90);
    expect(misled).toBeLessThanOrEqual(4);
  });

  it('does not overstate what it finds after only two weeks', () => {
    const life = { days: 14, effects: { morning: -0.35 } };
    const found = simulatePeople(300, life)
      .flatMap(strongTriggers)
      .filter((trigger) => isTrue(trigger, life));
    expect(mean(found, (trigger) => trigger.effect)).toBeCloseTo(-0.35, 1);
  });
});

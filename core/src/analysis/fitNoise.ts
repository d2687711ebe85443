import { sum } from 'd3-array';
import type { History } from './groups';
import { createNoiseFilter, gapsIn, type Noise, type NoiseFilter } from './noiseFilter';
import { dot, type Series } from './series';

const PARTS = ['drift', 'day', 'carry'] as const;
const TYPICAL: Noise = { drift: 0.05, day: 0.2, carry: 0.25 };
/** Most people are within a factor of 4.5 of the typical. Knowing so steadies a short history. */
const LOG_SPREAD_BETWEEN_PEOPLE = 1.5;
/** Finer steps than this change no verdict. */
const STEP = 3;

/** The filter for this person's own noise: the likeliest one, found one variance at a time. */
export function fitNoise(history: History, pleasure: Series): NoiseFilter {
  const gaps = gapsIn(history);

  function attempt(noise: Noise) {
    const filter = createNoiseFilter(gaps, noise);
    const surprises = filter.surprises(pleasure);
    const misfit = filter.logDeterminant + (gaps.length - 1) * Math.log(dot(surprises, surprises));
    const oddness = sum(
      PARTS,
      (part) => (Math.log(noise[part] / TYPICAL[part]) / LOG_SPREAD_BETWEEN_PEOPLE) ** 2,
    );
    return { noise, filter, cost: misfit + oddness };
  }

  function descend(from: ReturnType<typeof attempt>, part: keyof Noise, step: number) {
    const next = attempt({ ...from.noise, [part]: from.noise[part] * step });
    if (next.cost < from.cost) return descend(next, part, step);
    return from;
  }

  return PARTS.reduce((best, part) => {
    const raised = descend(best, part, STEP);
    return raised === best ? descend(best, part, 1 / STEP) : raised;
  }, attempt(TYPICAL)).filter;
}

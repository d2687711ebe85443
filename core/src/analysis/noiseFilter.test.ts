import { sum } from 'd3-array';
import { cholesky, triaLowSolve } from 'jstat';
import { expect, it } from 'vitest';
import { simulatePerson } from '../../../test/support/simulation/simulatePerson';
import { DAY_MS, HOUR_MS } from '../time/localTime';
import { createNoiseFilter, gapsIn } from './noiseFilter';

it('agrees with factorising the whole covariance matrix', () => {
  const history = simulatePerson({ days: 6, perDay: 5 });
  const noise = { drift: 0.3, day: 0.5, carry: 0.8 };
  const covariance = (a, b) =>
    1e8 +
    (noise.drift * (Math.min(a.createdAt, b.createdAt) - history[0].createdAt)) / DAY_MS +
    noise.day * Number(a.localDate === b.localDate) +
    noise.carry * Math.exp(-Math.abs(a.createdAt - b.createdAt) / (4 * HOUR_MS)) +
    Number(a === b);
  const root = cholesky(history.map((a) => history.map((b) => covariance(a, b))));
  const pleasure = history.map((entry) => entry.pleasure);

  const filter = createNoiseFilter(gapsIn(history), noise);

  expect([...filter.surprises(new Float64Array(pleasure))]).toEqual(
    triaLowSolve(root, pleasure).map((value) => expect.closeTo(value, 5)),
  );
  expect(filter.logDeterminant).toBeCloseTo(2 * sum(root, (row, at) => Math.log(row[at])), 5);
});

import { range } from 'd3-array';
import { expect, it } from 'vitest';
import { entriesOn, PLEASURE_ONLY } from '../../../test/support/chartHistories';
import { plottedSituations, scatterOf } from './scatter';

const at = (count, pleasure, arousal) => entriesOn(range(count), { pleasure, arousal });

it('gathers identical check-ins in one dot, under the smaller ones', () => {
  const { dots } = scatterOf([...at(1, 0.9, 0.9), ...at(500, 1, 1)]);
  expect(dots.map(({ pleasure, entries }) => [pleasure, entries.length])).toEqual([
    [1, 500],
    [0.9, 1],
  ]);
});

it('leaves out check-ins without Arousal, and their situations', () => {
  const entries = [
    ...at(1, 0.5, 0.5),
    ...entriesOn([1, 2], { ...PLEASURE_ONLY, situations: ['cafe'] }),
  ];
  expect(scatterOf(entries).whole).toEqual({ pleasure: 0.5, arousal: 0.5, entries: [entries[0]] });
  expect(plottedSituations(entries)).toEqual(['work']);
});

it.each([
  ['tooFew', at(4, 0.5, 0.5)],
  ['centre', at(5, 0, 0)],
  ['bored', [...at(3, -0.5, -0.5), ...at(2, 0.5, 0.5)]],
  ['pleasant', [...at(2, 0.5, -0.5), ...at(2, 0.5, 0.5), ...at(2, -0.5, 0.5)]],
  ['spread', [...at(3, -0.5, 0.5), ...at(3, 0.5, 0.5)]],
])('calls a scatter %s', (shape, entries) => {
  expect(scatterOf(entries).shape).toBe(shape);
});

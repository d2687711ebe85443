import { suggestLabel } from '@pado/core/mood/feelings';
import { addDays } from '@pado/core/time/localTime';
import { anEntry } from './entries';

const TODAY = '2027-01-07';
const wave = (phase: number) => Math.round(80 * Math.sin(phase)) / 100;

/** One entry for each number in `daysAgo`, with moods that vary unless `fields` fixes them. */
export function entriesOn(daysAgo: number[], fields = {}, lastDate = TODAY) {
  return daysAgo.map((ago, index) => {
    const mood = {
      pleasure: wave(index + 1),
      arousal: wave(2.3 * index + 1),
      dominance: wave(0.7 * index),
      ...fields,
    };
    const hour = `${8 + ((index * 5) % 14)}`.padStart(2, '0');
    return anEntry({
      at: `${addDays(lastDate, -ago)}T${hour}:10+09:00`,
      label: suggestLabel(mood),
      situations: [['work', 'home', 'exercise'][index % 3]],
      ...mood,
    });
  });
}

export const PLEASURE_ONLY = { arousal: null, dominance: null, source: 'import' };

export const twelveOverEightDays = () => entriesOn([0, 0, 1, 2, 2, 3, 4, 4, 5, 6, 6, 7]);

/** Another app's history, from September 2018 to 14 March 2019. */
export function oldImport() {
  const daysAgo = Array.from({ length: 90 }, (_, index) => 2 * index);
  return entriesOn(daysAgo, PLEASURE_ONLY, '2019-03-14');
}

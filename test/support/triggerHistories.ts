import { addDays } from '@pado/core/time/localTime';
import { anEntry } from './entries';
import { simulatePerson } from './simulation/simulatePerson';

const PIANO = { id: '7d1f0c52-3a4b-4c6d-8e9f-0a1b2c3d4e5f', name: 'Piano', hidden: false };

/** Meetings weigh, the cafe only overlaps with them, exercise lifts, and piano is too new to tell. */
export function everyGrade() {
  const atThePiano = ['04T21', '04T22', '05T21', '05T22'].map((time) =>
    anEntry({ at: `2027-01-${time}:30+09:00`, pleasure: 0.4, situations: [PIANO.id] }),
  );
  const life = simulatePerson({ days: 60, seed: 4, effects: { meeting: -0.6, exercise: 0.45 } });
  return { entry: [...life, ...atThePiano], situation: [PIANO] };
}

/** One check-in a day, each much like the last. */
export function evenDays(days: number) {
  const entry = Array.from({ length: days }, (_, back) =>
    anEntry({
      at: `${addDays('2027-01-06', -back)}T12:00+09:00`,
      pleasure: 0.2 + 0.05 * (back % 3),
    }),
  );
  return { entry };
}

import type { BuiltInSituation } from '@pado/core/model/situation';
import type { Weekday } from '@pado/core/time/localTime';
import type { Dice } from './dice';

/** Made-up addresses in Seoul. The annex is a second office, which no situation gives away. */
export const SPOTS = {
  flat: { lat: 37.556, lng: 126.91 },
  office: { lat: 37.571, lng: 126.977 },
  annex: { lat: 37.525, lng: 126.925 },
  coffeeShop: { lat: 37.566, lng: 126.987 },
  pool: { lat: 37.548, lng: 126.922 },
  hotel: { lat: 37.505, lng: 127.025 },
};
export type Spot = keyof typeof SPOTS;

export interface Scene {
  situations: BuiltInSituation[];
  /** Null is anywhere in town. */
  spot: Spot | null;
}

const SCENES = {
  resting: { situations: ['home'], spot: 'flat' },
  hosting: { situations: ['home', 'social'], spot: 'flat' },
  travelling: { situations: ['commute'], spot: null },
  atDesk: { situations: ['work'], spot: 'office' },
  inMeeting: { situations: ['work', 'meeting'], spot: 'office' },
  coffeeMeeting: { situations: ['work', 'meeting', 'cafe'], spot: 'coffeeShop' },
  coffeeBreak: { situations: ['cafe'], spot: 'coffeeShop' },
  swimming: { situations: ['exercise'], spot: 'pool' },
  running: { situations: ['exercise'], spot: null },
  goingOut: { situations: ['social'], spot: null },
  errand: { situations: ['other'], spot: null },
} satisfies Record<string, Scene>;

type Timetable = { until: number; odds: Partial<Record<keyof typeof SCENES, number>> }[];

const WORKDAY: Timetable = [
  { until: 9, odds: { resting: 2, travelling: 3 } },
  { until: 17.5, odds: { atDesk: 11, inMeeting: 3, coffeeMeeting: 4, coffeeBreak: 1 } },
  { until: 18.5, odds: { atDesk: 1, travelling: 3 } },
  { until: 24, odds: { resting: 11, swimming: 3, running: 1, goingOut: 3, errand: 1 } },
];
const DAY_OFF: Timetable = [
  { until: 10, odds: { resting: 6, running: 1 } },
  {
    until: 24,
    odds: { resting: 7, hosting: 1, goingOut: 3, coffeeBreak: 2, swimming: 2, errand: 2 },
  },
];

/** Gives a function that says what an office worker is doing at each hour of one day. */
export function planDay(dice: Dice, weekday: Weekday, isAway: boolean): (hour: number) => Scene {
  const timetable = weekday === 'sat' || weekday === 'sun' ? DAY_OFF : WORKDAY;
  const moved: Partial<Record<Spot, Spot>> = {
    office: dice.chance(0.45) ? 'annex' : 'office',
    flat: isAway ? 'hotel' : 'flat',
  };
  return (hour) => {
    const odds = timetable.find(({ until }) => hour < until)?.odds ?? {};
    const { situations, spot } = SCENES[dice.weighted(odds)];
    return { situations: [...situations], spot: spot && (moved[spot] ?? spot) };
  };
}

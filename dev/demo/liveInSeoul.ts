import type { Entry } from '@pado/core/model/entry';
import type { HealthReading } from '@pado/core/model/health';
import type { Locale } from '@pado/core/model/settings';
import { EVERYDAY_WORDS, suggestLabel, toAxisValue, type Feeling } from '@pado/core/mood/feelings';
import {
  datesIn,
  instantAt,
  lastDays,
  localDateAt,
  weekdayOf,
  type LocalDate,
} from '@pado/core/time/localTime';
import { randomLcg, randomNormal } from 'd3-random';
import { v4 as uuid } from 'uuid';
import { activitiesAt, PLACES } from './routine';

export interface HistorySize {
  days: number;
  perDay: number;
  /** Leaves today empty. Otherwise today holds what has happened so far. */
  endsYesterday?: boolean;
}

const SEOUL_OFFSET = 540;
const FIRST_HOUR = 8;
const WAKING_HOURS = 14.5;
const USUAL_PLEASURE = 0.18;
const USUAL_SLEEP_HOURS = 7;
const POSITION_NOISE_DEGREES = 0.0002;

/** A made-up office worker's days: meetings weigh, exercise lifts, and sleep matters a little. */
export function liveInSeoul(
  { days, perDay, endsYesterday }: HistorySize,
  now: number,
  locale: Locale,
): { entry: Entry[]; health: HealthReading[] } {
  const random = randomLcg(0.42);
  const normal = randomNormal.source(random)();
  const pick = <Item>(items: readonly Item[]): Item =>
    items[Math.floor(random() * items.length)] as Item;

  function checkIn(localDate: LocalDate, hour: number, dayLevel: number): Entry {
    const activity = pick(activitiesAt(hour, ['sat', 'sun'].includes(weekdayOf(localDate))));
    const [pleasure, arousal, dominance] = activity.effect;
    const mood = {
      pleasure: toAxisValue(dayLevel + pleasure + 0.2 * normal()),
      arousal: toAxisValue(arousal + 0.25 * normal()),
      dominance: toAxisValue(dominance + 0.25 * normal()),
    };
    const octant = suggestLabel(mood);
    const { lat, lng } = PLACES[activity.place];
    return {
      ...mood,
      id: uuid(),
      label: octant && random() < 0.5 ? pick<Feeling>(EVERYDAY_WORDS[octant]) : octant,
      situations: activity.situations,
      note: random() < 0.2 ? pick(activity.notes)[locale] : null,
      lat: lat + POSITION_NOISE_DEGREES * normal(),
      lng: lng + POSITION_NOISE_DEGREES * normal(),
      accuracy: 25,
      placeName: activity.place,
      source: random() < 0.7 ? 'notification' : 'manual',
      createdAt: instantAt(localDate, Math.floor(hour * 60), () => SEOUL_OFFSET),
      utcOffset: SEOUL_OFFSET,
      localDate,
    };
  }

  const today = localDateAt(now, SEOUL_OFFSET);
  const entry: Entry[] = [];
  const health: HealthReading[] = [];
  let drift = 0;
  for (const date of datesIn(lastDays(endsYesterday ? days + 1 : days, today))) {
    const sleepHours = Number((USUAL_SLEEP_HOURS + 0.8 * normal()).toFixed(2));
    drift = 0.8 * drift + 0.06 * normal();
    const level = USUAL_PLEASURE + drift + 0.12 * (sleepHours - USUAL_SLEEP_HOURS);
    const logged = Array.from({ length: endsYesterday && date === today ? 0 : perDay }, (_, slot) =>
      checkIn(date, FIRST_HOUR + (WAKING_HOURS * (slot + random())) / perDay, level),
    ).filter(({ createdAt }) => createdAt < now);
    const hasExercised = logged.some(({ situations }) => situations.includes('exercise'));
    const steps = Math.round((hasExercised ? 8000 : 4000) + 4500 * random());
    entry.push(...logged);
    health.push({ id: `${date}:demo`, date, steps, sleepHours });
  }
  return { entry, health };
}

import type { Entry } from '@pado/core/model/entry';
import type { HealthReading } from '@pado/core/model/health';
import type { NamedPlace } from '@pado/core/model/place';
import type { Locale } from '@pado/core/model/settings';
import {
  EVERYDAY_WORDS,
  suggestLabel,
  toAxisValue,
  toneOf,
  type Feeling,
} from '@pado/core/mood/feelings';
import {
  datesIn,
  dayNumber,
  instantAt,
  lastDays,
  localDateAt,
  weekdayOf,
  type LocalDate,
} from '@pado/core/time/localTime';
import { randomLcg, randomNormal } from 'd3-random';
import { scaleLinear } from 'd3-scale';
import { v4 as uuid } from 'uuid';
import { activitiesAt, GOOD_NEWS, PLACES } from './routine';

export interface HistorySize {
  days: number;
  perDay: number;
  /** Leaves today empty. Otherwise today holds what has happened so far. */
  endsYesterday?: boolean;
}

const SEOUL_OFFSET = 540;
const FIRST_HOUR = 8;
const WAKING_HOURS = 14.5;
const USUAL_SLEEP_HOURS = 7;
const POSITION_NOISE_DEGREES = 0.0002;
/** How often a meeting goes well, or a run is a slog. */
const SURPRISE_CHANCE = 0.12;

/** The usual Pleasure, by how many days ago it was. */
const usualPleasure = scaleLinear([36, 22, 0], [0.08, 0.34, 0.42]).clamp(true);

function endWell(last: Entry, locale: Locale): Entry {
  const { note, ...moment } = GOOD_NEWS;
  return { ...last, ...moment, ...PLACES[moment.placeName], note: note[locale] };
}

/**
 * A made-up office worker's days: meetings weigh, exercise lifts, sleep matters a little, and the
 * last month has been better.
 */
export function liveInSeoul(
  { days, perDay, endsYesterday }: HistorySize,
  now: number,
  locale: Locale,
): { entry: Entry[]; health: HealthReading[]; place: NamedPlace[] } {
  const random = randomLcg(0.42);
  const normal = randomNormal.source(random)();
  const pick = <Item>(items: readonly Item[]): Item =>
    items[Math.floor(random() * items.length)] as Item;

  function checkIn(localDate: LocalDate, hour: number, dayLevel: number): Entry {
    const activity = pick(activitiesAt(hour, ['sat', 'sun'].includes(weekdayOf(localDate))));
    const [pleasure, arousal, dominance] = activity.effect;
    const isSurprise = random() < SURPRISE_CHANCE;
    const mood = {
      pleasure: toAxisValue(dayLevel + (isSurprise ? -0.3 : 1) * pleasure + 0.2 * normal()),
      arousal: toAxisValue(arousal + 0.25 * normal()),
      dominance: toAxisValue(dominance + 0.25 * normal()),
    };
    const octant = toneOf(mood) === 'neutral' ? null : suggestLabel(mood);
    const { lat, lng } = PLACES[activity.place];
    return {
      ...mood,
      id: uuid(),
      label: octant && random() < 0.75 ? pick<Feeling>(EVERYDAY_WORDS[octant]) : octant,
      situations: activity.situations,
      note: !isSurprise && random() < 0.25 ? pick(activity.notes)[locale] : null,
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
    drift = 0.6 * drift + 0.05 * normal();
    const level =
      usualPleasure(dayNumber(today) - dayNumber(date)) +
      drift +
      0.12 * (sleepHours - USUAL_SLEEP_HOURS);
    const logged = Array.from({ length: endsYesterday && date === today ? 0 : perDay }, (_, slot) =>
      checkIn(date, FIRST_HOUR + (WAKING_HOURS * (slot + random())) / perDay, level),
    ).filter(({ createdAt }) => createdAt < now);
    const hasExercised = logged.some(({ situations }) => situations.includes('exercise'));
    const steps = Math.round((hasExercised ? 8000 : 4000) + 4500 * random());
    entry.push(...logged);
    health.push({ id: `${date}:demo`, date, steps, sleepHours });
  }
  const last = entry.pop();
  if (last) entry.push(endWell(last, locale));
  // From the exercise logged there, the app would take the riverside for a gym.
  return { entry, health, place: [{ id: uuid(), ...PLACES.outdoors, category: 'outdoors' }] };
}

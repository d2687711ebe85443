import type { Entry } from '@pado/core/model/entry';
import type { BuiltInSituation } from '@pado/core/model/situation';
import { suggestLabel, toAxisValue } from '@pado/core/mood/feelings';
import {
  datesIn,
  dayPartAt,
  HOUR_MS,
  instantAt,
  lastDays,
  weekdayOf,
  type DayPart,
  type LocalDate,
  type Weekday,
} from '@pado/core/time/localTime';
import { sum } from 'd3-array';
import { createDice, type Dice } from './dice';
import { planDay, SPOTS, type Spot } from './routine';
import { createWandering } from './wandering';

const SEOUL_OFFSET = 540;
const WAKING = { from: 8, hours: 15 };
const SLUMP = { days: 14, depth: -0.35 };

export type Cause = BuiltInSituation | Spot | DayPart | Weekday;

export interface Life {
  seed?: number;
  days?: number;
  lastDate?: LocalDate;
  perDay?: number;
  missRate?: number;
  /** What truly moves this person's Pleasure, and by how much. */
  effects?: Partial<Record<Cause, number>>;
  /** A low fortnight in a hotel, for no reason that is logged. */
  hasSlump?: boolean;
}

function fixAt(dice: Dice, spot: Spot | null) {
  const { lat, lng } = SPOTS[spot ?? 'office'];
  const scatter = spot ? 0.0003 : 0.03;
  return { lat: lat + scatter * dice.normal(), lng: lng + scatter * dice.normal(), accuracy: 30 };
}

/** One made-up person's check-ins, oldest first. The same life always gives the same entries. */
export function simulatePerson(life: Life = {}): Entry[] {
  const { seed = 0, days = 90, lastDate = '2027-01-06', perDay = 3, effects = {} } = life;
  const dice = createDice(seed);
  const usual = dice.between(-0.1, 0.45);
  const spread = dice.between(0.22, 0.45);
  const missRate = life.missRate ?? dice.between(0.05, 0.3);
  const slumpStart = life.hasSlump ? dice.between(0, days - SLUMP.days) : Infinity;
  const wander = createWandering(dice);
  const entries: Entry[] = [];

  for (const [day, localDate] of datesIn(lastDays(days, lastDate)).entries()) {
    const weekday = weekdayOf(localDate);
    const isInSlump = day >= slumpStart && day < slumpStart + SLUMP.days;
    const sceneAt = planDay(dice, weekday, isInSlump);

    for (let prompt = 0; prompt < perDay; prompt++) {
      if (dice.chance(missRate)) continue;
      const hour = WAKING.from + (WAKING.hours * dice.between(prompt, prompt + 1)) / perDay;
      const createdAt = instantAt(localDate, Math.floor(hour * 60), () => SEOUL_OFFSET);
      const { situations, spot } = sceneAt(hour);
      const causes = [...situations, spot, weekday, dayPartAt(createdAt, SEOUL_OFFSET)];
      const pleasure =
        usual +
        spread * wander((createdAt - (entries.at(-1)?.createdAt ?? 0)) / HOUR_MS) +
        sum(causes, (cause) => cause && effects[cause]) +
        (isInSlump ? SLUMP.depth : 0);
      const mood = {
        pleasure: toAxisValue(pleasure),
        arousal: toAxisValue(0.35 * dice.normal()),
        dominance: toAxisValue(0.4 * pleasure + 0.3 * dice.normal()),
      };
      entries.push({
        id: dice.uuid(),
        ...mood,
        label: suggestLabel(mood),
        situations,
        note: null,
        ...fixAt(dice, spot),
        placeName: null,
        source: 'notification',
        createdAt,
        utcOffset: SEOUL_OFFSET,
        localDate,
      });
    }
  }
  return entries;
}

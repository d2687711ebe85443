import type { Coordinates, PlaceCategory } from '../model/place';
import type { SituationKey } from '../model/situation';
import type { Interval } from '../statistics/correlation';
import type { DayPart, Weekday } from '../time/localTime';

/** The app looks for triggers in this many days, ending today. */
export const TRIGGER_WINDOW_DAYS = 90;
/** Below this many entries there are no patterns to show. */
export const MIN_ENTRIES_FOR_PATTERNS = 5;

export const TRIGGER_GRADES = ['strong', 'early', 'overlaps'] as const;
export type TriggerGrade = (typeof TRIGGER_GRADES)[number];

/** Something that is true of some entries and not of others. */
export type Factor = {
  /** Such as `situation:meeting`. It holds no name and no position. */
  id: string;
} & (
  | { kind: 'situation'; key: SituationKey }
  | { kind: 'daypart'; key: DayPart }
  | { kind: 'weekday'; key: Weekday }
  | ({ kind: 'place'; category: PlaceCategory } & Coordinates)
);

/** Another factor that goes with a trigger, and could be the reason for it. */
export interface Overlap {
  factor: Factor;
  /** A strong factor that accounts for it, one on nearly the same entries, or frequent company. */
  role: 'explains' | 'inseparable' | 'accompanies';
  /** Whether the trigger's entries tend to come with this factor or without it. */
  relation: 'with' | 'without';
  /** How many of the trigger's entries do so. */
  count: number;
}

export type Trigger = Factor & {
  grade: TriggerGrade;
  /** Whether it has 4 entries or more, with a mean at least 0.25 from the overall mean. */
  candidate: boolean;
  /**
   * A cautious estimate of the difference in Pleasure: above zero it lifts, below zero it weighs.
   * Only a strong trigger's is adjusted for drift and for other factors.
   */
  effect: number;
  /** The 95% range of the effect. */
  range: Interval;
  /** Its entries, and the number of days they fall on. */
  n: number;
  days: number;
  nWithout: number;
  /** Plain mean Pleasure of its entries, and of all the others. */
  meanWith: number;
  meanWithout: number;
  /** Oldest first. */
  entryIds: string[];
  /** For the grade `overlaps`, the first is the strong factor that explains it. */
  overlaps: Overlap[];
};

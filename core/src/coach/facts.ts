import { z } from 'zod';
import { ACTION_KEYS } from '../actions/catalogue';
import { TRIGGER_GRADES, type Factor } from '../analysis/trigger';
import { PLACE_CATEGORIES } from '../model/place';
import {
  BUILT_IN_SITUATIONS,
  isBuiltInSituation,
  type BuiltInSituation,
  type SituationKey,
} from '../model/situation';
import { FEELINGS } from '../mood/feelings';
import { clamp, toHundredths } from '../numbers';
import { DAY_PARTS, WEEKDAYS } from '../time/localTime';

// All that the AI is told is built from these: fixed words, counts and small rounded figures.
// None has room for a name or a position.
export const count = z.int().min(0).max(1_000_000);
export const figure = z.number().min(-2).max(2).multipleOf(0.01);
export const direction = z.enum(['higher', 'lower']);
export const situation = z.enum(BUILT_IN_SITUATIONS);
export const dayPart = z.enum(DAY_PARTS);
export const weekday = z.enum(WEEKDAYS);
export const feeling = z.enum(FEELINGS);
export const action = z.enum(ACTION_KEYS);
export const measure = z.enum(['steps', 'sleep']);
export const grade = z.enum(TRIGGER_GRADES);

export const subject = z.union([
  z.strictObject({ situation }),
  z.strictObject({ place: z.enum(PLACE_CATEGORIES) }),
  z.strictObject({ dayPart }),
  z.strictObject({ weekday }),
]);

export type Subject = z.infer<typeof subject>;
export type Direction = z.infer<typeof direction>;

export function toFigure(value: number): number {
  return toHundredths(clamp(value, -2, 2));
}

export function toDirection(difference: number): Direction {
  return difference > 0 ? 'higher' : 'lower';
}

/** The user's own situations are private, so each is "other" to the AI. */
export function toSituation(key: SituationKey): BuiltInSituation {
  return isBuiltInSituation(key) ? key : 'other';
}

export function toSubject(factor: Factor): Subject {
  switch (factor.kind) {
    case 'situation':
      return { situation: toSituation(factor.key) };
    case 'place':
      return { place: factor.category };
    case 'daypart':
      return { dayPart: factor.key };
    case 'weekday':
      return { weekday: factor.key };
  }
}

import type { SituationKey } from '../model/situation';
import type { DayPart } from '../time/localTime';

/** A check-in as the rules see it. An axis that was not recorded is NaN, and meets no condition. */
export interface Moment {
  p: number;
  a: number;
  d: number;
  dayPart: DayPart;
  situations: readonly SituationKey[];
}

interface Action {
  /** `rule` is the rule table, `default` fills its gaps, and `premium` adds to both. */
  group: 'rule' | 'default' | 'premium';
  minutes: number;
  suits: (moment: Moment) => boolean;
}

const inGroup =
  (group: Action['group']) =>
  (minutes: number, suits: Action['suits']): Action => ({ group, minutes, suits });
const rule = inGroup('rule');
const byDefault = inGroup('default');
const premium = inGroup('premium');

const isLate = (dayPart: DayPart): boolean => dayPart === 'evening' || dayPart === 'night';

/** Where nothing else decides, an earlier action is offered first. */
export const ACTIONS = {
  breathing: rule(3, ({ p, a }) => a > 0.4 && p < 0),
  stretching: rule(5, ({ a }) => a < -0.3),
  walk: rule(10, ({ p }) => p < -0.3),
  meditation: rule(10, ({ d }) => d < -0.3),
  music: rule(10, ({ d }) => d < -0.3),

  savour: byDefault(2, ({ p }) => p >= 0),
  pause: byDefault(2, ({ p }) => p < 0),

  coolOff: premium(3, ({ p, a, d }) => p < 0 && a > 0.2 && d > 0),
  parkWorries: premium(6, ({ p, a, dayPart }) => p < 0 && a > 0 && isLate(dayPart)),
  grounding: premium(4, ({ p, a, d }) => p < 0 && a > 0.2 && d <= 0),
  muscleRelease: premium(8, ({ p, a }) => p < 0 && a > 0),
  selfKindness: premium(3, ({ p }) => p < -0.5),
  reachOut: premium(
    5,
    ({ p, a, dayPart, situations }) =>
      p < 0 && a <= 0 && dayPart !== 'night' && !situations.includes('social'),
  ),
  tinyTask: premium(5, ({ a, d, dayPart }) => d < 0 && a <= 0.4 && dayPart !== 'night'),
  daylight: premium(5, ({ a, dayPart }) => a <= 0 && !isLate(dayPart)),
  windDown: premium(12, ({ dayPart }) => dayPart === 'night'),
  focusSprint: premium(15, ({ p, a, d, dayPart }) => p >= 0 && a > 0 && d >= 0 && !isLate(dayPart)),
  threeGoodThings: premium(5, ({ p, dayPart }) => p >= -0.3 && isLate(dayPart)),
  thankSomeone: premium(3, ({ p, dayPart }) => p >= 0 && dayPart !== 'night'),
};

export type ActionKey = keyof typeof ACTIONS;
export const ACTION_KEYS = Object.keys(ACTIONS) as ActionKey[];

/** A newer version of the app may sync actions that this one does not know. */
export function isActionKey(key: string): key is ActionKey {
  return (ACTION_KEYS as string[]).includes(key);
}

import type { Entry } from '../model/entry';
import type { Tier } from '../model/profile';
import { dayPartAt } from '../time/localTime';
import { ACTION_KEYS, ACTIONS, type ActionKey } from './catalogue';

/** Every action that suits a check-in. There is always at least one. */
export function candidateActions(entry: Entry, tier: Tier): ActionKey[] {
  const moment = {
    p: entry.pleasure,
    a: entry.arousal ?? NaN,
    d: entry.dominance ?? NaN,
    dayPart: dayPartAt(entry.createdAt, entry.utcOffset),
    situations: entry.situations,
  };
  const suiting = ACTION_KEYS.filter((key) => ACTIONS[key].suits(moment));
  const isOffered = {
    rule: true,
    default: !suiting.some((key) => ACTIONS[key].group === 'rule'),
    premium: tier === 'premium',
  };
  return suiting.filter((key) => isOffered[ACTIONS[key].group]);
}

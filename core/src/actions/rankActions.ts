import { sort, sum } from 'd3-array';
import { dayPartAt, type LocalMoment } from '../time/localTime';
import { ACTIONS, type ActionKey } from './catalogue';
import { MIN_TIMES_EACH, type ActionRecord } from './whatHelps';

export const MAX_ACTIONS_SHOWN = 3;

// Scores are in units of Pleasure.
const HEAD_START = { rule: 0.3, default: 0.1, premium: 0 };
const COST_OF = { done: 0, shown: 0.02, dismissed: 0.12 };
/** Only the latest offers count against an action. */
const RECENT_OFFERS = 5;

/** The gain seen so far, shrunk towards nothing while there is little behind it. */
function likelyGain({ afterDoing, afterSkipping }: ActionRecord): number {
  if (!afterDoing || !afterSkipping) return 0;
  const times = Math.min(afterDoing.count, afterSkipping.count);
  return ((afterDoing.mean - afterSkipping.mean) * times) / (times + MIN_TIMES_EACH);
}

/** What each action has earned, or lost, by its results and by being passed over. */
export type ActionScores = Partial<Record<ActionKey, number>>;

export function scoreActions(records: ActionRecord[]): ActionScores {
  const cost = ({ statuses }: ActionRecord) =>
    sum(statuses.slice(0, RECENT_OFFERS), (status) => COST_OF[status]);
  return Object.fromEntries(
    records.map((record) => [record.action, likelyGain(record) - cost(record)]),
  );
}

/** Best first: the rule table leads until the user's own results and dismissals say otherwise. */
export function rankActions(candidates: ActionKey[], scores: ActionScores): ActionKey[] {
  return sort(candidates, (action) => -HEAD_START[ACTIONS[action].group] - (scores[action] ?? 0));
}

/** The cards to show for a ranking. The rule is "meditation or music", so only one gets a card. */
export function actionsToShow(ranked: ActionKey[]): ActionKey[] {
  const [, runnerUp] = ranked.filter((action) => action === 'meditation' || action === 'music');
  return ranked.filter((action) => action !== runnerUp).slice(0, MAX_ACTIONS_SHOWN);
}

/** Going outside should not be the first thing that someone low hears at night. */
export function orderForHour(
  actions: ActionKey[],
  { createdAt, utcOffset }: LocalMoment,
): ActionKey[] {
  const isNight = dayPartAt(createdAt, utcOffset) === 'night';
  return sort(actions, (action) => isNight && action === 'walk');
}

/** The cards after a new ranking. Each one that the user has touched keeps its place. */
export function rearrange(
  shown: ActionKey[],
  touched: ReadonlySet<ActionKey>,
  ranked: ActionKey[],
): ActionKey[] {
  const kept = shown.filter((action) => touched.has(action));
  const arrivals = actionsToShow([...new Set([...kept, ...ranked, ...shown])]).slice(kept.length);
  return shown.map((action) => (touched.has(action) ? action : (arrivals.shift() ?? action)));
}

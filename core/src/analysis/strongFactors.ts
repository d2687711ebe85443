import { nothingHeld } from './adjustment';
import { crossExamine } from './crossExamine';
import { cautiousEffect, type Estimate } from './effect';
import { fitNoise } from './fitNoise';
import type { Group, History } from './groups';
import { scepticismFor } from './scepticism';
import { shortlist } from './shortlist';
import { soften } from './soften';
import { testableGroups } from './testable';

/** A smaller difference may be real, but nobody would feel it. */
const MIN_EFFECT = 0.2;
/** Naming the wrong factor is worse than naming none, so a narrow lead is not enough. */
const LEAD_OVER_RIVALS = 1.5;

/** The factors that are likelier to be triggers than to be chance or a stand-in for another. */
export function strongFactors(history: History, groups: readonly Group[]): Map<Group, Estimate> {
  const strong = new Map<Group, Estimate>();
  const testable = testableGroups(groups);
  if (testable.length === 0) return strong;

  const pleasure = new Float64Array(history.map((entry) => entry.pleasure));
  const filter = fitNoise(history, pleasure);
  const mood = filter.surprises(pleasure);
  const suspects = testable.map((group) => ({ group, series: filter.surprises(group.indicator) }));
  const unadjusted = nothingHeld(history.length);
  const shortlisted = shortlist(soften(mood), suspects, unadjusted);
  const passedOver = suspects.filter((suspect) => !shortlisted.includes(suspect));
  const hearing = { history, filter, mood, unadjusted, shortlisted, passedOver };
  const oddsAgainst = scepticismFor(history, suspects.length);

  for (const suspect of shortlisted) {
    const { estimate, evidence, rivalry } = crossExamine(suspect, hearing);
    const chance = oddsAgainst(suspect.group) / Math.exp(evidence);
    const isFelt = Math.abs(cautiousEffect(estimate)) >= MIN_EFFECT;
    if (chance + LEAD_OVER_RIVALS * rivalry < 1 && isFelt) strong.set(suspect.group, estimate);
  }
  return strong;
}

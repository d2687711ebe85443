import { ascending } from 'd3-array';
import type { NamedPlace } from '../model/place';
import { compareWithRest, isCandidate, meanPleasure } from './comparison';
import { effectWithRange } from './effect';
import { groupByFactor, type AnalysedEntry, type Group } from './groups';
import { findExplanation, listOverlaps } from './overlaps';
import { strongFactors } from './strongFactors';
import { TRIGGER_GRADES, type Trigger } from './trigger';

const byTime = (a: AnalysedEntry, b: AnalysedEntry) =>
  a.createdAt - b.createdAt || ascending(a.id, b.id);

const byImportance = (a: Trigger, b: Trigger) =>
  TRIGGER_GRADES.indexOf(a.grade) - TRIGGER_GRADES.indexOf(b.grade) ||
  Math.abs(b.effect) - Math.abs(a.effect);

/**
 * Every strong factor and every candidate in these entries, which may come in any order. Strong
 * ones are first, then early, then overlaps, each by size. docs/analysis.md explains the method.
 */
export function findTriggers(
  entries: readonly AnalysedEntry[],
  namedPlaces: readonly NamedPlace[] = [],
): Trigger[] {
  const history = [...entries].sort(byTime);
  const overallMean = meanPleasure(history);
  const groups = groupByFactor(history, namedPlaces);
  const strong = strongFactors(history, groups);

  function describe(group: Group): Trigger {
    const { estimate: plain, ...means } = compareWithRest(group, history);
    const adjusted = strong.get(group);
    const explanation = adjusted ? null : findExplanation(group, plain.difference, strong);
    const lesserGrade = explanation ? 'overlaps' : 'early';
    return {
      ...group.factor,
      grade: adjusted ? 'strong' : lesserGrade,
      candidate: isCandidate(group, overallMean),
      ...effectWithRange(adjusted ?? plain),
      n: group.entries.length,
      days: group.days,
      ...means,
      entryIds: group.entries.map((entry) => entry.id),
      overlaps: listOverlaps(group, groups, explanation),
    };
  }

  return groups
    .filter((group) => strong.has(group) || isCandidate(group, overallMean))
    .map(describe)
    .sort(byImportance);
}

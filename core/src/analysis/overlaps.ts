import { greatest, sum } from 'd3-array';
import type { Estimate } from './effect';
import { association, countShared, RELATED, type Group } from './groups';
import { INSEPARABLE } from './testable';
import type { Overlap } from './trigger';

/** A candidate was picked for being extreme, so even its true cause accounts for only part. */
const EXPLAINED_SHARE = 0.4;
/** Weaker ties than this are the accidents of a small sample, and explain nothing to a reader. */
const NOTICEABLE = 0.15;
const MAX_OVERLAPS = 3;

/** How much more of `group` than of the other entries comes with `other`, from −1 to 1. */
function excessOf(other: Group, group: Group): number {
  const shared = countShared(group, other);
  const outside = group.indicator.length - group.rows.length;
  return shared / group.rows.length - (other.rows.length - shared) / outside;
}

/** The strong factor behind a group's plain `difference`, if the strong ones account for it. */
export function findExplanation(
  group: Group,
  difference: number,
  strong: ReadonlyMap<Group, Estimate>,
): Group | null {
  const parts = Array.from(strong, ([other, estimate]) => ({
    other,
    share: (estimate.difference * excessOf(other, group)) / difference,
  })).filter(({ other }) => Math.abs(association(group, other)) >= NOTICEABLE);
  if (sum(parts, (part) => part.share) < EXPLAINED_SHARE) return null;
  return greatest(parts, (part) => part.share)?.other ?? null;
}

function describeOverlap(group: Group, other: Group, role: Overlap['role']): Overlap {
  const shared = countShared(group, other);
  return association(group, other) > 0
    ? { factor: other.factor, role, relation: 'with', count: shared }
    : { factor: other.factor, role, relation: 'without', count: group.rows.length - shared };
}

/** What explains a group, then whatever else at least half of its entries come with. */
export function listOverlaps(
  group: Group,
  groups: readonly Group[],
  explanation: Group | null,
): Overlap[] {
  const company = groups
    .filter((other) => other !== group && other !== explanation)
    .filter((other) => countShared(group, other) >= group.rows.length / 2)
    .map((other) => ({ other, tie: association(group, other) }))
    .filter(({ tie }) => tie >= RELATED)
    .sort((a, b) => b.tie - a.tie)
    .map(({ other, tie }) =>
      describeOverlap(group, other, tie >= INSEPARABLE ? 'inseparable' : 'accompanies'),
    );
  const cause = explanation ? [describeOverlap(group, explanation, 'explains')] : [];
  return [...cause, ...company].slice(0, MAX_OVERLAPS);
}

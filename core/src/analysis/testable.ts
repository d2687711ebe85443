import { ascending } from 'd3-array';
import { association, type Group } from './groups';

const MIN_DAYS = 3;
const MIN_ENTRIES_WITHOUT = 4;
/** From this association up, two factors are nearly the same entries. */
export const INSEPARABLE = 0.8;
const OPPOSITE = -0.9;

/** The gym is exercise under another name. */
function isNamesakeOf(group: Group, other: Group): boolean {
  if (group.factor.kind !== 'place' || other.factor.kind !== 'situation') return false;
  return association(group, other) >= INSEPARABLE;
}

/** For someone who logs only mornings and evenings, the commoner is just "not the other". */
function isBackdropTo(group: Group, other: Group): boolean {
  if (group.factor.kind !== other.factor.kind) return false;
  const surplus =
    group.rows.length - other.rows.length || ascending(group.factor.id, other.factor.id);
  return surplus > 0 && association(other, group) <= OPPOSITE;
}

/**
 * The groups with enough entries to test. Two that make the same comparison are tested once, or
 * each would cast doubt on the other for ever.
 */
export function testableGroups(groups: readonly Group[]): Group[] {
  const large = groups.filter(
    ({ days, rows, indicator }) =>
      days >= MIN_DAYS && indicator.length - rows.length >= MIN_ENTRIES_WITHOUT,
  );
  return large.filter(
    (group) => !large.some((other) => isNamesakeOf(group, other) || isBackdropTo(group, other)),
  );
}

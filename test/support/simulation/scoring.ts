import { findTriggers } from '@pado/core/analysis/findTriggers';
import type { Trigger } from '@pado/core/analysis/trigger';
import type { Entry } from '@pado/core/model/entry';
import { metresBetween, PLACE_RADIUS_METRES } from '@pado/core/places/distance';
import { SPOTS } from './routine';
import { simulatePerson, type Cause, type Life } from './simulatePerson';

export function simulatePeople(count: number, life: Life): Entry[][] {
  return Array.from({ length: count }, (_, seed) => simulatePerson({ ...life, seed }));
}

export function strongTriggers(entries: readonly Entry[]): Trigger[] {
  return findTriggers(entries).filter((trigger) => trigger.grade === 'strong');
}

function causeOf(trigger: Trigger): string | undefined {
  if (trigger.kind !== 'place') return trigger.key;
  const spots = Object.entries(SPOTS);
  return spots.find(([, spot]) => metresBetween(spot, trigger) <= PLACE_RADIUS_METRES)?.[0];
}

/** True only of a planted cause in the planted direction: a near stand-in counts as false. */
export function isTrue(trigger: Trigger, { effects = {} }: Life): boolean {
  return (effects[causeOf(trigger) as Cause] ?? 0) * trigger.effect > 0;
}

/** The percentages of people shown a false trigger and a true one, from what each was shown. */
export function score(shown: Trigger[][], life: Life): { misled: number; found: number } {
  const percentShown = (wanted: boolean) =>
    (100 * shown.filter((list) => list.some((one) => isTrue(one, life) === wanted)).length) /
    shown.length;
  return { misled: percentShown(false), found: percentShown(true) };
}

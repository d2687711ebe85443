import type { Dice } from './dice';

const DIP_CHANCE = 0.12;
const DIP_DEPTH = 1.5;

/** Mostly an even scatter, with now and then a sharp dip. Its mean is 0 and its variance near 1. */
function moment(dice: Dice): number {
  const dip = dice.chance(DIP_CHANCE) ? dice.exponential() : 0;
  return 0.7 * dice.normal() - DIP_DEPTH * (dip - DIP_CHANCE);
}

/** A level of variance 1 that forgets itself over `memoryHours`. */
function tide(dice: Dice, memoryHours: number): (hoursPassed: number) => number {
  let level = dice.normal();
  return (hoursPassed) => {
    const kept = Math.exp(-hoursPassed / memoryHours);
    return (level = kept * level + Math.sqrt(1 - kept ** 2) * dice.normal());
  };
}

/**
 * How one person's mood moves for no reason, in standard deviations. The tides have lengths of
 * their own, unlike those the analysis assumes, so that it is not tested on its own model.
 */
export function createWandering(dice: Dice): (hoursPassed: number) => number {
  const tides = [
    { share: dice.between(0.02, 0.35), next: tide(dice, 24 * dice.between(5, 20)) },
    { share: dice.between(0.02, 0.2), next: tide(dice, dice.between(10, 30)) },
    { share: dice.between(0.05, 0.2), next: tide(dice, dice.between(1, 6)) },
  ];
  const momentShare = tides.reduce((left, { share }) => left - share, 1);
  return (hoursPassed) =>
    tides.reduce(
      (total, { share, next }) => total + Math.sqrt(share) * next(hoursPassed),
      Math.sqrt(momentShare) * moment(dice),
    );
}

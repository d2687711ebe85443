import { cumsum, range } from 'd3-array';
import { ACTIONS, type ActionKey } from './catalogue';

/** Six breaths a minute, with the out-breath the longer half. */
const BREATH = { in: 4, out: 6 };

const STEP_SECONDS: Record<ActionKey, number[]> = {
  breathing: range(0, ACTIONS.breathing.minutes * 60, BREATH.in + BREATH.out).flatMap(() => [
    BREATH.in,
    BREATH.out,
  ]),
  stretching: [60, 90, 90, 60],
  walk: [60, 240, 240, 60],
  meditation: [30, 390, 150, 30],
  music: [60, 240, 240, 60],
  savour: [20, 30, 45, 25],
  pause: [20, 25, 45, 30],
  coolOff: [30, 60, 50, 40],
  parkWorries: [150, 45, 135, 30],
  grounding: [60, 60, 60, 60],
  muscleRelease: [120, 120, 120, 120],
  selfKindness: [40, 30, 60, 50],
  reachOut: [45, 120, 105, 30],
  tinyTask: [45, 30, 195, 30],
  daylight: [45, 60, 165, 30],
  windDown: [90, 300, 300, 30],
  focusSprint: [60, 30, 750, 60],
  threeGoodThings: [90, 90, 90, 30],
  thankSomeone: [30, 30, 90, 30],
};

export interface GuideStep {
  index: number;
  /** Seconds from the start of the guide. */
  end: number;
}

/** The step that is under way, or null once the guide is over. Breathing goes in on even steps. */
export function stepAt(action: ActionKey, seconds: number): GuideStep | null {
  const ends = cumsum(STEP_SECONDS[action]);
  const index = ends.findIndex((end) => seconds < end);
  const end = ends[index];
  return end === undefined ? null : { index, end };
}

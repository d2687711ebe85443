import { greatest, min } from 'd3-array';
import { dayNumber, type LocalDate } from '../time/localTime';
import type { Finding } from './observation';
import * as observe from './observers';

/** A topic is as good as new this long after it was last told. */
export const TOPIC_REST_DAYS = 10;

/** How much each kind of observation is worth hearing. */
const INTEREST: [number, observe.Observer][] = [
  [12, observe.hardYesterday],
  [10, observe.patterns('strong')],
  [9, observe.helpfulActions],
  [8, observe.health],
  [7, observe.weekShift],
  [6, observe.yesterday],
  [5, observe.energyRhythm],
  [5, observe.brightestMoment],
  [4, observe.commonFeeling],
  [3, observe.patterns('early')],
  [2, observe.recentMoment],
  [1, observe.progress],
];

/** The most interesting thing to say today that was not said yesterday, if there is one. */
export function chooseFinding(
  life: observe.RecentLife,
  told: { topic: string; date: LocalDate }[],
): Finding | null {
  const restOf = ({ topic }: Finding) => {
    const earlier = told.filter((past) => past.topic === topic && past.date < life.today);
    const days = min(earlier, ({ date }) => dayNumber(life.today) - dayNumber(date));
    return Math.min(days ?? Infinity, TOPIC_REST_DAYS);
  };
  const options = INTEREST.flatMap(([interest, observer]) =>
    observer(life).map((finding) => ({ finding, interest, rest: restOf(finding) })),
  ).filter(({ rest }) => rest > 1);
  return greatest(options, ({ interest, rest }) => interest * rest)?.finding ?? null;
}

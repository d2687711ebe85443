export const PROMPT_GAP_MINUTES = 45;

/** Uniform on [0, 1), like `Math.random`. */
export type Random = () => number;

/**
 * Picks `wanted` of the ascending `minutes`, a gap apart, or as many as fit. Every such schedule is
 * equally likely: each prompt is weighted by the number of ways the rest can follow it.
 */
export function drawSchedule(minutes: number[], wanted: number, random: Random): number[] {
  const followers = earliestFollowers(minutes);
  const schedule: number[] = [];
  let index = 0;
  for (const ways of countSchedules(followers, wanted).reverse()) {
    const ticket = random() * (ways[index] as number);
    while ((ways[index + 1] as number) > ticket) index++;
    schedule.push(minutes[index] as number);
    index = followers[index] as number;
  }
  return schedule;
}

/** For each minute, the index of the first one a whole gap later, or the length if none is. */
function earliestFollowers(minutes: number[]): number[] {
  let follower = 0;
  return minutes.map((minute) => {
    while ((minutes[follower] ?? Infinity) < minute + PROMPT_GAP_MINUTES) follower++;
    return follower;
  });
}

/**
 * Row k holds, for each index, how many schedules of k + 1 prompts start there or later. The rows
 * stop at the most that fit. Six prompts in a 25-hour day stay under 2^53, so the counts are exact.
 */
function countSchedules(followers: number[], wanted: number): Float64Array[] {
  const rows: Float64Array[] = [];
  let shorter = new Float64Array(followers.length + 1).fill(1);
  while (rows.length < wanted) {
    const row = new Float64Array(followers.length + 1);
    let total = 0;
    for (let index = followers.length - 1; index >= 0; index--) {
      total += shorter[followers[index] as number] as number;
      row[index] = total;
    }
    if (total === 0) break;
    rows.push(row);
    shorter = row;
  }
  return rows;
}

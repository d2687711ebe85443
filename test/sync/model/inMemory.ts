import { createFakeSyncServer } from '../../fakes/syncServer';
import { runSeed } from './runSeed';

/** On a clock that moves only when told to, so a seed replays exactly. */
export function runSeedInMemory(seed) {
  let time = Date.UTC(2027, 0, 7);
  const clock = { now: () => time, advance: (ms) => (time += ms) };
  return runSeed(seed, createFakeSyncServer(clock.now), clock);
}

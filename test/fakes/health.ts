import type { Period } from '@pado/core/health/sleep';
import type { HealthDay } from '@pado/core/model/health';
import { HOUR_MS, instantAt } from '@pado/core/time/localTime';
import { sum } from 'd3-array';
import type { StoreApi } from 'zustand/vanilla';
import type { Clock } from '../../frontend/src/device/Clock';
import type { HealthSource } from '../../frontend/src/device/HealthSource';
import type { Memory } from './memory';
import { createFakePermission, type FakePermission } from './permission';

const WAKING_MINUTE = 7 * 60;

export interface FakeHealth extends HealthSource, FakePermission {
  state: StoreApi<{
    condition: 'working' | 'failing' | 'missing';
    walks: { at: number; steps: number }[];
    asleep: Period[];
  }>;
  /** Adds a walk and a night for each day, as a phone or watch would have recorded them. */
  record: (days: HealthDay[]) => void;
  calls: 'openSettings'[];
}

export function createFakeHealth(memory: Memory, clock: Clock): FakeHealth {
  const state: FakeHealth['state'] = memory('health', {
    condition: 'working',
    walks: [],
    asleep: [],
  });
  const { access, permission, requestPermission } = createFakePermission(memory, 'health');
  const isPresent = (): boolean => state.getState().condition !== 'missing';
  const calls: FakeHealth['calls'] = [];

  function openStore() {
    if (access.getState().permission !== 'granted') throw new Error('Reading is not allowed.');
    if (state.getState().condition !== 'working') throw new Error('The health store failed.');
    return state.getState();
  }

  function recordDay({ date, steps, sleepHours }: HealthDay): void {
    const { walks, asleep } = state.getState();
    const at = instantAt(date, WAKING_MINUTE, clock.utcOffsetAt);
    if (steps !== null) state.setState({ walks: [...walks, { at, steps }] });
    if (sleepHours !== null) {
      state.setState({ asleep: [...asleep, { start: at - sleepHours * HOUR_MS, end: at }] });
    }
  }

  return {
    state,
    access,
    calls,
    record: (days) => days.forEach(recordDay),
    isAvailable: async () => isPresent(),
    permission: async () => (isPresent() ? permission() : 'denied'),
    requestPermission: async () => (isPresent() ? requestPermission() : 'denied'),
    steps: async ({ start, end }) => {
      const walks = openStore().walks.filter(({ at }) => at >= start && at < end);
      return walks.length > 0 ? sum(walks, ({ steps }) => steps) : null;
    },
    sleep: async (period) =>
      openStore().asleep.filter(({ start, end }) => end > period.start && start < period.end),
    openSettings: async () => void calls.push('openSettings'),
  };
}

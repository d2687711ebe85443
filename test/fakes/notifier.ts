import { v4 as uuid } from 'uuid';
import type { StoreApi } from 'zustand/vanilla';
import type { Clock } from '../../frontend/src/device/Clock';
import type { Notifier, PromptPayload } from '../../frontend/src/device/Notifier';
import { createTapInbox } from '../../frontend/src/native/tapInbox';
import { createFakeKeyValueStore } from './keyValueStore';
import type { Memory } from './memory';
import { createFakePermission, type FakePermission } from './permission';

export interface ScheduledPrompt extends PromptPayload {
  date: number;
}

export interface FakeNotifier extends Notifier, FakePermission {
  state: StoreApi<{ scheduled: ScheduledPrompt[]; shown: ScheduledPrompt | null }>;
  /** What the app asked for since it launched, oldest first. */
  calls: ('schedule' | 'cancel' | 'cancelAll' | 'openSettings')[];
  /** Shows a scheduled prompt without waiting for its time. */
  deliver: (date: number) => void;
  deliverDue: () => void;
  /** The user taps a prompt. Repeating an id repeats the system's report of one tap. */
  tap: (id?: string) => Promise<void>;
  /** The next launch is caused by a tap. */
  launchWithTap: (id?: string) => void;
}

export function createFakeNotifier(memory: Memory, clock: Clock): FakeNotifier {
  const state: FakeNotifier['state'] = memory('notifier', { scheduled: [], shown: null });
  const taps = createTapInbox(createFakeKeyValueStore(memory, 'notifierTaps'));
  const nextLaunch = memory<string | null>('launchTap', null);
  const launchTap = nextLaunch.getState();
  nextLaunch.setState(null);
  const calls: FakeNotifier['calls'] = [];

  const scheduledDates = (): number[] => state.getState().scheduled.map(({ date }) => date);
  const allBut = (dates: number[]): ScheduledPrompt[] =>
    state.getState().scheduled.filter(({ date }) => !dates.includes(date));

  function deliver(date: number): void {
    const shown = state.getState().scheduled.find((prompt) => prompt.date === date);
    if (!shown) throw new Error(`No prompt is scheduled for ${date}.`);
    state.setState({ scheduled: allBut([date]), shown });
  }

  function deliverDue(): void {
    for (const date of scheduledDates()) if (date <= clock.now()) deliver(date);
  }

  return {
    ...createFakePermission(memory, 'notifier'),
    state,
    calls,
    deliver,
    deliverDue,
    tap: (id = uuid()) => {
      state.setState({ shown: null });
      return taps.receive(id);
    },
    launchWithTap: (id = uuid()) => {
      state.setState({ shown: null });
      nextLaunch.setState(id);
    },
    schedule: async (dates, payload) => {
      calls.push('schedule');
      const scheduled = [...allBut(dates), ...dates.map((date) => ({ ...payload, date }))];
      state.setState({ scheduled: scheduled.sort((a, b) => a.date - b.date) });
    },
    pending: async () => {
      deliverDue();
      return scheduledDates();
    },
    cancel: async (dates) => {
      calls.push('cancel');
      state.setState({ scheduled: allBut(dates) });
    },
    cancelAll: async () => {
      calls.push('cancelAll');
      state.setState({ scheduled: [], shown: null });
    },
    onOpen: taps.onOpen,
    launchReported: async () => {
      if (launchTap) await taps.receive(launchTap);
    },
    openSettings: async () => void calls.push('openSettings'),
  };
}

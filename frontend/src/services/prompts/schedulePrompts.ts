import { hasOpenWindow } from '@pado/core/prompts/promptDay';
import { MINUTE_MS } from '@pado/core/time/localTime';
import { createStore } from 'zustand/vanilla';
import { readPromptRule } from '../../database/promptRule';
import type { Watched } from '../../device/Watched';
import { savedProfile } from '../account/profile';
import { oneAtATime } from '../oneAtATime';
import { perSession } from '../session/perSession';
import type { Session } from '../session/Session';
import { whenAwake } from '../session/whenAwake';
import { applyPlan, type RestOfToday } from './applyPlan';

/** `off` has no window switched on. The rest of the words say why no prompt will come. */
export type PromptStatus = RestOfToday | 'checking' | 'off' | 'unasked' | 'denied' | 'failed';

async function bringUpToDate(session: Session): Promise<PromptStatus> {
  const rule = await session.db.read(readPromptRule);
  const permission = await session.device.notifier.permission();
  // Prompts that cannot be shown are not planned, so they do not use up the day's count.
  const windows = permission === 'granted' ? rule.windows : [];
  const restOfToday = await applyPlan(session, { ...rule, windows });
  if (permission === 'denied') return 'denied';
  if (!hasOpenWindow(rule)) return 'off';
  return permission === 'unasked' ? 'unasked' : restOfToday;
}

const schedulerOf = perSession((session) => {
  const status = createStore<PromptStatus>(() => 'checking');
  const run = oneAtATime(async () => {
    if (session.signal.aborted) return;
    status.setState(await bringUpToDate(session).catch(() => 'failed' as const));
  });
  return { status, run };
});

/** Safe to call at any time: it changes only what is out of date. A failure shows in the status. */
export function schedulePrompts(session: Session): Promise<void> {
  return schedulerOf(session).run();
}

export function promptStatusOf(session: Session): Watched<PromptStatus> {
  return schedulerOf(session).status;
}

export async function askToNotify(session: Session): Promise<void> {
  // A question that could not be put leaves the status at `unasked`, where Settings offers it.
  await Promise.allSettled([session.device.notifier.requestPermission()]);
  void schedulePrompts(session);
}

/** A returning user skips Onboarding, so their new phone asks once their windows have arrived. */
async function askAfterRestoring(session: Session): Promise<void> {
  await schedulePrompts(session);
  if (promptStatusOf(session).getState() === 'unasked') await askToNotify(session);
}

export function keepPromptsScheduled(session: Session): void {
  const { db, device, preferences, isRestoring, onEnd } = session;
  const replan = (): void => void schedulePrompts(session);
  whenAwake(session, () => schedulePrompts(session));
  onEnd(db.onChange(['window', 'setting', 'entry', savedProfile.topic], replan));
  onEnd(preferences.subscribe(replan));
  onEnd(isRestoring.subscribe(() => void askAfterRestoring(session)));

  // Nothing announces midnight, a new time zone or the end of a subscription.
  const timer = setInterval(replan, MINUTE_MS);
  onEnd(async (ending) => {
    clearInterval(timer);
    await schedulePrompts(session); // Only waits for a run that is under way.
    // An expired session keeps its prompts: a tap on one leads through sign-in to Check-in.
    if (ending !== 'expired') await device.notifier.cancelAll();
  });
}

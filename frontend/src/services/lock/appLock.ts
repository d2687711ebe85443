import { MINUTE_MS } from '@pado/core/time/localTime';
import { createStore } from 'zustand/vanilla';
import type { Watched } from '../../device/Watched';
import { translatorFor } from '../../i18n/translate';
import { perSession } from '../session/perSession';
import type { Session } from '../session/Session';

export const LOCK_DELAYS_MINUTES = [0, 1, 5];
/** Short, because the user can leave in earnest from a picker, and the app is not told. */
const ERRAND_MINUTES = 1;

/** `covered` hides the app from the switcher, and lifts by itself. */
export type LockState = 'open' | 'covered' | 'locked';

interface AppLock extends Watched<LockState> {
  unlock: () => Promise<void>;
  /** Null turns the lock off. Every change needs the owner. */
  setDelay: (minutes: number | null) => Promise<'changed' | 'declined' | 'needsPasscode'>;
  /** Opens the file picker or share sheet, which on Android sends the app to the background. */
  runErrand: <Result>(errand: () => Promise<Result>) => Promise<Result>;
}

export const appLockOf = perSession(({ device, preferences, onEnd }: Session): AppLock => {
  const { clock, ownerCheck, visibility } = device;
  const delay = (): number | null => preferences.getState().lockAfterMinutes;
  const state = createStore<LockState>(() => 'open');
  let isLocked = false;
  let isAsking = false;
  let isOnErrand = false;
  let graceMinutes = 0;
  /** Null while the app is in use. A launch counts as a return after any length of time. */
  let leftAt: number | null = -Infinity;

  function publish(): void {
    const isCovered = delay() !== null && visibility.getState() !== 'active';
    state.setState(isLocked ? 'locked' : isCovered ? 'covered' : 'open');
  }

  function followVisibility(): void {
    // Android's passcode prompt sends the app to the background, which is not the user leaving.
    if (visibility.getState() === 'background' && !isAsking && leftAt === null) {
      leftAt = clock.now();
      graceMinutes = isOnErrand ? ERRAND_MINUTES : 0;
    }
    if (visibility.getState() === 'active' && leftAt !== null) {
      isLocked ||= isTooLong(clock.now() - leftAt, delay(), graceMinutes);
      leftAt = null;
      if (isLocked) void unlock();
    }
    publish();
  }

  async function askOwner(prompt: 'unlockPrompt' | 'changePrompt'): Promise<boolean> {
    if (isAsking) return false;
    const t = translatorFor(preferences.getState().locale, 'lock');
    isAsking = true;
    const isOwner = await ownerCheck.confirm(t(prompt));
    isAsking = false;
    // Leaving in earnest ends the prompt, and must still lock an app that was open.
    if (!isOwner && !isLocked) followVisibility();
    return isOwner;
  }

  async function unlock(): Promise<void> {
    // Only the owner can remove the phone's passcode, and that must not shut them out for good.
    const hasPasscode = await ownerCheck.isAvailable().catch(() => true);
    if (!hasPasscode || (await askOwner('unlockPrompt'))) isLocked = false;
    publish();
  }

  const setDelay: AppLock['setDelay'] = async (minutes) => {
    const hasPasscode = await ownerCheck.isAvailable();
    if (!hasPasscode && minutes !== null) return 'needsPasscode';
    if (hasPasscode && !(await askOwner('changePrompt'))) return 'declined';
    ownerCheck.hideFromRecents(minutes !== null);
    await preferences.change({ lockAfterMinutes: minutes });
    return 'changed';
  };

  const runErrand: AppLock['runErrand'] = (errand) => {
    isOnErrand = device.info.platform === 'android';
    return errand().finally(() => (isOnErrand = false));
  };

  ownerCheck.hideFromRecents(delay() !== null);
  onEnd(visibility.subscribe(followVisibility));
  followVisibility();
  return { ...state, unlock, setDelay, runErrand };
});

/** A clock that was set back counts as too long, so that it cannot stretch the delay. */
function isTooLong(awayMs: number, delayMinutes: number | null, graceMinutes: number): boolean {
  if (delayMinutes === null) return false;
  return awayMs < 0 || awayMs >= Math.max(delayMinutes, graceMinutes) * MINUTE_MS;
}

import type { SignIn } from '@pado/core/api/auth';
import { createStore } from 'zustand/vanilla';
import type { Device } from '../../device/Device';
import type { Watched } from '../../device/Watched';
import { createApi, type Api } from '../api/createApi';
import { startBackgroundWork } from '../background';
import { loadPreferences, type PreferenceStore } from '../preferences';
import { listenForCheckInRequests, type CheckInRequest } from '../prompts/checkInRequests';
import { settleLeftAccounts } from './leftAccounts';
import { beginSession, resumeSession, type SessionHost } from './openSession';
import type { Session, SessionEnding } from './Session';
import { whenAwake } from './whenAwake';

export interface SignInState {
  session: Session | null;
  /** Why the last session ended, for Welcome to explain. */
  lastEnding: SessionEnding | null;
}

/** What exists whether or not anyone is signed in. */
export interface RunningApp {
  device: Device;
  preferences: PreferenceStore;
  /** For the routes that need no token. */
  api: Api;
  checkInRequest: CheckInRequest;
  signInState: Watched<SignInState>;
  signIn: (signedIn: SignIn) => Promise<void>;
}

export async function launchApp(device: Device): Promise<RunningApp> {
  const preferences = await loadPreferences(device);
  const signInState = createStore<SignInState>(() => ({ session: null, lastEnding: null }));
  let lastCleanUp = Promise.resolve();

  const host: SessionHost = {
    device,
    preferences,
    onEnding: (lastEnding, cleanedUp) => {
      lastCleanUp = cleanedUp;
      signInState.setState({ session: null, lastEnding });
    },
  };

  function enter(session: Session | null): void {
    if (session) startBackgroundWork(session);
    signInState.setState({ session, lastEnding: null });
  }

  enter(await resumeSession(host));
  whenAwake({ device, onEnd: () => undefined }, () => settleLeftAccounts(device));

  return {
    device,
    preferences,
    api: createApi(device),
    checkInRequest: await listenForCheckInRequests(device),
    signInState,
    signIn: async (signedIn) => {
      await Promise.allSettled([lastCleanUp]);
      enter(await beginSession(host, signedIn));
    },
  };
}

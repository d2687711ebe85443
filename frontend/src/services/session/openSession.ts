import type { SignIn } from '@pado/core/api/auth';
import type { Profile } from '@pado/core/model/profile';
import { readRows } from '../../database/content';
import type { Database, Writer } from '../../database/Database';
import { readSettings } from '../../database/settings';
import type { Device } from '../../device/Device';
import { savedProfile } from '../account/profile';
import { createApi } from '../api/createApi';
import type { PreferenceStore } from '../preferences';
import { eraseAccountStore, openAccountStore } from './accountStore';
import { forgetCredentials, readCredentials, saveCredentials } from './credentials';
import { forgetLeft, rememberLeft } from './leftAccounts';
import { awaitsFirstPull } from './restoring';
import type { Session, SessionEnding } from './Session';

export interface SessionHost {
  device: Device;
  preferences: PreferenceStore;
  onEnding: (ending: SessionEnding, cleanedUp: Promise<void>) => void;
}

async function assemble(
  { device, preferences, onEnding }: SessionHost,
  db: Database,
  token: string,
  profile: Profile,
): Promise<Session> {
  const latestProfile = await db.mirror(
    savedProfile.topic,
    async (sql) => (await savedProfile.read(sql)) ?? profile,
  );
  const lifetime = new AbortController();
  const cleanUps: ((ending: SessionEnding) => unknown)[] = [];
  let cleanedUp: Promise<void> | undefined;

  async function cleanUp(ending: SessionEnding): Promise<void> {
    lifetime.abort();
    const { id: userId, email } = latestProfile.getState();
    const tokens = ending === 'signedOut' ? [token] : [];
    await Promise.allSettled([
      // A deleted account too, so that an erasure which is cut short is finished later.
      rememberLeft(device, { userId, email, tokens }),
      ...cleanUps.map((step) => Promise.resolve(ending).then(step)),
    ]);
    try {
      await (ending === 'deleted' ? eraseAccountStore(device, userId, db) : db.close());
      if (ending === 'deleted') await forgetLeft(device, userId);
    } finally {
      await forgetCredentials(device);
    }
  }

  function end(ending: SessionEnding): Promise<void> {
    if (!cleanedUp) onEnding(ending, (cleanedUp = cleanUp(ending)));
    return cleanedUp;
  }

  return {
    userId: profile.id,
    device,
    preferences,
    db,
    api: createApi(device, {
      token,
      signal: lifetime.signal,
      onRefused: (code) => {
        if (code === 'unauthenticated') end('expired').catch(() => undefined);
        if (code === 'account_deleted') end('deleted').catch(() => undefined);
      },
    }),
    profile: latestProfile,
    settings: await db.mirror('setting', readSettings),
    situations: await db.mirror('situation', (sql) => readRows(sql, 'situation')),
    isRestoring: await db.mirror(awaitsFirstPull.topic, awaitsFirstPull.read),
    signal: lifetime.signal,
    onEnd: (step) => cleanUps.push(step),
    end,
  };
}

async function recordSignIn(writer: Writer, { profile, isNew }: SignIn): Promise<void> {
  const isNewPhone = (await savedProfile.read(writer.sql)) === null;
  if (isNewPhone && !isNew) await awaitsFirstPull.write(writer, true);
  await savedProfile.write(writer, profile);
}

export async function beginSession(host: SessionHost, signedIn: SignIn): Promise<Session> {
  const { token, profile } = signedIn;
  const db = await openAccountStore(host.device, profile.id);
  await db.write((writer) => recordSignIn(writer, signedIn));
  await saveCredentials(host.device, { userId: profile.id, token });
  return assemble(host, db, token, profile);
}

/** Opens the account that was signed in when the app last ran. It needs no network. */
export async function resumeSession(host: SessionHost): Promise<Session | null> {
  const credentials = await readCredentials(host.device);
  if (!credentials) return null;
  const db = await openAccountStore(host.device, credentials.userId);
  const profile = await db.read(savedProfile.read);
  if (profile) return assemble(host, db, credentials.token, profile);
  await db.close();
  await forgetCredentials(host.device);
  return null;
}

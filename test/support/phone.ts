import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@pado/core/time/localTime';
import { seedAccount, type Seed } from '../../dev/demo/seedAccount';
import { loadPreferences } from '../../frontend/src/services/preferences';
import { beginSession, resumeSession } from '../../frontend/src/services/session/openSession';
import type { Session } from '../../frontend/src/services/session/Session';
import { createFakeDevice, type FakeDevice } from '../fakes/device';
import { createMemory } from '../fakes/memory';
import { createSqliteInMemory } from '../fakes/sqliteInMemory';
import type { TestServer } from './server';

interface TestPhoneOptions extends Seed {
  /** Without a server the phone is offline. */
  server?: Pick<TestServer, 'url' | 'signUp'>;
  /** An address that has an account makes this a second phone. */
  email?: string;
  premium?: boolean;
  time?: string | number;
  zone?: string;
  /** Starting values for the fakes, by the names they give to `memory`. */
  memory?: Record<string, unknown>;
}

function offlineSignIn(now: number, premium: boolean) {
  const tier = premium ? 'premium' : 'free';
  const premiumUntil = premium ? now + 365 * DAY_MS : null;
  const profile = { id: randomUUID(), email: null, hasPasskey: true, createdAt: now };
  return { token: 'unused', isNew: true, email: '', profile: { ...profile, tier, premiumUntil } };
}

/** A signed-in phone with no screens and no background work, on real SQLite. */
export async function openTestPhone({
  server,
  premium = false,
  ...options
}: TestPhoneOptions = {}) {
  const memory = createMemory({ online: server !== undefined, ...options.memory });
  const sqlite = createSqliteInMemory();

  async function powerOn() {
    const device = createFakeDevice(server?.url ?? '', sqlite, memory);
    return { device, preferences: await loadPreferences(device), onEnding: () => undefined };
  }

  const host = await powerOn();
  const { clock } = host.device;
  if (options.time) clock.setTime(options.time);
  if (options.zone) clock.flyTo(options.zone);
  const signIn = server
    ? await server.signUp({ email: options.email, premium })
    : offlineSignIn(clock.now(), premium);

  const phone = {
    email: signIn.email,
    token: signIn.token,
    sqlite,
    device: host.device as FakeDevice,
    session: (await beginSession(host, signIn)) as Session,
    /** Kills the app and opens it again. */
    async restart() {
      const next = await powerOn();
      phone.device = next.device;
      phone.session = await resumeSession(next);
    },
  };
  await seedAccount(phone.session, options);
  return phone;
}

export type TestPhone = Awaited<ReturnType<typeof openTestPhone>>;

import type { Device } from '../../device/Device';

const KEY = 'session';

export interface Credentials {
  userId: string;
  token: string;
}

// iOS keeps keystore items after an uninstall. The mark in plain storage goes with the app, so a
// fresh install starts signed out.

export async function readCredentials({ storage, keystore }: Device): Promise<Credentials | null> {
  if ((await storage.get(KEY)) === null) return null;
  return JSON.parse((await keystore.get(KEY)) ?? 'null') as Credentials | null;
}

export async function saveCredentials(device: Device, credentials: Credentials): Promise<void> {
  await device.keystore.set(KEY, JSON.stringify(credentials));
  await device.storage.set(KEY, 'open');
}

export async function forgetCredentials({ storage, keystore }: Device): Promise<void> {
  await storage.remove(KEY);
  await keystore.remove(KEY);
}

import { wantsLocation } from '../../database/places';
import type { Session } from '../session/Session';

/** `denied` is the phone's refusal, which only the phone's settings can lift. */
export type LocationAccess = 'on' | 'off' | 'denied';

export async function readLocationAccess({ db, device }: Session): Promise<LocationAccess> {
  const permission = await device.locator.permission();
  if (await db.read(wantsLocation.read)) return permission === 'granted' ? 'on' : 'denied';
  return permission === 'denied' ? 'denied' : 'off';
}

export async function switchLocation({ db, device }: Session, isOn: boolean): Promise<void> {
  if (isOn) await device.locator.requestPermission();
  await db.write((writer) => wantsLocation.write(writer, isOn));
}

export async function allowLocationInSettings({ db, device }: Session): Promise<void> {
  await db.write((writer) => wantsLocation.write(writer, true));
  await device.links.openAppSettings();
}

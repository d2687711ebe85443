import { appLockOf } from '../lock/appLock';
import type { Session } from '../session/Session';

const MIME_TYPES = {
  json: 'application/json',
  csv: 'text/csv',
  pdf: 'application/pdf',
  txt: 'text/plain',
};

/** Hands `pado-<name>.<type>` to the share sheet. False when the user closes it instead. */
export function shareFile(
  session: Session,
  name: string,
  type: keyof typeof MIME_TYPES,
  bytes: Uint8Array,
): Promise<boolean> {
  const file = { name: `pado-${name}.${type}`, mimeType: MIME_TYPES[type], bytes };
  return appLockOf(session).runErrand(() => session.device.files.share(file));
}

/** Shared copies are not encrypted, so none outlasts a launch or a sign-out. */
export function removeTemporaryFiles({ device, onEnd }: Session): void {
  const remove = (): Promise<void> => device.files.removeTemporary().catch(() => undefined);
  void remove();
  onEnd(remove);
}

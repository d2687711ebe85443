import { buildKeyRing, type KeyRing } from '@pado/core/sync/keyRing';
import { createSecret, formatRecoveryCode, parseRecoveryCode } from '@pado/core/sync/recoveryCode';
import { readRows } from '../../database/content';
import type { Sql } from '../../database/Database';
import { defineLocalValue } from '../../database/localValue';
import type { Device } from '../../device/Device';
import { perSession } from '../session/perSession';
import type { Session } from '../session/Session';

// The keystore holds one secret for an account, written once and never replaced. Every other key
// on the ring is unwrapped from it.

export const secretName = (userId: string): string => `secret.${userId}`;

export type CodeState = 'none' | 'unsaved' | 'saved';
export const codeState = defineLocalValue<CodeState>('recoveryCode', 'none');

const remembered = perSession((): { secret?: Uint8Array } => ({}));

/** Rejects when the keystore fails, so that a failure is never taken for having no secret. */
async function readSecret(session: Session): Promise<Uint8Array | null> {
  const { keystore, cipher } = session.device;
  const memory = remembered(session);
  if (memory.secret) return memory.secret;
  const code = await keystore.get(secretName(session.userId));
  if (code === null) return null;
  const secret = parseRecoveryCode(cipher, code);
  if (!secret) throw new Error('The keystore returned a damaged secret.');
  return (memory.secret = secret);
}

/** This phone's secret. One that has none takes `offered`, or else makes its own. */
export async function ensureSecret(session: Session, offered?: Uint8Array): Promise<Uint8Array> {
  const { db, device, userId } = session;
  // The database's queue keeps two callers from each making a secret.
  return db.write(async (writer) => {
    if ((await codeState.read(writer.sql)) === 'none') await codeState.write(writer, 'unsaved');
    const existing = await readSecret(session);
    if (existing) return existing;
    const secret = offered ?? createSecret(device.cipher);
    await device.keystore.set(secretName(userId), formatRecoveryCode(device.cipher, secret));
    return secret;
  });
}

export async function readKeyRing(session: Session, sql: Sql): Promise<KeyRing> {
  return ringOpenedBy(session, sql, await readSecret(session));
}

export async function ringOpenedBy(
  { device, userId }: Session,
  sql: Sql,
  secret: Uint8Array | null,
): Promise<KeyRing> {
  return buildKeyRing({ cipher: device.cipher, userId }, secret, await readRows(sql, 'key'));
}

export function forgetSecret(device: Device, userId: string): Promise<void> {
  return device.keystore.remove(secretName(userId));
}

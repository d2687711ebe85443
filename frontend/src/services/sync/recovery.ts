import { deriveKey } from '@pado/core/sync/envelope';
import { linkKeys } from '@pado/core/sync/keyRing';
import { formatRecoveryCode, parseRecoveryCode } from '@pado/core/sync/recoveryCode';
import { defineLocalValue } from '../../database/localValue';
import { awaitsAnyKey, hasLocked } from '../../database/lockedRows';
import { putRows } from '../../database/rows';
import type { Session } from '../session/Session';
import { codeState, ensureSecret, readKeyRing, ringOpenedBy } from './keys';
import { openLocked } from './openLocked';
import { syncNow } from './syncNow';

/** `known` is a code that this phone already has; `foreign` opens nothing in this account. */
export type CodeRefusal = 'mistyped' | 'known' | 'foreign';

/** Null on a phone that has no code yet and is waiting for another's: a second would only confuse. */
export async function readRecoveryCode(session: Session): Promise<string | null> {
  const isWaiting = await session.db.read(async (sql) => {
    const { keys } = await readKeyRing(session, sql);
    return keys.length === 0 && hasLocked(sql);
  });
  return isWaiting ? null : formatRecoveryCode(session.device.cipher, await ensureSecret(session));
}

export function markCodeSaved({ db }: Session): Promise<void> {
  return db.write((writer) => codeState.write(writer, 'saved'));
}

export const isUnlockPutOff = defineLocalValue('unlockPutOff', false);

export function putOffUnlock({ db }: Session): Promise<void> {
  return db.write((writer) => isUnlockPutOff.write(writer, true));
}

/** Works offline. A code that opens nothing gets a second try, after a pull. */
export async function unlock(session: Session, typed: string): Promise<CodeRefusal | null> {
  const refusal = await applyCode(session, typed);
  if (refusal !== 'foreign') return refusal;
  await syncNow(session).catch(() => undefined);
  return applyCode(session, typed);
}

/** Opens everything on this phone that a recovery code can. A refused code changes nothing. */
export async function applyCode(session: Session, typed: string): Promise<CodeRefusal | null> {
  const secret = parseRecoveryCode(session.device.cipher, typed);
  if (!secret) return 'mistyped';
  const refusal = await refusalOf(session, secret);
  if (refusal) return refusal;
  await addToRing(session, secret);
  await openLocked(session);
  return null;
}

function refusalOf(session: Session, secret: Uint8Array): Promise<CodeRefusal | null> {
  return session.db.read(async (sql) => {
    const held = (await readKeyRing(session, sql)).keys.map((key) => key.id);
    const offered = (await ringOpenedBy(session, sql, secret)).keys.map((key) => key.id);
    const gained = offered.filter((id) => !held.includes(id));
    if (gained.length === 0) return 'known';
    return (await awaitsAnyKey(sql, gained)) ? null : 'foreign';
  });
}

async function addToRing(session: Session, secret: Uint8Array): Promise<void> {
  const { db, userId } = session;
  const { cipher } = session.device;
  const entered = deriveKey(cipher, secret);
  const own = deriveKey(cipher, await ensureSecret(session, secret));
  const links = own.id === entered.id ? [] : linkKeys({ cipher, userId }, own, entered);
  await db.write(async (writer) => {
    await putRows(writer, 'key', links);
    await codeState.write(writer, 'saved');
  });
}

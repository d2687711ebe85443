import type { KeyRing } from '@pado/core/sync/keyRing';
import { openRow } from '@pado/core/sync/sealing';
import { contentError, type KnownRow } from '@pado/core/sync/syncRow';
import { storeCopies } from '../../database/copies';
import { defineLocalValue } from '../../database/localValue';
import { readLocked } from '../../database/lockedRows';
import type { Session } from '../session/Session';
import { readKeyRing } from './keys';

/** What the locked rows were last tried with, so that an ordinary sync does not try them again. */
const lastTry = defineLocalValue('lockedRowsTriedWith', '');

/** Opens what has become readable since the ring grew. Versions stay, so nothing is sent again. */
export async function openLocked(session: Session): Promise<void> {
  const { db, device } = session;
  const ring = await db.read((sql) => readKeyRing(session, sql));
  const thisTry = [device.info.appVersion, ...ring.keys.map((key) => key.id)].join();
  if ((await db.read(lastTry.read)) === thisTry) return;

  let last: KnownRow | undefined;
  do {
    last = await openPage(session, ring, last);
  } while (last);
  await db.write((writer) => lastTry.write(writer, thisTry));
}

function openPage(
  { db }: Session,
  ring: KeyRing,
  after: KnownRow | undefined,
): Promise<KnownRow | undefined> {
  return db.write(async (writer) => {
    const copies = await readLocked(writer.sql, after);
    const opened = copies.flatMap((copy) => {
      const row = openRow(ring, copy.row);
      return row.sealed === copy.row.sealed || contentError(row) ? [] : { ...copy, row };
    });
    await storeCopies(writer, opened);
    return copies.at(-1)?.row;
  });
}

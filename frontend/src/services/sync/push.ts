import { type PushAnswer, pushRows } from '@pado/core/api/sync';
import { pageOf } from '@pado/core/sync/pageOf';
import { filledParts, sealRow } from '@pado/core/sync/sealing';
import type { KnownRow } from '@pado/core/sync/syncRow';
import { restamp } from '../../database/unsentRows';
import type { Session } from '../session/Session';
import { ensureSecret, readKeyRing } from './keys';
import { patientApiOf } from './patientApi';
import { bookmark } from './pull';

type Offer = PushAnswer & { row: KnownRow };

/** Seals and offers as many of the rows as fit in one push. None counts as synced yet. */
export async function pushPage(session: Session, unsent: KnownRow[]): Promise<Offer[]> {
  const { db } = session;
  if (unsent.some((row) => filledParts(row).length > 0)) await ensureSecret(session);
  const ring = await db.read((sql) => readKeyRing(session, sql));
  const { since } = await db.read(bookmark.read);

  const rows = pageOf(unsent, (row) => sealRow(ring, row));
  const { answers } = await patientApiOf(session).call(pushRows, { since, rows });
  const answered = answers.map((answer, index) => ({ ...answer, row: rows[index] as KnownRow }));

  const ahead = answered.filter((answer) => answer.status === 'restamp');
  if (ahead.length > 0) {
    await db.write(async (writer) => {
      for (const { row, updatedAt } of ahead) await restamp(writer, row, updatedAt);
    });
  }
  return answered;
}

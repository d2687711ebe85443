import { type KnownRow, rowKey } from '@pado/core/sync/syncRow';
import { readUnsent } from '../../database/unsentRows';
import { ApiError } from '../api/ApiError';
import { awaitsFirstPull } from '../session/restoring';
import type { Session } from '../session/Session';
import { openLocked } from './openLocked';
import { pullToEnd, rewindIfUpdated } from './pull';
import { pushPage } from './push';

/** A restamp, a restore and a conflict each cost one. More means that the row is stuck. */
const MAX_OFFERS = 6;

/** One whole sync: push, pull to the end, and repeat while rows are unsent. */
export async function exchangeRows(session: Session): Promise<void> {
  const { db } = session;
  const timesOffered = new Map<string, number>();
  const setAside: string[] = [];

  async function nextUnsent(): Promise<KnownRow[]> {
    const copies = await db.read((sql) => readUnsent(sql, setAside));
    return copies.map((copy) => copy.row);
  }

  async function offer(unsent: KnownRow[]): Promise<void> {
    for (const { row, status } of await pushPage(session, unsent)) {
      const isRefused = status === 'invalid' || status === 'outdated';
      const times = status === 'stored' ? 0 : (timesOffered.get(rowKey(row)) ?? 0) + 1;
      timesOffered.set(rowKey(row), times);
      if (isRefused || times === MAX_OFFERS) setAside.push(rowKey(row));
    }
  }

  await rewindIfUpdated(session);
  let unsent = await nextUnsent();
  do {
    if (unsent.length > 0) await offer(unsent);
    await pullToEnd(session);
    unsent = await nextUnsent();
  } while (unsent.length > 0);

  await openLocked(session);
  if (session.isRestoring.getState())
    await db.write((writer) => awaitsFirstPull.write(writer, false));
  if (setAside.length > 0) throw new ApiError('invalid_request');
}

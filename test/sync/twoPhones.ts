import { applyCode, readRecoveryCode } from '../../frontend/src/services/sync/recovery';
import { createFakeSyncServer } from '../fakes/syncServer';
import { anEntry } from '../support/entries';
import { startSyncPhone } from './syncPhone';

let time = Date.UTC(2027, 0, 7);

/** Later at every reading, so that edits are stamped in the order they were made. */
export const now = () => (time += 1);

export const entry = anEntry({ note: '한강 산책', lat: 37.5283, lng: 126.9326, accuracy: 12 });

export async function sync(...phones) {
  for (const phone of phones) await phone.sync();
}

/** One account on phones `a` and `b`. `shareEntry` makes the entry on `a` and brings it to `b`. */
export async function startTwoPhones() {
  const server = createFakeSyncServer(now);
  const [a, b] = [await startSyncPhone('a', server, now), await startSyncPhone('b', server, now)];

  async function shareEntry({ unlocked }) {
    await a.put('entry', entry);
    await sync(a, b);
    if (unlocked) await applyCode(b.session, await readRecoveryCode(a.session));
  }

  return { server, a, b, shareEntry };
}

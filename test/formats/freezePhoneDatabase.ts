import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { WINDOW_SLOTS } from '@pado/core/model/promptWindow';
import { emptyDraft } from '@pado/core/mood/draft';
import { setHidden } from '../../frontend/src/database/hiddenEntries';
import { addInsight } from '../../frontend/src/database/insights';
import { deleteRows, patchRow } from '../../frontend/src/database/rows';
import { savedDraft } from '../../frontend/src/services/checkIn/drafts';
import { suggest } from '../../frontend/src/services/coach/recommend';
import { readRecoveryCode, unlock } from '../../frontend/src/services/sync/recovery';
import { syncNow } from '../../frontend/src/services/sync/syncNow';
import { currentMoment } from '../../frontend/src/services/time';
import { anEntry } from '../support/entries';
import { openTestPhone } from '../support/phone';
import { startTestServer } from '../support/server';
import { dumpSqlite } from './dumpSqlite';
import { DUMP_FILE, EXPECTED_FILE, readPhone } from './phoneSample';

// Lives a day on three phones and dumps one. A released sample is never written again: add a
// migration.

const date = '2027-01-07';
const situation = { id: randomUUID(), name: '도예', hidden: false };
const position = { lat: 37.5283, lng: 126.9326 };
const walk = anEntry({ note: "한강 산책 🌊\nIt's calm", situations: [situation.id], ...position });
const [disputed, deleted, hidden] = [anEntry(), anEntry(), anEntry()];
const locked = anEntry({ note: 'Written on a third phone' });
const rows = {
  entry: [walk, disputed, deleted, hidden],
  situation: [situation],
  place: [{ id: randomUUID(), ...position, category: 'outdoors' }],
  window: [{ id: WINDOW_SLOTS[0], start: '21:00', end: '01:00', enabled: true }],
  health: [{ id: `${date}:import`, date, steps: 8200, sleepHours: 7.25 }],
  recommendation: [suggest(walk, 'savour', 0)],
};

const server = await startTestServer();
try {
  const settings = { locale: 'ko', onboarded: true, promptsPerDay: 2 };
  const { session, device, sqlite, email } = await openTestPhone({ server, settings, rows });
  await syncNow(session);

  async function anotherPhoneWith(entry) {
    const other = await openTestPhone({ server, email, rows: { entry: [entry] } });
    await syncNow(other.session);
    return other.session;
  }
  const setPleasure = ({ db }, pleasure) =>
    db.write((writer) => patchRow(writer, 'entry', disputed.id, { pleasure }));

  const second = await anotherPhoneWith(anEntry({ note: 'Written on a second phone' }));
  const third = await anotherPhoneWith(locked);
  await setPleasure(session, 0.1);
  await setPleasure(second, 0.9);
  await syncNow(second);
  await unlock(session, await readRecoveryCode(second));

  await session.db.write(async (writer) => {
    const period = { kind: 'daily', periodStart: date, periodEnd: date, locale: 'ko' };
    const wording = { text: '차분한 하루였어요.', factors: {}, noteEntryIds: [walk.id] };
    const draft = { ...emptyDraft(randomUUID()), pleasure: -0.3, note: '쓰다 만 메모' };
    await addInsight(writer, { ...period, ...wording });
    await deleteRows(writer, 'entry', [deleted.id]);
    await setHidden(writer, [hidden.id], true);
    await savedDraft.write(writer, { draft, touched: currentMoment(device.clock) });
  });

  const expected = {
    frozenAt: device.clock.now(),
    contents: await readPhone(session),
    stores: {
      keystore: device.keystore.state.getState(),
      storage: device.storage.state.getState(),
    },
    locked: { entry: locked, code: await readRecoveryCode(third) },
  };
  const [database] = sqlite.files.values();
  writeFileSync(DUMP_FILE, dumpSqlite(database));
  writeFileSync(EXPECTED_FILE, `${JSON.stringify(expected, null, 2)}\n`);
} finally {
  await server.close();
}

import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { readRows } from '../../frontend/src/database/content';
import { loadPreferences } from '../../frontend/src/services/preferences';
import { resumeSession } from '../../frontend/src/services/session/openSession';
import { applyCode } from '../../frontend/src/services/sync/recovery';
import { createFakeDevice } from '../fakes/device';
import { createMemory } from '../fakes/memory';
import { createSqliteInMemory } from '../fakes/sqliteInMemory';
import { DUMP_FILE, EXPECTED_FILE, readPhone } from './phoneSample';

const { frozenAt, contents, stores, locked } = JSON.parse(readFileSync(EXPECTED_FILE, 'utf8'));

async function launchFrozenPhone() {
  const sqlite = createSqliteInMemory();
  const { fileName } = JSON.parse(stores.keystore.items[`store.${contents.profile.id}`]);
  await (await sqlite.open(fileName)).execute(readFileSync(DUMP_FILE, 'utf8'), []);
  const device = createFakeDevice('', sqlite, createMemory({ online: false, ...stores }));
  device.clock.setTime(frozenAt);
  return resumeSession({ device, preferences: await loadPreferences(device) });
}

test("the first release's phone database migrates, stays signed in and reads the same", async () => {
  const session = await launchFrozenPhone();
  const read = await readPhone(session);
  expect(read).toMatchObject(contents);

  expect(new Set(read.copies.map(({ row }) => row.kind)).size).toBe(9);
  expect(read.copies.filter(({ row }) => row.deleted)).toHaveLength(1);
  expect(read.history.filter(({ syncState }) => syncState === 'conflict')).toHaveLength(1);
  expect(read.history.filter(({ isLocked }) => isLocked)).toMatchObject([{ note: null }]);
  expect(read.draft.note).not.toBe('');
});

test('its locked entry still opens with the recovery code', async () => {
  const session = await launchFrozenPhone();
  await applyCode(session, locked.code);
  const opened = await session.db.read((sql) => readRows(sql, 'entry', [locked.entry.id]));
  expect(opened).toMatchObject([locked.entry]);
});

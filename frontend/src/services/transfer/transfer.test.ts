import { randomUUID } from 'node:crypto';
import { exportEntries } from '@pado/core/transfer/exportedEntry';
import { version } from 'uuid';
import { expect, onTestFinished, test } from 'vitest';
import { anEntry } from '../../../../test/support/entries';
import { DAYLIO_CSV, exportFrom, importInto } from '../../../../test/support/importFiles';
import { openTestPhone } from '../../../../test/support/phone';
import { startTestServer } from '../../../../test/support/server';
import { readArchive } from '../../database/archive';
import { deleteRows, patchRow } from '../../database/rows';
import { checkInsLeft } from '../checkIn/limit';
import { syncNow } from '../sync/syncNow';
import { shareExport } from './exporting';
import { chooseImport } from './importing';
import { removeTemporaryFiles } from './shareFile';

const time = '2027-01-07T14:41:00+09:00';
const archiveOf = (phone) => phone.session.db.read(readArchive);
const edit = (phone, id, changes) =>
  phone.session.db.write((writer) => patchRow(writer, 'entry', id, changes));

function openLivedInPhone() {
  const situation = { id: randomUUID(), name: '도예', hidden: true };
  const place = { id: randomUUID(), lat: 37.5, lng: 127, category: 'school' };
  const entry = anEntry({ situations: [situation.id], note: '=풋\n"a" < b' });
  const rows = { situation: [situation], place: [place], entry: [entry] };
  return openTestPhone({ time, rows, history: { days: 10, perDay: 3 } });
}

test.each(['json', 'csv'])('export as %s, then import twice: each entry once', async (format) => {
  const old = await openLivedInPhone();
  const file = await exportFrom(old, format);
  const expected = exportEntries(await archiveOf(old));
  const phone = await openTestPhone({ time: '2027-02-01' });

  expect((await importInto(phone, file)).added).toBe(expected.length);
  expect(await importInto(phone, file)).toEqual({
    added: 0,
    counts: { new: 0, present: expected.length, deleted: 0, healthDays: 0 },
  });
  expect(exportEntries(await archiveOf(phone))).toEqual(expected);
});

test('JSON also carries health days, own situations and place categories', async () => {
  const old = await openLivedInPhone();
  const phone = await openTestPhone({ time: '2027-02-01' });
  await importInto(phone, await exportFrom(old, 'json'));
  const { entries, ...rest } = await archiveOf(old);
  expect(Object.values(rest).map((list) => list.length > 0)).toEqual([true, true, true]);
  expect(await archiveOf(phone)).toMatchObject(rest);
});

test('a second import undoes neither an edit nor, unless asked to, a deletion', async () => {
  const phone = await openTestPhone({ time });
  await importInto(phone, DAYLIO_CSV);
  const [edited, deleted] = (await archiveOf(phone)).entries;
  await edit(phone, edited.id, { note: 'Second thoughts' });
  await phone.session.db.write((writer) => deleteRows(writer, 'entry', [deleted.id]));

  expect(await importInto(phone, DAYLIO_CSV)).toMatchObject({ added: 0, counts: { deleted: 1 } });
  expect((await importInto(phone, DAYLIO_CSV, { restoreDeleted: true })).added).toBe(1);
  const { entries, situations } = await archiveOf(phone);
  expect(entries).toMatchObject([{ note: 'Second thoughts' }, { id: deleted.id }, {}]);
  expect(situations).toHaveLength(1);
});

test('an import loses to an edit that has not reached this phone yet', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const first = await openTestPhone({ server });
  const second = await openTestPhone({ server, email: first.email });
  await importInto(first, DAYLIO_CSV);
  await edit(first, (await archiveOf(first)).entries[0].id, { pleasure: -1 });
  await syncNow(first.session);

  await importInto(second, DAYLIO_CSV);
  await syncNow(second.session);
  const { entries } = await archiveOf(second);
  expect(entries.map(({ pleasure }) => pleasure)).toEqual([-1, -0.4, 0.8]);
});

test('an activity joins an own situation of its name, or gets an id that hides it', async () => {
  const own = { id: randomUUID(), name: 'POTTERY', hidden: false };
  const potter = await openTestPhone({ rows: { situation: [own] } });
  await importInto(potter, DAYLIO_CSV);
  expect(await archiveOf(potter)).toMatchObject({
    situations: [own],
    entries: [{ situations: [own.id] }, {}, { situations: [own.id, 'cafe'] }],
  });

  const newcomer = await openTestPhone();
  await importInto(newcomer, DAYLIO_CSV);
  expect((await archiveOf(newcomer)).situations.map(({ id }) => version(id))).toEqual([4]);
});

test('the free limit refuses no import, and is not used up by one', async () => {
  const phone = await openTestPhone({ time });
  const today = ['full_date,time,mood', ...Array(5).fill('2027-01-07,09:00,good')].join('\n');
  expect((await importInto(phone, today)).added).toBe(5);
  expect(await checkInsLeft(phone.session)).toBe(3);
});

test('a long import reports its progress, and a full disk leaves none of it behind', async () => {
  const phone = await openTestPhone();
  const long = ['full_date,time,mood,activities', ...Array(2000).fill('2020-01-07,9:00,meh,nap')];
  const progress = [];
  phone.device.sql.condition.setState('full');
  const importing = importInto(phone, long.join('\n'), { onProgress: (at) => progress.push(at) });
  await expect(importing).rejects.toThrow(/full/);
  expect(progress).toEqual([0.5, 1]);
  expect(await archiveOf(phone)).toMatchObject({ entries: [], situations: [] });
});

test('a file over 100 MB is refused without being loaded', async () => {
  const { device, session } = await openTestPhone();
  device.files.choose = async () => ({ name: 'film', size: 4e9, read: expect.unreachable });
  await expect(chooseImport(session)).rejects.toMatchObject({ reason: 'tooLarge' });
});

test('temporary files are removed at launch and at sign-out', async () => {
  const { device, session } = await openLivedInPhone();
  await shareExport(session, 'csv');
  expect(device.files.temporary).toMatchObject([{ name: 'pado-export-2027-01-07.csv' }]);
  removeTemporaryFiles(session);
  expect(device.files.temporary).toEqual([]);

  await shareExport(session, 'json');
  await session.end('signedOut');
  expect(device.files.temporary).toEqual([]);
});

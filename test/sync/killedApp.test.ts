import { randomUUID } from 'node:crypto';
import { emptyDraft } from '@pado/core/mood/draft';
import { expect, test } from 'vitest';
import { countUnsent } from '../../frontend/src/database/unsentRows';
import { openDraft, savedDraft } from '../../frontend/src/services/checkIn/drafts';
import { saveCheckIn } from '../../frontend/src/services/checkIn/saveCheckIn';
import { saveImport } from '../../frontend/src/services/transfer/importing';
import { anEntry } from '../support/entries';
import { startSyncPhone } from './syncPhone';

const draft = { ...emptyDraft(randomUUID()), pleasure: 0.4, note: '퇴근길' };
const save = (session) => saveCheckIn(session, { draft, source: 'manual', locating: null });
const keepDraft = ({ db }) =>
  db.write((writer) => savedDraft.write(writer, { draft, touched: { createdAt: Date.now() } }));

/** Kills the app one statement later each time, until the work gets through. Counts the kills. */
async function killAtEveryStep(phone, work, checkAfterKill) {
  for (let steps = 0; ; steps++) {
    phone.killAfter(steps);
    const [{ status }] = await Promise.allSettled([work(phone.session)]);
    await phone.restart();
    if (status === 'fulfilled') return steps;
    expect(steps).toBeLessThan(100);
    expect([await phone.rows('entry'), await phone.read(countUnsent)]).toEqual([[], 0]);
    await checkAfterKill();
  }
}

test('a save that is cut short keeps its draft, and one that was confirmed its entry', async () => {
  const phone = await startSyncPhone('a');
  await keepDraft(phone.session);
  const kills = await killAtEveryStep(phone, save, async () => {
    expect(await openDraft(phone.session)).toEqual(draft);
  });

  expect(kills).toBeGreaterThan(3);
  expect(await phone.rows('entry')).toMatchObject([{ note: draft.note }]);
  expect(await phone.read(countUnsent)).toBe(1);
});

test('a draft stored just after its save does not swallow the next check-in', async () => {
  const { session } = await startSyncPhone('a');
  await Promise.all([save(session), keepDraft(session)]);
  expect((await openDraft(session)).id).not.toBe(draft.id);
});

test('an import that is cut short leaves nothing, and can be made again', async () => {
  const phone = await startSyncPhone('a');
  const situation = { id: randomUUID(), name: '도예', hidden: false };
  const entries = [1, 2, 3].map((updatedAt) => anEntry({ situations: [situation.id], updatedAt }));
  const healthDays = [{ date: '2027-01-07', steps: 4000, sleepHours: 7 }];
  const archive = { entries, situations: [situation], healthDays, places: [] };
  const kills = await killAtEveryStep(
    phone,
    (session) => saveImport(session, archive),
    async () => expect(await phone.rows('situation')).toEqual([]),
  );

  expect(kills).toBeGreaterThan(3);
  expect(await phone.rows('entry')).toHaveLength(3);
  expect(await phone.read(countUnsent)).toBe(5);
});

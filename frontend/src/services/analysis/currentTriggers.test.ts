import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@pado/core/time/localTime';
import { expect, it } from 'vitest';
import { openTestPhone } from '../../../../test/support/phone';
import { SPOTS } from '../../../../test/support/simulation/routine';
import { simulatePerson } from '../../../../test/support/simulation/simulatePerson';
import { deleteRows, putRows } from '../../database/rows';
import { currentAnalysis, currentTriggers } from './currentTriggers';

const entry = simulatePerson({
  days: 120,
  lastDate: '2027-01-07',
  missRate: 0,
  effects: { annex: -0.6 },
});
const openPhone = () => openTestPhone({ time: '2027-01-07T23:30+09:00', rows: { entry } });

it('reads the last 90 local dates, and moves on at midnight', async () => {
  const { session, device } = await openPhone();
  expect((await currentAnalysis(session)).entries[0].localDate).toBe('2026-10-10');
  device.clock.setTime('2027-01-08T00:30+09:00');
  expect((await currentAnalysis(session)).entries[0].localDate).toBe('2026-10-11');
  device.clock.advance(90 * DAY_MS);
  expect(await currentTriggers(session)).toEqual([]);
});

it('keeps its answer until an entry or a place’s category changes', async () => {
  const { session } = await openPhone();
  const triggers = await currentTriggers(session);
  const [annex] = triggers;
  expect(await currentTriggers(session)).toBe(triggers);

  await session.db.write((writer) => deleteRows(writer, 'entry', annex.entryIds.slice(-1)));
  expect((await currentTriggers(session))[0]).toMatchObject({ id: annex.id, n: annex.n - 1 });

  const named = { id: randomUUID(), ...SPOTS.annex, category: 'school' };
  await session.db.write((writer) => putRows(writer, 'place', [named]));
  expect((await currentTriggers(session))[0]).toMatchObject({ id: annex.id, category: 'school' });
});

it('reports a failed read, and does not remember it', async () => {
  const { session, device } = await openPhone();
  device.sql.condition.setState('unreadable');
  await expect(currentTriggers(session)).rejects.toThrow();
  device.sql.condition.setState('working');
  expect((await currentTriggers(session))[0].grade).toBe('strong');
});

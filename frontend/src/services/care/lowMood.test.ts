import { HOUR_MS } from '@pado/core/time/localTime';
import { expect, test } from 'vitest';
import { anEntry } from '../../../../test/support/entries';
import { openTestPhone } from '../../../../test/support/phone';
import { putRows } from '../../database/rows';
import { dismissCare, isInLowRun } from './lowMood';

async function record({ session, device }, pleasures, fields = {}) {
  for (const pleasure of pleasures) {
    device.clock.advance(HOUR_MS);
    const entry = anEntry({ pleasure, createdAt: device.clock.now(), ...fields });
    await session.db.write((writer) => putRows(writer, 'entry', [entry]));
  }
  return isInLowRun(session);
}

test.each([
  [[-1, -1], false],
  [[0.5, -0.7, -0.7, -0.7], true],
  [[-1, -0.69, -1], false],
  [[-1, -1, -1, 0], false],
])('after check-ins of %j, care is offered: %s', async (pleasures, isOffered) => {
  expect(await record(await openTestPhone(), pleasures)).toBe(isOffered);
});

test('imported entries are no check-ins', async () => {
  expect(await record(await openTestPhone(), [-1, -1, -1], { source: 'import' })).toBe(false);
});

test('once dismissed, the card waits for three more low check-ins', async () => {
  const phone = await openTestPhone();
  await record(phone, [-1, -1, -1]);
  await dismissCare(phone.session);
  expect(await record(phone, [-1, -1])).toBe(false);
  expect(await record(phone, [-1])).toBe(true);
});

test('a flight west does not hide a low run behind a check-in with a later date', async () => {
  const entry = [
    anEntry({ at: '2027-03-12T00:30:00+09:00', pleasure: 0.5 }),
    ...[19, 21, 23].map((hour) =>
      anEntry({ at: `2027-03-11T${hour}:00:00-08:00`, utcOffset: -480, pleasure: -1 }),
    ),
  ];
  const phone = await openTestPhone({ rows: { entry } });
  expect(await isInLowRun(phone.session)).toBe(true);
});
